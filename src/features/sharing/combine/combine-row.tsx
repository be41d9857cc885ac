import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceList, type ChoiceListProps } from '@/components/ui/choice-list';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import type { CombineChoice, CombineItem } from '@/domain/portfolio/combination';
import { spacing } from '@/theme/metrics';

import { describeChoice, describeSubject, listEntryLines } from './version-text';
import type { DifferenceContext } from '../review/difference-text';

type CombineRowProps = {
  item: CombineItem;
  choice: CombineChoice | undefined;
  context: DifferenceContext;
  onChange: (choice: CombineChoice) => void;
};

function VersionChoice({ item, choice, context, onChange }: CombineRowProps): ReactNode {
  const { t } = context.i18n;
  const { title, subtitle, stored, incoming } = describeChoice(item, context);
  const options: ChoiceListProps<CombineChoice>['options'] = [
    { value: 'stored', label: t('combineChoice.stored'), details: stored },
    { value: 'incoming', label: t('combineChoice.incoming'), details: incoming },
  ];
  const isGrandchild = item.difference.subject === 'grandchild';
  if (item.keepBoth)
    options.push({
      value: 'both',
      label: t('combineChoice.both'),
      details: [t(isGrandchild ? 'combineChoice.twoChildren' : 'combineChoice.twoEntries')],
    });
  return (
    <Column style={styles.choice}>
      <ListRow title={title} details={[subtitle]} />
      <ChoiceList label={title} options={options} value={choice} onChange={onChange} />
    </Column>
  );
}

export function CombineRow(props: CombineRowProps): ReactNode {
  const {
    item: { difference, presence },
    choice,
    context,
    onChange,
  } = props;
  if (presence === 'both') return <VersionChoice {...props} />;
  const details = listEntryLines(difference, presence, context);
  const isKept = choice === presence;
  const otherSide = presence === 'stored' ? 'incoming' : 'stored';
  return (
    <SwitchRow
      title={describeSubject(difference, context)}
      detail={[...details, context.i18n.t(isKept ? 'combine.isKept' : 'combine.isDropped')].join(
        '\n',
      )}
      isOn={isKept}
      onToggle={() => onChange(isKept ? otherSide : presence)}
    />
  );
}

const styles = StyleSheet.create({ choice: { paddingBottom: spacing.lg } });
