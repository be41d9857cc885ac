import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import { getColorIndex } from '@/domain/portfolio/grandchild-colors';
import { findGrandchildByName, listPlans, type Portfolio } from '@/domain/portfolio/portfolio';
import { upsertGrandchild } from '@/domain/portfolio/portfolio-edits';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';
import { usePortfolios } from '@/store/hooks/store-hooks';

import { usePortfolioEdit } from '../../hooks/use-portfolio-edit';

/** Until its first plan, a portfolio offers the grandchildren of the other ones. */
export function KnownGrandchildren({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t } = useI18n();
  const { crypto } = useServices();
  const { saveEdit, errorMessage } = usePortfolioEdit(portfolio);
  const allGrandchildren = usePortfolios().flatMap(({ grandchildren }) =>
    grandchildren.map((grandchild) => ({
      ...grandchild,
      colorIndex: getColorIndex(grandchildren, grandchild),
    })),
  );
  if (listPlans(portfolio.grandchildren).length > 0) return null;
  const candidates = allGrandchildren.filter(
    (grandchild) =>
      findGrandchildByName(allGrandchildren, grandchild.name) === grandchild &&
      !findGrandchildByName(portfolio.grandchildren, grandchild.name),
  );
  if (candidates.length === 0) return null;

  function addGrandchild(name: string): void {
    const { birthDate, colorIndex } = findGrandchildByName(candidates, name)!;
    void saveEdit((current) =>
      findGrandchildByName(current.grandchildren, name)
        ? current
        : upsertGrandchild(current, { id: crypto.createUuid(), name, birthDate, colorIndex }),
    );
  }

  return (
    <Field label={t('editor.knownGrandchildren')} error={errorMessage}>
      <ChipGroup
        label={t('editor.knownGrandchildren')}
        options={candidates.map(({ name }) => ({ value: name, label: name }))}
        values={[]}
        onToggle={addGrandchild}
      />
    </Field>
  );
}
