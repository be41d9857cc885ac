import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { CancelButton } from '@/components/navigation/header-buttons';
import { describeSaveError } from '@/components/portfolio/save-error-text';
import { useConflictConfirmation } from '@/components/portfolio/transaction-conflict';
import { Button } from '@/components/ui/button';
import { ErrorMessage } from '@/components/ui/error-message';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { Paragraph } from '@/components/ui/paragraph';
import {
  combinePortfolios,
  getDefaultChoice,
  listRelevantItems,
  prepareCombination,
  type CombineItem,
} from '@/domain/portfolio/combination';
import type { Comparison } from '@/domain/portfolio/import-rules';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';
import { useStores } from '@/store/hooks/store-hooks';
import type { SaveResult } from '@/store/portfolio-store';

import { CombineRow } from './combine-row';
import { PagedList } from '../review/paged-list';
import { useConfirmedSave } from '../review/use-confirmed-save';
import { useDifferenceContext } from '../review/use-difference-context';

const PRESENCES = ['both', 'stored', 'incoming'] as const;

type CombineScreenProps = {
  comparison: Comparison;
  onSaved: (result: SaveResult) => void;
  onCancel: () => void;
};

export function CombineScreen({ comparison, onSaved, onCancel }: CombineScreenProps): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { crypto } = useServices();
  const { portfolioStore } = useStores();
  const context = useDifferenceContext(comparison);
  const { pinPrompt, error, isSaving, confirmSave } = useConfirmedSave();
  const [combination] = useState(() => prepareCombination(comparison, crypto.createUuid));
  const { stored, incoming } = combination;
  const [choices, setChoices] = useState(
    () => new Map(combination.items.map((item) => [item, getDefaultChoice(item)])),
  );
  const items = listRelevantItems(combination.items, choices);
  const scrollRef = useRef<ScrollView>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { conflictSheet, saveUnlessConflicting } = useConflictConfirmation();
  const undecidedCount = items.filter((item) => !choices.get(item)).length;

  function saveCombination(combined: Portfolio): Promise<void> {
    return confirmSave(async () => {
      const result = await portfolioStore.getState().saveCombination(stored, combined);
      if (result.ok) onSaved(result);
      return result.ok ? undefined : result.error;
    });
  }

  async function submitChoices(): Promise<void> {
    setIsSubmitted(true);
    if (undecidedCount > 0) return scrollRef.current?.scrollTo({ y: 0 });
    const combined = combinePortfolios(combination, choices);
    await saveUnlessConflicting([stored, incoming], combined, () => saveCombination(combined));
  }

  function getErrorMessage(): string | undefined {
    if (error === 'invalid_portfolio') return t('combine.invalid');
    return error && describeSaveError(error, i18n);
  }

  function renderRow(item: CombineItem, index: number): ReactNode {
    return (
      <CombineRow
        key={index}
        item={item}
        choice={choices.get(item)}
        context={context}
        onChange={(choice) => setChoices(new Map(choices).set(item, choice))}
      />
    );
  }

  if (pinPrompt) return pinPrompt;
  const footer = (
    <>
      <ErrorMessage message={getErrorMessage()} />
      <Button
        label={t('importAction.combine')}
        icon="call-merge"
        variant="primary"
        isBusy={isSaving}
        onPress={submitChoices}
      />
    </>
  );
  return (
    <Page header={<CancelButton onPress={onCancel} />} footer={footer} scrollRef={scrollRef}>
      {isSubmitted && undecidedCount > 0 && (
        <ErrorMessage message={t('combine.undecided', { total: undecidedCount })} />
      )}
      <PageTitle>{t('combine.title')}</PageTitle>
      <Paragraph>{t('combine.intro')}</Paragraph>
      {PRESENCES.map((presence) => (
        <PagedList
          key={presence}
          heading={t(`combine.${presence}`)}
          items={items.filter((item) => item.presence === presence)}
          renderItem={renderRow}
        />
      ))}
      {conflictSheet}
    </Page>
  );
}
