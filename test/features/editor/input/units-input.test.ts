import { readUnitsInput } from '@/features/editor/input/units-input';

import { createLocalizationFor } from '../../../support/text';

it.each([
  ['de-DE', '38,1521', 38.1521],
  ['de-DE', '38.1521', 38.1521],
  ['de-DE', '38,152', 38.152],
  ['de-DE', '1.000', 1000],
  ['de-DE', '1.234,567 Stk.', 1234.567],
  ['en-IE', '0,152', 0.152],
  ['en-IE', '1,000', 1000],
  ['en-IE', "1'000.50 units", 1000.5],
])('in %s reads "%s" as %d', (locale, text, expectedUnits) => {
  expect(readUnitsInput(text, createLocalizationFor(locale))).toEqual({
    ok: true,
    value: expectedUnits,
  });
});

it('reports three digits after the other separator as ambiguous', () => {
  expect(readUnitsInput('38,152', createLocalizationFor('en-IE')).error).toMatch(
    /^This could mean two numbers/,
  );
});
