import { isVisiblySameName, validateName } from '@/features/editor/input/name-validation';
import { createTranslator } from '@/lib/i18n/translator';

const t = createTranslator('en');

it.each(['\u200E', '\u200D', '\u00AD', '\u3164', ' \uFE0F '])(
  'treats the invisible name %j as missing',
  (text) => {
    expect(validateName(text, 30, t)).toEqual({ ok: false, error: 'Enter a name.' });
  },
);

it('removes a pasted direction mark', () => {
  expect(validateName('Emma\u200E', 30, t).value).toBe('Emma');
});

it.each(['Emma 👩‍👧‍👦', '❤️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'علی\u200Cرضا'])('keeps %s unchanged', (text) => {
  expect(validateName(text, 30, t).value).toBe(text);
});

it.each(['emma\u200E', 'Em\u200Dma'])('counts %j as the name Emma', (text) => {
  expect(isVisiblySameName(text, 'Emma')).toBe(true);
});
