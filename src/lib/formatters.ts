import { countDaysBetween } from '@/domain/util/iso-date';
import type { IsoDate } from '@/domain/util/iso-date';
import { memoize } from '@/domain/util/memoize';

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  shortMonth: { month: 'short' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type Formatters = {
  decimalSeparator: string;
  formatCount: (count: number) => string;
  /** €1,234.50 */
  formatMoney: (cents: number, currency: string) => string;
  /** €50, but €25.50 */
  formatShortMoney: (cents: number, currency: string) => string;
  /** +€12.30 or −€12.30 */
  formatSignedMoney: (cents: number, currency: string) => string;
  /** +26.9% */
  formatSignedPercent: (ratio: number) => string;
  /** 26.9% */
  formatPercent: (ratio: number) => string;
  /** 10, or 0.25 */
  formatDecimal: (value: number) => string;
  /** 76% */
  formatRatio: (ratio: number) => string;
  formatUnits: (units: number) => string;
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  /** 1.5% */
  formatBasisPoints: (basisPoints: number) => string;
  /** March 2025 */
  formatMonth: (monthOrDate: string) => string;
  /** Leaves out the year when it is that of `today`. */
  formatNearDate: (date: IsoDate, today: IsoDate) => string;
  getCurrencySymbol: (currency: string) => string;
};

/** A date further ahead gets its year, or next December would read as the last one. */
const MAX_NEAR_DAYS = 183;

/** Hermes on iOS has no signDisplay option. */
function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

export function createFormatters(locale: string, dateLocale: string): Formatters {
  // Constructing an Intl formatter is slow on Hermes, so each set of options is built once.
  const buildNumberFormat = memoize(
    (json: string) => new Intl.NumberFormat(locale, JSON.parse(json)),
  );
  const getNumberFormat = (options: Intl.NumberFormatOptions): Intl.NumberFormat =>
    buildNumberFormat(JSON.stringify(options));
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(dateLocale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );

  function formatNumber(
    value: number,
    digitCount: number,
    options?: Intl.NumberFormatOptions,
  ): string {
    return getNumberFormat({
      ...options,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }).format(value);
  }

  function formatPercent(ratio: number): string {
    return formatNumber(ratio, 1, { style: 'percent' });
  }

  /** A part never rounds to 0% or 100%. */
  function formatRatio(ratio: number): string {
    const isExtreme = ratio < 0.01 || (ratio > 0.99 && ratio < 1);
    return isExtreme
      ? formatPercent(Math.min(Math.max(ratio, 0.001), 0.999))
      : formatNumber(ratio, 0, { style: 'percent' });
  }

  function formatCurrency(cents: number, currency: string, digitCount = 2): string {
    return formatNumber(cents / 100, digitCount, { style: 'currency', currency });
  }

  function formatDate(date: IsoDate, style: DateStyle = 'long'): string {
    // A no-break space keeps a leading day on the line of its month.
    return getDateFormat(style)
      .format(new Date(date))
      .replace(/^(\d+\.?) /, '$1\u00A0');
  }

  return {
    decimalSeparator: formatNumber(1.5, 1).charAt(1),
    formatCount: (count) => formatNumber(count, 0),
    formatMoney: (cents, currency) => formatCurrency(cents, currency),
    formatShortMoney: (cents, currency) =>
      formatCurrency(cents, currency, cents % 100 === 0 ? 0 : 2),
    formatSignedMoney: (cents, currency) =>
      getSign(cents) + formatCurrency(Math.abs(cents), currency),
    formatSignedPercent: (ratio) => getSign(ratio) + formatPercent(Math.abs(ratio)),
    formatPercent,
    formatDecimal: (value) => getNumberFormat({ maximumFractionDigits: 4 }).format(value),
    formatRatio,
    formatUnits: (units) => formatNumber(units, 4),
    formatDate,
    formatBasisPoints: (basisPoints) =>
      getNumberFormat({ style: 'percent', maximumFractionDigits: 2 }).format(basisPoints / 10_000),
    formatMonth: (monthOrDate) => formatDate(`${monthOrDate.slice(0, 7)}-01`, 'monthYear'),
    formatNearDate: (date, today) =>
      formatDate(
        date,
        date.slice(0, 4) === today.slice(0, 4) && countDaysBetween(today, date) < MAX_NEAR_DAYS
          ? 'dayMonth'
          : 'long',
      ),
    getCurrencySymbol: (currency) => formatCurrency(0, currency, 0).replace(/[\d\s]/g, ''),
  };
}
