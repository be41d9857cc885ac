import { useState, type ReactNode } from 'react';

import { getYear } from '@/domain/util/iso-month';
import { fromMonthIndex, type IsoMonth } from '@/domain/util/iso-month';
import { MAX_DATE } from '@/domain/util/limits';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useLayout } from '@/theme/layout';

import { Button } from './button';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';
import { SegmentedControl } from './segmented-control';
import { Sheet } from './sheet';

/** How many years after the shown one the grid offers. */
const LATER_YEAR_COUNT = 5;

type MonthFieldProps = FieldProps & {
  /** With a placeholder, this is only the month at which the sheet opens. */
  value: IsoMonth;
  placeholder?: string;
  /** The sheet offers no earlier year than that of this month. */
  firstMonth: IsoMonth;
  onChange: (month: IsoMonth) => void;
};

function MonthGrid({ label, value, firstMonth, onChange }: MonthFieldProps): ReactNode {
  const { t, formatDate, formatMonth } = useI18n();
  const columnCount = useLayout().isStacked ? 2 : 3;
  const [year, setYear] = useState(getYear(value));
  const [showsYears, setShowsYears] = useState(false);

  function selectYear(newYear: number): void {
    setYear(newYear);
    setShowsYears(false);
  }

  if (showsYears) {
    const firstYear = Math.min(getYear(firstMonth), year);
    const lastYear = Math.min(Math.max(year, getYear(value)) + LATER_YEAR_COUNT, getYear(MAX_DATE));
    const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
    return (
      <SegmentedControl
        label={t('common.year')}
        options={years.map((entry) => ({ value: entry, label: `${entry}` }))}
        columnCount={columnCount}
        value={year}
        onChange={selectYear}
      />
    );
  }
  const months = Array.from({ length: 12 }, (_, index) => fromMonthIndex(year * 12 + index));
  return (
    <>
      <Button
        label={`${year}`}
        spokenLabel={`${t('common.year')}: ${year}`}
        icon="chevron-down"
        variant="tonal"
        onPress={() => setShowsYears(true)}
      />
      <SegmentedControl
        label={label}
        options={months.map((month) => ({
          value: month,
          label: formatDate(`${month}-01`, 'shortMonth'),
          spokenLabel: formatMonth(month),
        }))}
        columnCount={columnCount}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function MonthField(props: MonthFieldProps): ReactNode {
  const { formatMonth } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error, value, placeholder, onChange } = props;

  function selectMonth(month: IsoMonth): void {
    setIsOpen(false);
    onChange(month);
  }

  return (
    <PickerField
      label={label}
      error={error}
      icon="calendar-month-outline"
      valueText={placeholder ?? formatMonth(value)}
      isPlaceholder={placeholder !== undefined}
      onOpen={() => setIsOpen(true)}
    >
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MonthGrid {...props} onChange={selectMonth} />
        </Sheet>
      )}
    </PickerField>
  );
}
