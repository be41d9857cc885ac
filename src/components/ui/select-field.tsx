import { useState, type ReactNode } from 'react';

import { ChoiceList, type ChoiceListProps } from './choice-list';
import { Paragraph } from './paragraph';
import { PickerField } from './picker-field';
import { SegmentedControl } from './segmented-control';
import { Sheet } from './sheet';

type SelectFieldProps<Value> = ChoiceListProps<Value> & {
  value: Value;
  /** Shows short options as a grid instead of a list. */
  columnCount?: number;
  /** Shown above the options. */
  hint?: string;
};

export function SelectField<Value extends string | number>({
  columnCount,
  hint,
  onChange,
  ...choices
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = choices.options.find((option) => option.value === choices.value)?.label ?? '';

  function selectValue(value: Value): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <PickerField label={choices.label} valueText={valueText} onOpen={() => setIsOpen(true)}>
      {isOpen && (
        <Sheet title={choices.label} onClose={() => setIsOpen(false)}>
          {hint !== undefined && <Paragraph variant="label">{hint}</Paragraph>}
          {columnCount ? (
            <SegmentedControl {...choices} columnCount={columnCount} onChange={selectValue} />
          ) : (
            <ChoiceList {...choices} onChange={selectValue} />
          )}
        </Sheet>
      )}
    </PickerField>
  );
}
