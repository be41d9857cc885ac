import * as z from 'zod';

import type { Result } from '@/domain/util/result';
import type { KeyValueStorage } from '@/services/app-services';

/** Each kind of record has its own version, so that raising one leaves the others readable. */
export type RecordFormat<Data> = {
  version: number;
  /** Reads `data` of any version up to the current one. Returns undefined if it is invalid. */
  parseData: (data: unknown, version: number) => Data | undefined;
};

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

const READ_ATTEMPT_COUNT = 3;

/** 'unreadable' is a corrupt row. After 'read_failed' the row may well be intact. */
export type RecordError = 'unreadable' | 'newer_version' | 'read_failed';

export type LoadedRecord<Data> = Result<Data, RecordError> & { key: string };

export function parseRecord<Data>(
  text: string,
  format: RecordFormat<Data>,
): Result<Data, RecordError> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > format.version) return { ok: false, error: 'newer_version' };
    const value = format.parseData(data, version);
    return value ? { ok: true, value } : { ok: false, error: 'unreadable' };
  } catch {
    return { ok: false, error: 'unreadable' };
  }
}

export async function loadRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  format: RecordFormat<Data>,
): Promise<LoadedRecord<Data>> {
  for (let attemptIndex = 0; attemptIndex < READ_ATTEMPT_COUNT; attemptIndex += 1) {
    const text = await storage.getItem(key).catch(() => null);
    if (text !== null) return { key, ...parseRecord(text, format) };
  }
  return { key, ok: false, error: 'read_failed' };
}

/** Reads each key separately, so that one unreadable row does not hide the others. */
export async function loadRecords<Data>(
  storage: KeyValueStorage,
  keyPrefix: string,
  format: RecordFormat<Data>,
): Promise<LoadedRecord<Data>[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return Promise.all(keys.map((key) => loadRecord(storage, key, format)));
}

function hasSucceeded(write: Promise<void>): Promise<boolean> {
  return write.then(
    () => true,
    () => false,
  );
}

/** Resolves to false when the write fails. */
export function saveRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  { version }: RecordFormat<Data>,
  data: Data,
): Promise<boolean> {
  return hasSucceeded(storage.setItem(key, JSON.stringify({ version, data })));
}

/** Resolves to false when the removal fails. */
export function removeRecord(storage: KeyValueStorage, key: string): Promise<boolean> {
  return hasSucceeded(storage.removeItem(key));
}
