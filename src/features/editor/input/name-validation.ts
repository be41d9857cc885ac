import type { Result } from '@/domain/util/result';
import { createTextSchema } from '@/domain/util/text';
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
