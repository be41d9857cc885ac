import { getStatementScale } from '@/domain/valuation/statement-units';

function computeScale(storedClose, ratio) {
  return getStatementScale(
    { date: '2026-05-15', close: storedClose },
    { points: [{ date: '2026-05-15', close: 10 }], splits: [{ date: '2026-06-01', ratio }] },
  );
}

it.each([
  [7, 68.6],
  [1.5, 14.7],
  [10, 95],
  [0.1, 1.05],
])(
  'follows an announced ratio of %d although the stored close, %d, is a day old',
  (ratio, storedClose) => {
    expect(computeScale(storedClose, ratio)).toBe(ratio);
  },
);

it('ignores an announced split that the stored close already includes', () => {
  expect(computeScale(10.1, 1.1)).toBe(1);
});

it('takes a close that was corrected by 16% for no split', () => {
  expect(computeScale(11.6, 1)).toBe(1);
});

it('follows an unannounced restatement of exactly 3:2', () => {
  expect(computeScale(15, 1)).toBe(1.5);
});

it("keeps the units of a statement on a split's date that stored the close before it", () => {
  const points = [
    { date: '2026-05-14', close: 10 },
    { date: '2026-05-15', close: 10.1 },
  ];
  const splits = [{ date: '2026-05-15', ratio: 10 }];

  expect(getStatementScale({ date: '2026-05-15', close: 100 }, { points, splits })).toBe(1);
});

it('converts a statement to the old units while the cache ends before the split', () => {
  const points = [{ date: '2026-05-14', close: 100 }];

  expect(getStatementScale({ date: '2026-05-16', close: 10.1 }, { points, splits: [] })).toBe(0.1);
});
