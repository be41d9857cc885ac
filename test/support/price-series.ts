export const FUND = { instrument: 'fund' };
export const SHARE = { instrument: 'share' };

/** Day 0 is 1 March 2026. */
export function getDayDate(dayIndex) {
  return new Date(Date.UTC(2026, 2, 1 + dayIndex)).toISOString().slice(0, 10);
}

/** `closes` are on consecutive days, and null skips a day. `distributions` are by day index. */
export function buildSeries(closes, distributions = {}) {
  return {
    points: closes.flatMap((close, index) =>
      close === null ? [] : { date: getDayDate(index), close },
    ),
    distributions: Object.entries(distributions).map(([index, amountPerUnit]) => ({
      date: getDayDate(Number(index)),
      amountPerUnit,
    })),
  };
}

export function repeatClose(close, count) {
  return Array(count).fill(close);
}

export function listCloses({ points }) {
  return points.map(({ close }) => close);
}

export function listAmounts({ distributions }) {
  return distributions.map(({ amountPerUnit }) => amountPerUnit);
}
