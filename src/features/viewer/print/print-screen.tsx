import { useState, type ReactNode } from 'react';

import { DiscardGuard } from '@/components/navigation/discard-guard';
import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { BackButton } from '@/components/navigation/header-buttons';
import { useGrandchildColors } from '@/components/portfolio/grandchild-tree';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { TextField } from '@/components/ui/text-field';
import { TwoColumns, WideLayout } from '@/components/ui/two-columns';
import { sanitizeLine } from '@/domain/util/text';
import { hasFigures, hasUncountedAmounts } from '@/domain/valuation/valuation';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePriceStatus } from '@/store/hooks/use-price-status';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { useLayout } from '@/theme/layout';

import { PagePreview } from './components/page-preview';
import { usePageContent } from './hooks/use-page-content';
import { usePrinting } from './hooks/use-printing';
import { MAX_DEDICATION_LENGTH } from './page-content';
import { PriceNotes } from '../savings-figures/price-notes';
import { WaitingForPricesCard } from '../savings-figures/waiting-for-prices-card';

export function PrintScreen(props: GrandchildProps): ReactNode {
  const { portfolio, grandchild } = props;
  const { t } = useI18n();
  const { hasTwoColumns } = useLayout();
  const colors = useGrandchildColors(props);
  const valuation = useValuation(portfolio, grandchild);
  const priceStatus = usePriceStatus([portfolio]);
  const content = usePageContent(props);
  const [dedicationInput, setDedicationInput] = useState('');
  const dedication = sanitizeLine(dedicationInput);
  const { printPage, sharePdf, errorMessage } = usePrinting(props, content, dedication);
  const isWaitingForPrices =
    !hasFigures(valuation) && hasUncountedAmounts(valuation) && !priceStatus.isRefreshing;

  const preview = (
    <>
      {/* In one column, a growing preview would push the focused field under the keyboard. */}
      <PagePreview content={content} dedication={hasTwoColumns ? dedication : ''} colors={colors} />
      {isWaitingForPrices ? (
        <WaitingForPricesCard priceStatus={priceStatus} />
      ) : (
        <PriceNotes portfolio={portfolio} valuation={valuation} priceStatus={priceStatus} />
      )}
    </>
  );
  const controls = (
    <>
      <TextField
        label={t('print.dedication')}
        placeholder={t('print.dedicationPlaceholder')}
        hint={t('print.remainingLength', { count: MAX_DEDICATION_LENGTH - dedicationInput.length })}
        value={dedicationInput}
        onChangeText={setDedicationInput}
        maxLength={MAX_DEDICATION_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
      />
      <Button label={t('print.sendPdf')} icon="share-variant-outline" onPress={sharePdf} />
    </>
  );
  const footer = (
    <>
      <ErrorMessage message={errorMessage} />
      <Button
        label={t('print.print')}
        icon="printer-outline"
        variant={isWaitingForPrices ? 'outlined' : 'primary'}
        onPress={printPage}
      />
    </>
  );
  return (
    <>
      <WideLayout>
        <Page header={<BackButton />} footer={footer}>
          <PageTitle>{t('print.title')}</PageTitle>
          {hasTwoColumns ? (
            <TwoColumns left={preview} right={controls} />
          ) : (
            <>
              {preview}
              {controls}
            </>
          )}
        </Page>
      </WideLayout>
      {/* It stays active after printing, because a cancelled print job also resolves. */}
      <DiscardGuard hasUnsavedInput={dedication !== ''} textSection="print" />
    </>
  );
}
