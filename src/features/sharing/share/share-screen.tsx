import type { ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorMessage } from '@/components/ui/error-message';
import { Column, Spacer } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import { StatusPanel } from '@/components/ui/status-panel';
import { ThemedText } from '@/components/ui/themed-text';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { getRevision } from '@/domain/portfolio/version-vector';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';

import { QrCodeCard } from './components/qr-code-card';
import { useSharing } from './hooks/use-sharing';

export function ShareScreen({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const { link, hasQrCode, setCodeSvg, shareLink, shareImage, errorMessage } =
    useSharing(portfolio);
  const revisionBadge = (
    <Badge
      label={t('share.revision', { revision: getRevision(portfolio), date: formatDate(today) })}
    />
  );

  return (
    <Page header={<BackButton />}>
      <Column gap="xs">
        <PageTitle isCentered>{portfolio.name}</PageTitle>
        {hasQrCode && <Paragraph isCentered>{t('share.instructions')}</Paragraph>}
      </Column>
      {hasQrCode ? (
        <QrCodeCard link={link} onSvgRef={setCodeSvg}>
          {revisionBadge}
        </QrCodeCard>
      ) : (
        <Card>
          <StatusPanel
            icon="link-variant"
            title={t('share.linkOnlyTitle')}
            message={t('share.linkOnlyMessage')}
          >
            <Column align="center">{revisionBadge}</Column>
          </StatusPanel>
        </Card>
      )}
      <Spacer />
      <Column gap="md">
        <ErrorMessage message={errorMessage} />
        <Button
          label={t('share.link')}
          icon="share-variant-outline"
          variant="primary"
          onPress={shareLink}
        />
        {hasQrCode && <Button label={t('share.image')} icon="image-outline" onPress={shareImage} />}
        <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
          {t('share.privacy')}
        </ThemedText>
      </Column>
    </Page>
  );
}
