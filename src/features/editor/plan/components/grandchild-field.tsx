import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Grandchild } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';

type GrandchildFieldProps = {
  grandchildren: Grandchild[];
  /** Never empty. */
  selectedIds: string[];
  allowsSeveral: boolean;
  onChange: (ids: string[]) => void;
};

export function GrandchildField({
  grandchildren,
  selectedIds,
  allowsSeveral,
  onChange,
}: GrandchildFieldProps): ReactNode {
  const label = useI18n().t('planEditor.grandchild');
  const options = grandchildren.map(({ id, name }) => ({ value: id, label: name }));

  function toggleGrandchild(id: string): void {
    if (!selectedIds.includes(id)) onChange([...selectedIds, id]);
    else if (selectedIds.length > 1) onChange(selectedIds.filter((entry) => entry !== id));
  }

  return (
    <Field label={label}>
      {allowsSeveral ? (
        <ChipGroup
          label={label}
          options={options}
          values={selectedIds}
          onToggle={toggleGrandchild}
        />
      ) : (
        <SegmentedControl
          label={label}
          options={options}
          value={selectedIds[0]!}
          onChange={(id) => onChange([id])}
        />
      )}
    </Field>
  );
}
