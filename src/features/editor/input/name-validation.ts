import { MAX_NOTE_LENGTH } from '@/domain/util/limits';
import type { Result } from '@/domain/util/result';
import { createTextSchema, sanitizeLine } from '@/domain/util/text';
import type { Translate } from '@/lib/i18n/translator';

/** Returns the normalized name, or the message for its field. */
export function validateName(
  text: string,
  maxLength: number,
  t: Translate,
): Result<string, string> {
  const { data, error } = createTextSchema(maxLength).safeParse(text);
  if (!error) return { ok: true, value: data };
  const isTooLong = error.issues[0]?.code === 'too_big';
  return {
    ok: false,
    error: isTooLong ? t('editor.tooLong', { limit: maxLength }) : t('editor.nameMissing'),
  };
}

/** Returns the occasion, which is null for an empty field, or the message for its field. */
export function readNoteInput(text: string, t: Translate): Result<string | null, string> {
  return sanitizeLine(text) === ''
    ? { ok: true, value: null }
    : validateName(text, MAX_NOTE_LENGTH, t);
}
