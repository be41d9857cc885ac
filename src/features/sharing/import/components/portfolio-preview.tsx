import type { ReactNode } from 'react';

import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import { GroupedList } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/heading';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Paragraph } from '@/components/ui/paragraph';
import type { ImportPreview } from '@/domain/portfolio/import-rules';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { toIsoDate } from '@/domain/util/iso-date';
import { useI18n } from '@/lib/i18n/i18n-context';

import { FamilyCard } from './family-card';
import { describeDifference } from '../difference-text';

function ActionNotice({
  preview: { action, incoming, stored },
}: {
  preview: ImportPreview;
}): ReactNode {
  const { t, formatDate } = useI18n();
  const formatShareDate = ({ lastShare, updatedAt }: Portfolio): string =>
    formatDate(lastShare?.date ?? toIsoDate(new Date(updatedAt)));

  if (action === 'up_to_date')
    return (
      <Notice
        tone="gain"
        icon="check-circle-outline"
        title={t('import.upToDateTitle')}
        message={t('import.upToDateMessage')}
      />
    );
  if (action === 'replace_own')
    return <Notice tone="warning" title={t('import.ownTitle')} message={t('import.ownMessage')} />;
  if (action === 'replace_newer' && stored) {
    const dates = { incomingDate: formatShareDate(incoming), storedDate: formatShareDate(stored) };
    return (
      <Notice
        tone="warning"
        title={t('import.olderTitle')}
        message={t('import.olderMessage', dates)}
      />
    );
  }
  return null;
}

export function PortfolioPreview({ preview }: { preview: ImportPreview }): ReactNode {
  const { t, formatNames } = useI18n();
  const { action, incoming, stored, differences } = preview;
  const context = usePlanTextContext(incoming.currency);
  const securityNames = { ...stored?.securityNames, ...incoming.securityNames };
  return (
    <>
      <FamilyCard portfolio={incoming} showsTrees={action === 'import' || action === 'update'} />
      {action === 'import' && incoming.grandchildren.length > 0 && (
        <Paragraph isCentered>
          {t('import.greeting', {
            names: formatNames(incoming.grandchildren.map(({ name }) => name)),
          })}
        </Paragraph>
      )}
      <ActionNotice preview={preview} />
      {differences.length > 0 && (
        <>
          <SectionHeading>
            {t(action === 'update' ? 'import.whatIsNew' : 'import.whatWouldChange')}
          </SectionHeading>
          <GroupedList>
            {differences.map((difference, index) => {
              const { icon, title, details } = describeDifference(difference, {
                ...context,
                securityNames,
              });
              return (
                <ListRow
                  key={index}
                  leading={<IconTile icon={icon} tone={difference.next ? 'accent' : 'warning'} />}
                  title={title}
                  details={details}
                />
              );
            })}
          </GroupedList>
        </>
      )}
    </>
  );
}
