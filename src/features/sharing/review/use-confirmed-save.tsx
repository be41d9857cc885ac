import { useState, type ReactNode } from 'react';

import { PinPrompt } from '@/components/pin/pin-prompt';
import { runAfterPaint } from '@/lib/after-paint';
import { useLockState } from '@/store/hooks/store-hooks';
import type { SaveError } from '@/store/portfolio-store';

/** Resolves to undefined after a success. */
type Save = () => Promise<SaveError | undefined>;

type ConfirmedSave = {
  /** Render it instead of the screen while it is set. */
  pinPrompt: ReactNode;
  error: SaveError | undefined;
  /** Stays true after a success, while the screen closes. */
  isSaving: boolean;
  /** Runs `save`, after the PIN if the lock is on and `isProtected`. */
  confirmSave: (save: Save, isProtected?: boolean) => Promise<void>;
};

export function useConfirmedSave(): ConfirmedSave {
  const { isLockOn } = useLockState();
  const [pending, setPending] = useState<{ save: Save }>();
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<SaveError>();

  async function runSave(save: Save): Promise<void> {
    setIsSaving(true);
    // Storing and valuing a large portfolio blocks for several frames, so the progress shows first.
    await new Promise<void>(runAfterPaint);
    const saveError = await save();
    setError(saveError);
    if (!saveError) return;
    setIsSaving(false);
    setPending(undefined);
  }

  return {
    pinPrompt: pending && (
      <PinPrompt onVerified={() => runSave(pending.save)} onCancel={() => setPending(undefined)} />
    ),
    error,
    isSaving,
    confirmSave: async (save, isProtected = true) =>
      isLockOn && isProtected ? setPending({ save }) : runSave(save),
  };
}
