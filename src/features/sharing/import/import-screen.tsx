import { useMemo, type ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { StatusPage } from '@/components/ui/status-page';
import { decodePayload } from '@/domain/formats/share-link';
import { useI18n } from '@/lib/i18n/i18n-context';

import { LinkReview } from './components/link-review';
import { UnreadableCodeScreen } from './unreadable-code-screen';

type ImportScreenProps = {
  encodedPayload: string;
  /** True when the pasted text also had a link that could not be read. */
  hasTruncatedLink?: boolean;
};

export function ImportScreen({ encodedPayload, hasTruncatedLink }: ImportScreenProps): ReactNode {
  const { t } = useI18n();
  const result = useMemo(() => decodePayload(encodedPayload), [encodedPayload]);
  if (result.ok)
    return (
      <LinkReview
        key={encodedPayload}
        incoming={result.value}
        hasTruncatedLink={hasTruncatedLink}
      />
    );
  if (result.error === 'unreadable') return <UnreadableCodeScreen />;
  return (
    <StatusPage
      header={<BackButton />}
      icon="cellphone-arrow-down"
      title={t('import.newerTitle')}
      message={t('import.newerMessage')}
    />
  );
}
