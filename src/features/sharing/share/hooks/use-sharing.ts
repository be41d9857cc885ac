import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Svg } from 'react-native-svg';

import { decodeBase64 } from '@/domain/formats/base64';
import { buildShareLink, fitsInQrCode } from '@/domain/formats/share-link';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';
import { useStores, useToday } from '@/store/hooks/store-hooks';

type Sharing = {
  link: string;
  hasQrCode: boolean;
  setCodeSvg: (svg: Svg | null) => void;
  shareLink: () => Promise<void>;
  shareImage: () => Promise<void>;
  errorMessage: string | undefined;
};

export function useSharing(portfolio: Portfolio): Sharing {
  const { t } = useI18n();
  const { shareSheet } = useServices();
  const { portfolioStore } = useStores();
  const today = useToday();
  const link = useMemo(() => buildShareLink(portfolio, today), [portfolio, today]);
  const hasQrCode = fitsInQrCode(link);
  const [codeSvg, setCodeSvg] = useState<Svg | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function recordShare(): void {
    // On a received portfolio, lastShare is the date on which the family sent it.
    if (portfolio.origin !== 'own') return;
    void portfolioStore
      .getState()
      .recordShare(portfolio)
      .then(({ ok }) => {
        if (!ok) setErrorMessage(t('share.notRecorded'));
      });
  }

  // The app cannot know whether a code was scanned, so showing it counts as sharing.
  const recordShownCode = useEffectEvent(recordShare);
  useEffect(() => {
    if (codeSvg) recordShownCode();
  }, [codeSvg, link]);

  async function runShare(share: () => Promise<void>): Promise<void> {
    setErrorMessage(undefined);
    await share().then(recordShare, () => setErrorMessage(t('share.failed')));
  }

  async function sendImage(): Promise<void> {
    if (!codeSvg) throw new Error('codeSvg is null: the QR code is not mounted');
    const base64 = await new Promise<string>((resolve) => codeSvg.toDataURL(resolve));
    await shareSheet.shareFile({
      fileName: 'lindling-code.png',
      mimeType: 'image/png',
      bytes: decodeBase64(base64),
    });
  }

  return {
    link,
    hasQrCode,
    setCodeSvg,
    shareLink: () =>
      runShare(() => shareSheet.shareText(t('share.message', { name: portfolio.name, link }))),
    shareImage: () => runShare(sendImage),
    errorMessage,
  };
}
