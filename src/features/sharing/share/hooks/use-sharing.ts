import { useMemo, useState } from 'react';
import type { Svg } from 'react-native-svg';

import {
  useSendConfirmation,
  type SendConfirmation,
} from '@/components/portfolio/send-confirmation';
import { buildShareFileName, SHARE_FILE_MIME_TYPE } from '@/domain/formats/share-file';
import { buildShareLink } from '@/domain/formats/share-link';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { isCurrentVersionShared } from '@/domain/portfolio/share-status';
import { memoize } from '@/domain/util/memoize';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useHasPainted } from '@/lib/use-has-painted';
import type { ShareResult } from '@/services/app-services';
import { useServices } from '@/services/services-context';
import { useStores, useToday } from '@/store/hooks/store-hooks';

import { renderCodeImage } from '../render-code-image';

/** A received portfolio is 'untracked': its lastShare is the date on which the family sent it. */
type ShareStatus = 'unshared' | 'shared' | 'untracked';

type Sharing = {
  /** Undefined for the first frame, because compressing a large portfolio takes several. */
  link: string | undefined;
  status: ShareStatus;
  confirmation: SendConfirmation;
  shareFile: () => Promise<void>;
  shareLink: () => Promise<void>;
  shareImage: (svg: Svg) => Promise<void>;
  errorMessage: string | undefined;
};

function getShareStatus(portfolio: Portfolio): ShareStatus {
  if (portfolio.origin !== 'own') return 'untracked';
  return isCurrentVersionShared(portfolio) ? 'shared' : 'unshared';
}

export function useSharing(portfolio: Portfolio): Sharing {
  const { t } = useI18n();
  const { shareSheet } = useServices();
  const { portfolioStore } = useStores();
  const today = useToday();
  const getLink = useMemo(
    () => memoize<void, string>(() => buildShareLink(portfolio, today)),
    [portfolio, today],
  );
  const link = useHasPainted() ? getLink() : undefined;
  const status = getShareStatus(portfolio);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function recordShare(): Promise<void> {
    const { ok } = await portfolioStore.getState().recordShare(portfolio);
    setErrorMessage(ok ? undefined : t('share.notRecorded'));
  }

  const confirmation = useSendConfirmation(recordShare);

  async function runShare(share: () => Promise<ShareResult>): Promise<void> {
    setErrorMessage(undefined);
    try {
      const result = await share();
      if (status === 'unshared') confirmation.handleResult(result);
    } catch {
      setErrorMessage(t('share.failed'));
    }
  }

  return {
    link,
    status,
    confirmation,
    shareFile: () =>
      runShare(() =>
        shareSheet.shareFile({
          fileName: buildShareFileName(portfolio.name, today),
          mimeType: SHARE_FILE_MIME_TYPE,
          bytes: new TextEncoder().encode(getLink()),
        }),
      ),
    shareLink: () =>
      runShare(() =>
        shareSheet.shareText(t('share.message', { name: portfolio.name, link: getLink() })),
      ),
    shareImage: (svg) =>
      runShare(async () =>
        shareSheet.shareFile({
          fileName: 'lindling-code.png',
          mimeType: 'image/png',
          bytes: await renderCodeImage(svg),
        }),
      ),
    errorMessage,
  };
}
