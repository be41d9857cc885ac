import type { ReactNode } from 'react';

import { BackButton } from '@/components/navigation/header-buttons';
import { Badge } from '@/components/ui/badge';
import { Brand } from '@/components/ui/brand';
import { Card, GroupedList } from '@/components/ui/card';
import { WrappingRow } from '@/components/ui/flex';
import { PageTitle, SectionHeading } from '@/components/ui/heading';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { useI18n } from '@/lib/i18n/i18n-context';

import { APP_VERSION } from './app-version';

const CALCULATION_TOPICS = ['purchases', 'value', 'gain', 'distributions', 'notIncluded'] as const;
const PRIVACY_TOPICS = ['priceRequests', 'sharing', 'nothingElse'] as const;

type Topic = (typeof CALCULATION_TOPICS | typeof PRIVACY_TOPICS)[number];

export function AboutScreen(): ReactNode {
  const { t } = useI18n();

  function renderTopic(topic: Topic): ReactNode {
    return (
      <ListRow key={topic} title={t(`about.${topic}`)} details={[t(`about.${topic}Detail`)]} />
    );
  }

  return (
    <Page header={<BackButton />}>
      <PageTitle>{t('about.title')}</PageTitle>
      <Card>
        <WrappingRow gap="md" justify="space-between">
          <Brand />
          <Badge label={t('about.version', { version: APP_VERSION })} />
        </WrappingRow>
      </Card>
      <Notice title={t('about.disclaimer')} message={t('about.disclaimerDetail')} />
      <SectionHeading>{t('about.calculation')}</SectionHeading>
      <GroupedList>{CALCULATION_TOPICS.map(renderTopic)}</GroupedList>
      <SectionHeading>{t('about.privacy')}</SectionHeading>
      <GroupedList>{PRIVACY_TOPICS.map(renderTopic)}</GroupedList>
    </Page>
  );
}
