import type { ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { Avatar } from '@/components/portfolio/avatar';
import { Column, Row, Spacer } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import type { Grandchild, Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useHasPainted } from '@/lib/use-has-painted';
import { usePriceStatus } from '@/store/hooks/use-price-status';
import { useValuation } from '@/store/hooks/valuation-hooks';

import { EntryList } from './components/entry-list';
import { PriceFooter } from '../labels/price-footer';
import { SavingsFigures } from '../savings-figures/savings-figures';

function GrandchildDetail({
  portfolio,
  grandchild,
}: {
  portfolio: Portfolio;
  grandchild: Grandchild;
}): ReactNode {
  const { t, formatDate } = useI18n();
  const priceStatus = usePriceStatus([portfolio]);
  const valuation = useValuation(portfolio, grandchild);
  const { firstDate } = valuation;
  const hasPainted = useHasPainted();
  return (
    <Page header={<BackButton />}>
      <Row gap="sm">
        <Avatar
          name={grandchild.name}
          sortOrder={portfolio.grandchildren.indexOf(grandchild)}
          size={64}
        />
        <Column isFlexible>
          <PageTitle>{grandchild.name}</PageTitle>
          {firstDate !== undefined && (
            <Paragraph variant="label">
              {t('grandchild.savingSince', {
                month: formatDate(firstDate, 'monthYear'),
              })}
            </Paragraph>
          )}
        </Column>
      </Row>
      <SavingsFigures portfolio={portfolio} grandchild={grandchild} priceStatus={priceStatus} />
      {hasPainted && <EntryList portfolio={portfolio} grandchild={grandchild} />}
      <Spacer />
      <PriceFooter grandchildren={[grandchild]} valuation={valuation} priceStatus={priceStatus} />
    </Page>
  );
}

export function GrandchildScreen({
  portfolio,
  grandchildId,
}: {
  portfolio: Portfolio;
  grandchildId: string;
}): ReactNode {
  const grandchild = portfolio.grandchildren.find(({ id }) => id === grandchildId);
  return grandchild ? (
    <GrandchildDetail portfolio={portfolio} grandchild={grandchild} />
  ) : (
    <NotFoundScreen />
  );
}
