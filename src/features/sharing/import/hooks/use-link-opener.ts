import { useState } from 'react';

import { extractEncodedPayload, type ExtractionError } from '@/domain/formats/share-link';
import { BYTES_PER_MEGABYTE, MAX_PASTED_TEXT_LENGTH } from '@/domain/util/limits';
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
  const { t, formatCount } = useI18n();
  const { openRoute } = useNavigator();
  const [errorMessage, setErrorMessage] = useState<string>();

  const errorMessages: Record<ExtractionError, string> = {
    no_link: t(`noLink.${source}`),
    text_too_long: t('scan.textTooLong', {
      limit: formatCount(MAX_PASTED_TEXT_LENGTH / BYTES_PER_MEGABYTE),
    }),
    too_many_links: t('scan.tooManyLinks'),
  };

  function openLink(text: string): boolean {
    const extraction = extractEncodedPayload(text);
    setErrorMessage(extraction.ok ? undefined : errorMessages[extraction.error]);
    if (extraction.ok) openRoute(getImportRoute(extraction.value));
    return extraction.ok;
  }

  return { openLink, errorMessage };
}
