import { useState, type ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { SendConfirmationSheet } from '@/components/portfolio/send-confirmation';
import { Badge } from '@/components/ui/badge';
import { ErrorMessage } from '@/components/ui/error-message';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import { SheetModal } from '@/components/ui/sheet-modal';
import { TwoColumns, WideLayout } from '@/components/ui/two-columns';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { fitsInQrCode } from '@/domain/formats/share-link';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { getRevision } from '@/domain/portfolio/version-vector';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';

import { CodeImageSheet } from './components/code-image-sheet';
import { MethodCard } from './components/method-card';
import { QrCodeCard } from './components/qr-code-card';
import { SendCard } from './components/send-card';
import { useSharing } from './hooks/use-sharing';

export function ShareScreen({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t, formatDate } = useI18n();
  const { hasTwoColumns } = useLayout();
  const today = useToday();
  const { link, status, confirmation, shareFile, shareLink, shareImage, errorMessage } =
    useSharing(portfolio);
  const [isImageSheetOpen, setIsImageSheetOpen] = useState(false);
  const closeImageSheet = (): void => setIsImageSheetOpen(false);
  const hasQrCode = link === undefined || fitsInQrCode(link);
  const revisionLabel = t('share.revision', {
    revision: getRevision(portfolio),
    date: formatDate(today),
  });
  const statusLabel = status === 'shared' ? t('share.shared') : undefined;
  useAnnouncement(statusLabel);

  const header = (
    <>
      <BackButton />
      {statusLabel && <Badge label={statusLabel} icon="check" tone="accent" />}
    </>
  );
  const sendCard = (
    <SendCard
      onSendFile={shareFile}
      onSendLink={shareLink}
      onSendImage={hasQrCode ? () => setIsImageSheetOpen(true) : undefined}
    />
  );
  const codeCard = hasQrCode ? (
    <QrCodeCard
      link={link}
      revisionLabel={revisionLabel}
      onConfirmScan={status === 'unshared' ? confirmation.confirm : undefined}
    />
  ) : (
    <MethodCard
      icon="qrcode-remove"
      title={t('share.nearbyTitle')}
      instructions={t('share.tooLargeForCode')}
    />
  );

  return (
    <>
      <WideLayout>
        <Page header={header} footer={errorMessage && <ErrorMessage message={errorMessage} />}>
          <PageTitle>{portfolio.name}</PageTitle>
          {hasTwoColumns ? (
            <TwoColumns left={sendCard} right={codeCard} />
          ) : (
            <>
              {sendCard}
              {codeCard}
            </>
          )}
          <Paragraph variant="caption" isCentered>
            {t('share.privacy')}
          </Paragraph>
        </Page>
      </WideLayout>
      {link !== undefined && (confirmation.isPending || isImageSheetOpen) && (
        <SheetModal
          label={t('share.title')}
          onClose={confirmation.isPending ? confirmation.dismiss : closeImageSheet}
        >
          {confirmation.isPending ? (
            <SendConfirmationSheet title={t('share.confirmSend')} confirmation={confirmation} />
          ) : (
            <CodeImageSheet
              link={link}
              portfolioName={portfolio.name}
              revisionLabel={revisionLabel}
              onSend={shareImage}
              onClose={closeImageSheet}
            />
          )}
        </SheetModal>
      )}
    </>
  );
}
