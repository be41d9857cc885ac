import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { getColorIndex } from '@/domain/portfolio/grandchild-colors';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { PrintDocument } from '@/services/app-services';
import { useServices } from '@/services/services-context';
import { getGrandchildColors } from '@/theme/colors';

import { renderPageHtml } from '../html/page-html';
import type { PageContent } from '../page-content';

type Printing = {
  printPage: () => Promise<void>;
  sharePdf: () => Promise<void>;
  errorMessage: string | undefined;
};

/** Keeps only letters and digits, because a name can contain a path separator. */
function toBaseName(title: string): string {
  return title
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean)
    .join('-');
}

export function usePrinting(
  { portfolio, grandchild }: GrandchildProps,
  content: PageContent,
  dedication: string,
): Printing {
  const i18n = useI18n();
  const { printer } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function exportDocument(
    sendDocument: (document: PrintDocument) => Promise<void>,
    failureMessage: string,
  ): Promise<void> {
    Keyboard.dismiss();
    setErrorMessage(undefined);
    const colors = getGrandchildColors('light', getColorIndex(portfolio.grandchildren, grandchild));
    const html = renderPageHtml(content, { dedication, colors, i18n });
    await sendDocument({ html, paperSize: i18n.paperSize }).catch(() =>
      setErrorMessage(failureMessage),
    );
  }

  return {
    printPage: () =>
      exportDocument((document) => printer.printDocument(document), i18n.t('print.printFailed')),
    sharePdf: () =>
      exportDocument(
        (document) => printer.sharePdf(document, toBaseName(content.title)),
        i18n.t('print.sendFailed'),
      ),
    errorMessage,
  };
}
