const MAX_SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];
const MIN_STEP_CENTS = 100;

export type ValueAxis = { minCents: number; maxCents: number; ticks: number[] };

/** Returns the axis with the smallest round step that covers both bounds in at most four sections. */
export function computeValueAxis(lowestCents: number, highestCents: number): ValueAxis {
  for (let magnitude = MIN_STEP_CENTS; Number.isFinite(magnitude); magnitude *= 10) {
    for (const multiplier of STEP_MULTIPLIERS) {
      const step = multiplier * magnitude;
      // The lowest value stays above the baseline, where a line would be hard to see.
      const minCents = Math.max(0, Math.floor((lowestCents - 1) / step) * step);
      const sectionCount = Math.max(2, Math.ceil((highestCents - minCents) / step));
      if (sectionCount <= MAX_SECTION_COUNT) {
        const ticks = Array.from(
          { length: sectionCount + 1 },
          (_, index) => minCents + index * step,
        );
        return { minCents, maxCents: minCents + sectionCount * step, ticks };
      }
    }
  }
  throw new RangeError(
    `bounds must be finite, received lowestCents=${lowestCents}, highestCents=${highestCents}`,
  );
}
