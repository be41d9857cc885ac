import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useI18n } from '@/lib/i18n/i18n-context';

type MoreOptionsProps = {
  /** True when a hidden field has a value or an error. Once shown, the fields stay. */
  isInUse: boolean;
  children: ReactNode;
};

export function MoreOptions({ isInUse, children }: MoreOptionsProps): ReactNode {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(isInUse);
  if (isInUse && !isExpanded) setIsExpanded(true);
  if (isExpanded) return children;
  return (
    <Button
      label={t('planEditor.moreOptions')}
      icon="chevron-down"
      variant="quiet"
      onPress={() => setIsExpanded(true)}
    />
  );
}
