const USUAL_SPLIT_RATIOS = [2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40, 50, 80, 100, 200, 1000];

/** Returns the larger of the two values divided by the smaller one. */
export function getMoveFactor(left: number, right: number): number {
  return left > right ? left / right : right / left;
}

/** Returns the ratio or inverse ratio that is nearest to `factor`, if it is within `tolerance`. */
export function matchRatio(
  factor: number,
  ratios: number[],
  tolerance: number,
): number | undefined {
  return ratios
    .flatMap((ratio) => [ratio, 1 / ratio])
    .filter((ratio) => getMoveFactor(ratio, factor) <= tolerance)
    .sort((left, right) => getMoveFactor(left, factor) - getMoveFactor(right, factor))[0];
}

/** The default tolerance allows for the market move of one day. */
export function matchUsualSplitRatio(factor: number, tolerance = 1.04): number | undefined {
  return matchRatio(factor, USUAL_SPLIT_RATIOS, tolerance);
}
