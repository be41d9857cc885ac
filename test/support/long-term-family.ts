import { addCalendarDays, addCalendarMonths, countDaysBetween } from '@/domain/util/iso-date';
import { addMonths, getMonth } from '@/domain/util/iso-month';

import {
  buildFundSwitch,
  buildGrandchild,
  buildPlan,
  buildPortfolio,
  buildStatement,
  buildWithdrawal,
} from './builders';

/** Each grandchild starts in one of the first three, and switches to one of the last three. */
const SECURITIES = [
  ['XMWO.DE', 'LU0274208692', 'Xtrackers MSCI World Swap UCITS ETF 1C'],
  ['IQQH.DE', 'IE00B1XNHC34', 'iShares Global Clean Energy Transition UCITS ETF'],
  ['VTI', 'US9229087690', 'Vanguard Total Stock Market Index Fund ETF Shares'],
  ['VWCE.DE', 'IE00BK5BQT80', 'Vanguard FTSE All-World UCITS ETF USD Accumulation'],
  ['EUNL.DE', 'IE00B4L5Y983', 'iShares Core MSCI World UCITS ETF USD (Acc)'],
  ['VWRD.L', 'IE00B3RBWM25', 'Vanguard FTSE All-World UCITS ETF USD Distributing'],
].map(([symbol, isin, name]) => ({ symbol, isin, name }));

const SWITCH_AGE = 9;
const STATEMENT_AGES = [3, 7, 11, 14, 17];
const WITHDRAWAL_AGES = [12, 16];
const WITHDRAWAL_NOTES = [
  ['Bicycle', 'Driving lessons'],
  ['School trip to England', 'Laptop'],
  ['Cello', 'Exchange year'],
];

/** A rising curve with seven significant digits, like the provider's closes. */
export function computeClose(symbol, date) {
  const dayCount = countDaysBetween('2000-01-01', date);
  const offset = symbol.charCodeAt(0) + symbol.charCodeAt(2) - 140;
  return Number((offset + dayCount / 70 + 6 * Math.sin(dayCount / 56 + offset)).toPrecision(7));
}

function buildLongTermGrandchild(name, index, today) {
  const birthDate = addCalendarDays(addCalendarMonths(today, -12 * 18), -(9 + 47 * index));
  /** Spreads the dates over the year, because equal months and days would compress better. */
  const getDateAtAge = (age) =>
    addCalendarDays(addCalendarMonths(birthDate, 12 * age), (age * 83 + index * 29) % 300);
  const source = SECURITIES[index];
  const target = SECURITIES[index + 3];
  const switchDate = getDateAtAge(SWITCH_AGE);
  const firstSecurity = { symbol: source.symbol, isin: source.isin };
  const securityChange = {
    effectiveMonth: addMonths(getMonth(switchDate), 1),
    symbol: target.symbol,
    isin: target.isin,
  };
  const raises = Array.from({ length: 18 }, (_, age) => ({
    effectiveMonth: addMonths(getMonth(getDateAtAge(age)), 2),
    amountCents: 2800 + 337 * age + 1013 * index,
  }));

  const plans = [
    buildPlan({
      ...firstSecurity,
      id: `plan-${index}`,
      amountCents: 2500,
      dayOfMonth: 1,
      startDate: birthDate,
      reinvestsDistributions: true,
      changes: [...raises, securityChange].sort((left, right) =>
        left.effectiveMonth.localeCompare(right.effectiveMonth),
      ),
    }),
    buildPlan({
      ...firstSecurity,
      id: `gift-${index}`,
      intervalMonths: 12,
      startDate: birthDate,
      note: 'Birthday',
      changes: [securityChange],
    }),
  ];
  const transactions = [
    buildFundSwitch({
      id: `switch-${index}`,
      date: switchDate,
      symbol: source.symbol,
      targetSymbol: target.symbol,
      amountCents: 712_345 + 131_719 * index,
    }),
    ...WITHDRAWAL_AGES.map((age, withdrawalIndex) =>
      buildWithdrawal({
        id: `withdrawal-${index}-${age}`,
        date: getDateAtAge(age),
        symbol: target.symbol,
        amountCents: 4_990 * age + 17_500 * index,
        note: WITHDRAWAL_NOTES[index][withdrawalIndex],
      }),
    ),
    ...STATEMENT_AGES.map((age) => {
      const date = getDateAtAge(age);
      const { symbol } = age < SWITCH_AGE ? source : target;
      return buildStatement({
        id: `statement-${index}-${age}`,
        date,
        symbol,
        units: Number((age * (8.713_791 + 1.318_273 * index)).toFixed(4)),
        close: computeClose(symbol, date),
      });
    }),
  ];
  return buildGrandchild(name, plans, { birthDate, transactions });
}

/**
 * Three grandchildren who are 18 on `today`. Each has a monthly plan with 18 raises, a yearly gift,
 * a fund switch that moves both plans, two withdrawals and five statements.
 */
export function buildLongTermFamily(today, names = ['Charlotte', 'Maximilian', 'Johanna']) {
  return buildPortfolio({
    grandchildren: names.map((name, index) => buildLongTermGrandchild(name, index, today)),
    securityNames: Object.fromEntries(SECURITIES.map(({ symbol, name }) => [symbol, name])),
  });
}
