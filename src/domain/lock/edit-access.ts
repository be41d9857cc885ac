import type { Portfolio } from '../portfolio/portfolio';

export type LockState = { isLockOn: boolean; isEditMode: boolean };

export type EditAccess = 'granted' | 'needs_pin' | 'read_only';

export function isLocked({ isLockOn, isEditMode }: LockState): boolean {
  return isLockOn && !isEditMode;
}

/** A portfolio that does not exist yet has the origin 'own'. */
export function getEditAccess(origin: Portfolio['origin'], lockState: LockState): EditAccess {
  if (origin === 'demo') return 'read_only';
  if (lockState.isEditMode) return 'granted';
  if (origin === 'imported') return 'read_only';
  return lockState.isLockOn ? 'needs_pin' : 'granted';
}
