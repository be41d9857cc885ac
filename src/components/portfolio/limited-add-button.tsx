import { useState, type ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';
import type { SaveError } from '@/store/portfolio-store';

import { describeSaveError, LIMITS } from './save-error-text';
import { Button, type ButtonProps } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';

type LimitedAddButtonProps = ButtonProps & { limit: SaveError; currentCount: number };

/** At the limit it names that limit, before the user has filled in a form in vain. */
export function LimitedAddButton({
  limit,
  currentCount,
  onPress,
  ...buttonProps
}: LimitedAddButtonProps): ReactNode {
  const i18n = useI18n();
  const [wasRefused, setWasRefused] = useState(false);
  const isAtLimit = currentCount >= (LIMITS[limit] ?? Infinity);
  return (
    <>
      {isAtLimit && wasRefused && <ErrorMessage message={describeSaveError(limit, i18n)} />}
      <Button {...buttonProps} onPress={isAtLimit ? () => setWasRefused(true) : onPress} />
    </>
  );
}
