import { useState } from 'react';

import { extractEncodedPayload } from '@/domain/formats/share-link';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getImportRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';

type LinkOpener = {
  /** Opens the preview of the link in `text`. Returns false when there is none. */
  openLink: (text: string) => boolean;
  /** The next step after a failure. */
  errorMessage: string | undefined;
};

export function useLinkOpener(source: 'camera' | 'text' | 'image'): LinkOpener {
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const [errorMessage, setErrorMessage] = useState<string>();

  function openLink(text: string): boolean {
    const extraction = extractEncodedPayload(text);
    if (extraction.ok) {
      setErrorMessage(undefined);
      openRoute(getImportRoute(extraction.value));
    } else {
      setErrorMessage(
        t(extraction.error === 'text_too_long' ? 'scan.textTooLong' : `noLink.${source}`),
      );
    }
    return extraction.ok;
  }

  return { openLink, errorMessage };
}
