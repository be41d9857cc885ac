import { getGainDirection, getGainRatio, type GainDirection } from '@/domain/valuation/gain';
import type { Totals } from '@/domain/valuation/valuation';

import type { Localization } from './i18n/localization';

export const GAIN_ARROWS = { gain: '▲', loss: '▼', neutral: '▬' };
const NO_PERCENTAGE = '—';

type GainText = {
  direction: GainDirection;
  arrow: string;
  amount: string;
  percentage: string;
  /** What a screen reader says instead of the arrow and the signs. */
  sentence: string;
};

export function describeGain(totals: Totals, currency: string, i18n: Localization): GainText {
  const direction = getGainDirection(totals.gainCents);
  const ratio = getGainRatio(totals);
  const percentage = ratio === null ? NO_PERCENTAGE : i18n.formatSignedPercent(ratio);
  return {
    direction,
    arrow: GAIN_ARROWS[direction],
    amount: i18n.formatSignedMoney(totals.gainCents, currency),
    percentage,
    sentence: i18n.t(`gainSentence.${direction}`, {
      amount: i18n.formatMoney(Math.abs(totals.gainCents), currency),
      percentage,
    }),
  };
}
