import type { Totals } from './valuation';

export type GainDirection = 'gain' | 'loss' | 'neutral';

export function getGainDirection(gainCents: number): GainDirection {
  if (gainCents === 0) return 'neutral';
  return gainCents > 0 ? 'gain' : 'loss';
}

/** Returns null when nothing was paid in. */
export function getGainRatio({ gainCents, paidInCents }: Totals): number | null {
  return paidInCents === 0 ? null : gainCents / paidInCents;
}

export function isPaidOut({ valueCents, withdrawnCents }: Totals): boolean {
  return valueCents === 0 && withdrawnCents > 0;
}
