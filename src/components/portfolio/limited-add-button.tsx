import { useState, type ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';
import type { SaveError } from '@/store/portfolio-store';

import { describeSaveError, LIMITS } from './save-error-text';
import { Button, type ButtonProps } from '../ui/button';
import { ErrorMessage } from '../ui/error-message';

type LimitedAddButtonProps = ButtonProps & { limit: SaveError; currentCount: number };

/** At the limit, a press shows the limit's error message instead of calling `onPress`. */
export function LimitedAddButton({
  limit,
  currentCount,
  onPress,
  ...buttonProps
}: LimitedAddButtonProps): ReactNode {
  const i18n = useI18n();
  const [wasRejected, setWasRejected] = useState(false);
  const isAtLimit = currentCount >= (LIMITS[limit] ?? Infinity);
  return (
    <>
      {isAtLimit && wasRejected && <ErrorMessage message={describeSaveError(limit, i18n)} />}
      <Button {...buttonProps} onPress={isAtLimit ? () => setWasRejected(true) : onPress} />
    </>
  );
}
