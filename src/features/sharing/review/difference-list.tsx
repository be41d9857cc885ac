import { memo, type ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { isOverwrite, isRemoval, type Difference } from '@/domain/portfolio/differences';
import type { ImportPreview } from '@/domain/portfolio/import-rules';
import { groupItems } from '@/domain/util/collections';
import { useI18n } from '@/lib/i18n/i18n-context';

import { describeDifference } from './difference-text';
import { PagedList } from './paged-list';
import { useDifferenceContext } from './use-difference-context';

/** Lists the losses first. Memoized, because it compares every part of each changed plan. */
export const DifferenceList = memo(function DifferenceList({
  preview,
}: {
  preview: ImportPreview;
}): ReactNode {
  const { t } = useI18n();
  const context = useDifferenceContext(preview);
  const isUpdate = preview.relation === 'newer';
  const isLoss = isUpdate ? isRemoval : isOverwrite;
  const groups = groupItems(preview.differences, isLoss);

  function renderRow(difference: Difference, index: number): ReactNode {
    const { icon, title, details } = describeDifference(difference, context);
    const tone = isLoss(difference) ? 'warning' : 'accent';
    return (
      <ListRow
        key={index}
        isTopAligned
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        details={details}
      />
    );
  }

  return (
    <>
      <PagedList
        heading={t(isUpdate ? 'import.whatWasRemoved' : 'import.whatWouldBeLost')}
        items={groups.get(true) ?? []}
        renderItem={renderRow}
      />
      <PagedList
        heading={t(isUpdate ? 'import.whatIsNew' : 'import.whatWouldChange')}
        items={groups.get(false) ?? []}
        renderItem={renderRow}
      />
    </>
  );
});
