import type { IsoDate } from '@/domain/util/iso-date';

import {
  removeDuplicateDistributions,
  removeOversizedDistributions,
  rescaleDistributions,
} from './distributions';
import { rescaleLevelShifts } from './level-shifts';
import { removeOutliers, withholdUnconfirmedClose } from './outliers';
import type { PriceSeries, RepairContext } from './price-series';
import { removeRepeatedCloses } from './repeated-closes';

type RepairRule = (series: PriceSeries, context: RepairContext) => PriceSeries;

/** Wrong closes are removed first, so that none is taken for a shift. Distributions rely on the closes. */
const REPAIR_RULES: RepairRule[] = [
  removeRepeatedCloses,
  removeOutliers,
  withholdUnconfirmedClose,
  rescaleLevelShifts,
  rescaleDistributions,
  removeOversizedDistributions,
  removeDuplicateDistributions,
];

/** Bounds the time spent on a response that consists of faults. */
const MAX_PASS_COUNT = 8;

/** Repeats the rules until none applies, because one repair can expose the next fault. */
export function repairSeries(series: PriceSeries, context: RepairContext): PriceSeries {
  let current = series;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const repaired = REPAIR_RULES.reduce(
      (result, applyRule) => applyRule(result, context),
      current,
    );
    if (repaired === current) break;
    current = repaired;
  }
  return current;
}

/** Returns the latest date on which `repaired` differs. A withheld latest close is no repair. */
export function findLastRepairDate(original: PriceSeries, repaired: PriceSeries): IsoDate | null {
  const latestDate = repaired.points.at(-1)?.date;
  if (repaired === original || !latestDate) return null;
  const closes = new Map(repaired.points.map(({ date, close }) => [date, close]));
  const changedPoints = original.points.filter(
    ({ date, close }) => date <= latestDate && closes.get(date) !== close,
  );
  const changedDistributions = original.distributions.filter(
    ({ date, amountPerUnit }) =>
      date <= latestDate &&
      !repaired.distributions.some(
        (kept) => kept.date === date && kept.amountPerUnit === amountPerUnit,
      ),
  );
  const lastChanges = [...changedPoints.slice(-1), ...changedDistributions.slice(-1)];
  return (
    lastChanges
      .map(({ date }) => date)
      .sort()
      .at(-1) ?? null
  );
}
