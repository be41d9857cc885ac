import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { GroupedList, ListActions } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { canCombine, grantsOwnership, type ImportPreview } from '@/domain/portfolio/import-rules';
import { useI18n } from '@/lib/i18n/i18n-context';

import { DifferenceList } from '../../review/difference-list';

type BackupPortfolioProps = {
  preview: ImportPreview;
  isChosen: boolean;
  onToggle: () => void;
  onCombine: () => void;
};

/** One portfolio of a backup. What restoring it changes shows once it is chosen. */
export function BackupPortfolio({
  preview,
  isChosen,
  onToggle,
  onCombine,
}: BackupPortfolioProps): ReactNode {
  const { t } = useI18n();
  const { relation, incoming } = preview;
  const detail = t(`backupRelation.${relation}`);
  return (
    <>
      <GroupedList>
        {relation === 'same' && !grantsOwnership(preview) ? (
          <ListRow
            trailing={<Icon name="check-circle-outline" color="gain" />}
            title={incoming.name}
            details={[detail]}
          />
        ) : (
          <SwitchRow
            title={incoming.name}
            detail={`${detail}\n${t(isChosen ? 'backup.isRestored' : 'backup.isLeftAlone')}`}
            isOn={isChosen}
            onToggle={onToggle}
          />
        )}
        {canCombine(preview) && (
          <ListActions>
            <Button
              label={t('importAction.combine')}
              spokenLabel={`${t('importAction.combine')}: ${incoming.name}`}
              icon="call-merge"
              variant="tonal"
              onPress={onCombine}
            />
          </ListActions>
        )}
      </GroupedList>
      {isChosen && grantsOwnership(preview) && (
        <Notice
          icon="pencil-outline"
          title={t('import.ownershipTitle')}
          message={t('import.ownershipMessage')}
        />
      )}
      {isChosen && <DifferenceList preview={preview} />}
    </>
  );
}
