import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceList, type ChoiceListProps } from '@/components/ui/choice-list';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import type { CombineChoice, CombineItem } from '@/domain/portfolio/combination';
import type { Difference } from '@/domain/portfolio/differences';
import { spacing } from '@/theme/metrics';

import { describeSubject, describeVersions } from './version-text';
import { describeDifference, type DifferenceContext } from '../review/difference-text';

type CombineRowProps = {
  item: CombineItem;
  choice: CombineChoice | undefined;
  context: DifferenceContext;
  onChange: (choice: CombineChoice) => void;
};

function VersionChoice({ item, choice, context, onChange }: CombineRowProps): ReactNode {
  const { t } = context.i18n;
  const title = describeSubject(item.difference, context);
  const { subtitle, stored, incoming } = describeVersions(item.difference, context);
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
  // An entry of this device is described as an addition to the other version, not as a removal.
  const reversed = {
    ...difference,
    previous: difference.next,
    next: difference.previous,
  } as Difference;
  const { details } = describeDifference(presence === 'stored' ? reversed : difference, context);
  const isKept = choice === presence;
  const otherSide = presence === 'stored' ? 'incoming' : 'stored';
  return (
    <SwitchRow
      title={describeSubject(difference, context)}
      detail={[...details, context.i18n.t(isKept ? 'combine.isKept' : 'combine.isDropped')]
        .filter(Boolean)
        .join('\n')}
      isOn={isKept}
      onToggle={() => onChange(isKept ? otherSide : presence)}
    />
  );
}

const styles = StyleSheet.create({ choice: { paddingBottom: spacing.lg } });
