import type { ReactNode } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { BackButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { Spacer } from '@/components/ui/flex';
import { Page } from '@/components/ui/page';
import { TwoColumns, WideLayout } from '@/components/ui/two-columns';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getPrintRoute } from '@/lib/routes';
import { useHasPainted } from '@/lib/use-has-painted';
import { useNavigator } from '@/lib/use-navigator';
import { usePriceStatus } from '@/store/hooks/use-price-status';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { useLayout } from '@/theme/layout';

import { AdulthoodCard } from './components/adulthood-card';
import { EntryList } from './components/entry-list';
import { GrandchildBanner } from './components/grandchild-banner';
import { HistoryChart } from '../history-chart/history-chart';
import { PriceFooter } from '../labels/price-footer';
import { SavingsFigures } from '../savings-figures/savings-figures';

export function GrandchildScreen(props: GrandchildProps): ReactNode {
  const { portfolio, grandchild } = props;
  const { t } = useI18n();
  const { openRoute } = useNavigator();
  const { hasTwoColumns } = useLayout();
  const priceStatus = usePriceStatus([portfolio]);
  const valuation = useValuation(portfolio, grandchild);

  const summary = (
    <>
      <GrandchildBanner {...props} />
      <SavingsFigures {...props} priceStatus={priceStatus} />
      <AdulthoodCard {...props} />
    </>
  );
  const details = useHasPainted() && (
    <>
      <HistoryChart {...props} />
      <EntryList {...props} />
      <Button
        label={t('grandchild.print', { name: grandchild.name })}
        icon="printer-outline"
        variant="tonal"
        onPress={() => openRoute(getPrintRoute(portfolio.id, grandchild.id))}
      />
    </>
  );
  return (
    <WideLayout>
      <Page header={<BackButton />}>
        {hasTwoColumns ? (
          <TwoColumns left={summary} right={details} />
        ) : (
          <>
            {summary}
            {details}
          </>
        )}
        <Spacer />
        <PriceFooter grandchildren={[grandchild]} valuation={valuation} priceStatus={priceStatus} />
      </Page>
    </WideLayout>
  );
}
