import * as z from 'zod';

import type { Result } from '@/domain/util/result';
import type { KeyValueStorage } from '@/services/app-services';

const RECORD_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

const READ_ATTEMPT_COUNT = 3;

/** 'unreadable' is a corrupt row. After 'read_failed' the row may well be intact. */
export type RecordError = 'unreadable' | 'newer_version' | 'read_failed';

export type LoadedRecord<Data> = Result<Data, RecordError> & { key: string };

export function parseRecord<Data>(
  text: string,
  schema: z.ZodType<Data>,
): Result<Data, RecordError> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > RECORD_VERSION) return { ok: false, error: 'newer_version' };
    return { ok: true, value: schema.parse(data) };
  } catch {
    return { ok: false, error: 'unreadable' };
  }
}

async function loadRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Data>,
): Promise<LoadedRecord<Data>> {
  for (let attemptIndex = 0; attemptIndex < READ_ATTEMPT_COUNT; attemptIndex += 1) {
    const text = await storage.getItem(key).catch(() => null);
    if (text !== null) return { key, ...parseRecord(text, schema) };
  }
  return { key, ok: false, error: 'read_failed' };
}

/** Reads each key separately, so that one unreadable row does not hide the others. */
export async function loadRecords<Data>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<Data>,
): Promise<LoadedRecord<Data>[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return Promise.all(keys.map((key) => loadRecord(storage, key, schema)));
}

function hasSucceeded(write: Promise<void>): Promise<boolean> {
  return write.then(
    () => true,
    () => false,
  );
}

/** Resolves to false when the write fails. */
export function saveRecord(storage: KeyValueStorage, key: string, data: unknown): Promise<boolean> {
  return hasSucceeded(storage.setItem(key, JSON.stringify({ version: RECORD_VERSION, data })));
}

/** Resolves to false when the removal fails. */
export function removeRecord(storage: KeyValueStorage, key: string): Promise<boolean> {
  return hasSucceeded(storage.removeItem(key));
}
