import * as z from 'zod';

import { sumBy } from '../util/collections';
import { MAX_EDIT_COUNT, MAX_EDITOR_COUNT } from '../util/limits';

const EDITOR_ID_LENGTH = 6;

/** The editor of everything that was stored without a version vector. */
export const DEFAULT_EDITOR_ID = 'v1';

export const editorIdSchema = z
  .string()
  .regex(new RegExp(`^(${DEFAULT_EDITOR_ID}|[a-z0-9]{${EDITOR_ID_LENGTH}})$`));

/** The number of edits that each editor has contributed, by editor id. */
export const versionVectorSchema = z
  .record(editorIdSchema, z.int().min(1).max(MAX_EDIT_COUNT))
  .refine((vector) => {
    const editorCount = Object.keys(vector).length;
    return editorCount >= 1 && editorCount <= MAX_EDITOR_COUNT;
  }, `versionVector must have 1 to ${MAX_EDITOR_COUNT} entries`);

export type VersionVector = z.infer<typeof versionVectorSchema>;

export function toEditorId(uuid: string): string {
  return uuid
    .replace(/[^a-z0-9]/g, '')
    .padEnd(EDITOR_ID_LENGTH, '0')
    .slice(0, EDITOR_ID_LENGTH);
}

/** The version number that people see. */
export function getRevision({ versionVector }: { versionVector: VersionVector }): number {
  return sumBy(Object.values(versionVector), (editCount) => editCount);
}

function includesAllEdits(vector: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(([id, editCount]) => (vector[id] ?? 0) >= editCount);
}

/** True when `vector` includes every edit of `other`, and more. */
export function isNewerVersion(vector: VersionVector, other: VersionVector): boolean {
  return includesAllEdits(vector, other) && !includesAllEdits(other, vector);
}

/** A full vector drops its first entries, which makes other devices report a conflict. */
export function mergeVectors(left: VersionVector, right: VersionVector): VersionVector {
  const editCounts = new Map(Object.entries(left));
  for (const [id, editCount] of Object.entries(right))
    editCounts.set(id, Math.max(editCount, editCounts.get(id) ?? 0));
  return Object.fromEntries([...editCounts].slice(-MAX_EDITOR_COUNT));
}

export function incrementVector(vector: VersionVector, editorId: string): VersionVector {
  return mergeVectors(vector, { [editorId]: (vector[editorId] ?? 0) + 1 });
}
