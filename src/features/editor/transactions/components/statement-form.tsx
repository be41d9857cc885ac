import type { ReactNode } from 'react';

import { GroupedList } from '@/components/ui/card';
import { FittedText } from '@/components/ui/fitted-text';
import { Column, WrappingRow } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ThemedText } from '@/components/ui/themed-text';
import { getShortSecurityName } from '@/domain/portfolio/portfolio';
import type { Statement } from '@/domain/portfolio/transaction';
import { matchUsualSplitRatio } from '@/domain/security/split-ratios';
import {
  computePositionBefore,
  MAX_PLAUSIBLE_DIFFERENCE,
  type PositionState,
} from '@/domain/valuation/position-before';
import { isOutdated } from '@/domain/valuation/price-freshness';
import { useI18n } from '@/lib/i18n/i18n-context';

import { StatementFields } from './statement-fields';
import { TransactionForm, type TransactionProps } from './transaction-form';
import { useDraft } from '../../hooks/use-draft';
import { createStatementDraft, readStatementDraft } from '../statement-draft';

/** A smaller difference would show as 0.0%. */
const MIN_VISIBLE_DIFFERENCE = 0.0005;
const SPLIT_RATIO_TOLERANCE = 1.1;

function CountRow({
  label,
  state,
  currency,
}: {
  label: string;
  state: PositionState;
  currency: string;
}): ReactNode {
  const { formatMoney, formatUnits } = useI18n();
  return (
    <ListRow>
      <WrappingRow gap="md" justify="space-between">
        <ThemedText>{label}</ThemedText>
        <Column align="flex-end" style={{ marginLeft: 'auto' }}>
          <FittedText>{formatUnits(state.units)}</FittedText>
          {state.valueCents !== undefined && (
            <FittedText variant="label" color="onSurfaceVariant">
              {formatMoney(state.valueCents, currency)}
            </FittedText>
          )}
        </Column>
      </WrappingRow>
    </ListRow>
  );
}

/** `difference` is a fraction of the counted units. */
function DifferenceNotice({ difference }: { difference: number }): ReactNode {
  const { t, formatPercent } = useI18n();
  const size = Math.abs(difference);
  if (size < MIN_VISIBLE_DIFFERENCE)
    return (
      <Notice
        tone="gain"
        icon="check-circle-outline"
        title={t('statement.agrees')}
        message={t('statement.countsOn')}
      />
    );
  const title = Number.isFinite(size)
    ? t(difference > 0 ? 'statement.more' : 'statement.fewer', { percentage: formatPercent(size) })
    : t('statement.nothingCounted');
  return size > MAX_PLAUSIBLE_DIFFERENCE ? (
    <Notice tone="warning" title={title} message={t('statement.largeDifference')} />
  ) : (
    <Notice
      title={title}
      message={`${t('statement.smallDifference')} ${t('statement.countsOn')}`}
    />
  );
}

export function StatementForm({
  symbol,
  ...props
}: TransactionProps<Statement> & { symbol: string }): ReactNode {
  const { context, grandchild, id } = props;
  const { portfolio, currency } = context;
  const { t } = context.i18n;
  const [draft, updateDraft] = useDraft(() => createStatementDraft(props));
  const reading = readStatementDraft(draft, { id, symbol, grandchild }, context);
  const { result } = reading;
  const counted = computePositionBefore(
    { id, kind: 'statement', date: draft.date, symbol },
    grandchild,
    context,
  );
  const difference =
    !result || result.units === counted.units ? 0 : result.units / counted.units - 1;
  const isImplausible = Math.abs(difference) > MAX_PLAUSIBLE_DIFFERENCE;

  return (
    <TransactionForm
      {...props}
      title={t('transactionAction.statement')}
      securityName={getShortSecurityName(portfolio, symbol)}
      saveLabel={t(isImplausible ? 'statement.saveAnyway' : 'statement.save')}
      draft={draft}
      transaction={result?.statement}
    >
      <StatementFields
        draft={draft}
        reading={reading}
        suspectedRatio={
          result && isOutdated(draft.date, context.today)
            ? matchUsualSplitRatio(counted.units / result.statement.units, SPLIT_RATIO_TOLERANCE)
            : undefined
        }
        onChange={updateDraft}
      />
      {!reading.errors.date && (
        <GroupedList>
          <CountRow label={t('statement.counted')} state={counted} currency={currency} />
          {result && <CountRow label={t('statement.stated')} state={result} currency={currency} />}
        </GroupedList>
      )}
      {result &&
        (counted.valueCents === undefined ? (
          <Notice tone="warning" message={t('statement.incompleteCount')} />
        ) : (
          <DifferenceNotice difference={difference} />
        ))}
    </TransactionForm>
  );
}
