import type { ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';

import { Button } from './button';

/** Renders nothing unless `hiddenCount` is positive. */
export function ShowMoreButton({
  hiddenCount,
  onPress,
}: {
  hiddenCount: number;
  onPress: () => void;
}): ReactNode {
  const { t, formatCount } = useI18n();
  if (hiddenCount <= 0) return null;
  return (
    <Button
      label={`${t('common.showMore')} (${formatCount(hiddenCount)})`}
      icon="chevron-down"
      variant="plain"
      onPress={onPress}
    />
  );
}
