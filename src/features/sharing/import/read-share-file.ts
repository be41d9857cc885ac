import { parseShareFile, type ShareFileError } from '@/domain/formats/share-file';
import { MAX_PASTED_TEXT_LENGTH } from '@/domain/util/limits';
import type { Result } from '@/domain/util/result';
import type { PickedFile } from '@/services/app-services';

export type FileError = ShareFileError | 'too_large' | 'read_failed';

/** Resolves to the encoded payload of the link in `file`. Rejects when the read fails. */
export async function readShareFile(file: PickedFile): Promise<Result<string, FileError>> {
  if (file.byteCount > MAX_PASTED_TEXT_LENGTH) return { ok: false, error: 'too_large' };
  return parseShareFile(await file.readBytes());
}
