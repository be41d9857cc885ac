export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPTS = 5;
const PIN_LOCKOUT_MS = 60_000;

export type PinAttempts = {
  failedPinCount: number;
  /** Milliseconds since the epoch; null without a lockout. */
  lockedUntil: number | null;
};

export const NO_FAILED_ATTEMPTS: PinAttempts = { failedPinCount: 0, lockedUntil: null };

export function recordFailedAttempt({ failedPinCount }: PinAttempts, now: number): PinAttempts {
  return failedPinCount + 1 < MAX_PIN_ATTEMPTS
    ? { failedPinCount: failedPinCount + 1, lockedUntil: null }
    : { failedPinCount: 0, lockedUntil: now + PIN_LOCKOUT_MS };
}

/** Never exceeds PIN_LOCKOUT_MS, even when the clock was set back. */
export function getRemainingLockoutMs({ lockedUntil }: PinAttempts, now: number): number {
  return Math.min(Math.max((lockedUntil ?? now) - now, 0), PIN_LOCKOUT_MS);
}
