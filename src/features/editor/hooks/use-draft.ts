import { useState } from 'react';

export type UpdateDraft<Draft> = (changes: Partial<Draft>) => void;

/** Holds a form's values, which may be incomplete or invalid. */
export function useDraft<Draft>(createDraft: () => Draft): [Draft, UpdateDraft<Draft>] {
  const [draft, setDraft] = useState(createDraft);
  return [draft, (changes) => setDraft((current) => ({ ...current, ...changes }))];
}
