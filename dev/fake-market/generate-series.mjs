// Writes series.json, the made-up prices and exchange rates of the fake price source.
// Usage: node dev/fake-market/generate-series.mjs
import { writeFileSync } from 'node:fs';

const FIRST_MONDAY = '2008-01-07';
const LAST_DATE = '2040-12-31';
/** The date on which each series has the level given in the tables below. */
const REFERENCE_DATE = '2027-01-08';
const WEEKDAYS_PER_WEEK = 5;
const WEEKDAYS_PER_YEAR = 261;

/** The turning points of the stock market trend that all funds follow. */
// prettier-ignore
const MARKET_LEVELS = [
  [FIRST_MONDAY, 30], ['2009-03-09', 17], ['2011-02-14', 29], ['2011-09-26', 25],
  ['2015-04-13', 51], ['2016-02-11', 43], ['2018-09-27', 66], ['2018-12-24', 57],
  ['2020-02-19', 82], ['2020-03-23', 56], ['2020-06-08', 73], ['2022-01-04', 105],
  ['2022-12-28', 89], ['2025-02-18', 140], ['2025-04-08', 113], ['2025-10-29', 146],
  ['2026-07-15', 162], ['2026-09-10', 153], [REFERENCE_DATE, 167], ['2029-05-14', 212],
  ['2030-03-11', 165], ['2034-08-14', 295], ['2035-02-12', 240], [LAST_DATE, 420],
];

const UNITS_PER_EURO = {
  USD: 1.16,
  GBP: 0.87,
  CHF: 0.93,
  CAD: 1.61,
  AUD: 1.74,
  NZD: 1.98,
  SEK: 10.9,
  NOK: 11.6,
  DKK: 7.46,
  PLN: 4.25,
  CZK: 24.4,
};

// `beta` scales the market's movements. `annualDrift` is the log return on top of them.
// A listing is [symbol, currency, close on REFERENCE_DATE].
// prettier-ignore
const FUNDS = [
  { firstDate: '2019-07-25', beta: 1, annualDrift: 0, listings: [['VWCE.DE', 'EUR', 167.42], ['VWRA.L', 'USD', 194.2]] },
  { firstDate: '2009-10-20', beta: 1, annualDrift: 0.006, listings: [['EUNL.DE', 'EUR', 127.86], ['IWDA.AS', 'EUR', 127.91]] },
  { firstDate: FIRST_MONDAY, beta: 1.1, annualDrift: 0, listings: [['VTI', 'USD', 378.15]] },
  { firstDate: FIRST_MONDAY, beta: 1.05, annualDrift: 0.004, listings: [['SPY', 'USD', 768.3]] },
  { firstDate: FIRST_MONDAY, beta: 0.8, annualDrift: -0.04, listings: [['ISF.L', 'GBP', 10.234]] },
  { firstDate: FIRST_MONDAY, beta: 0.75, annualDrift: -0.035, listings: [['CSSMI.SW', 'CHF', 141.6]] },
  { firstDate: '2012-05-22', beta: 1, annualDrift: -0.018, listings: [['VWRL.AS', 'EUR', 160.75]] },
  // The drift of three months exceeds twice MAX_FUND_DEVIATION, so every such span is a loss.
  { firstDate: FIRST_MONDAY, beta: 0, annualDrift: -0.11, listings: [['IQQH.DE', 'EUR', 7.482]] },
];
const MAX_FUND_DEVIATION = 0.012;

const dates = listWeekdays();
let randomState = 20_080_107;

function listWeekdays() {
  const weekdays = [];
  const day = new Date(FIRST_MONDAY);
  while (day <= new Date(LAST_DATE)) {
    if (![0, 6].includes(day.getUTCDay())) weekdays.push(day.toISOString().slice(0, 10));
    day.setUTCDate(day.getUTCDate() + 1);
  }
  return weekdays;
}

function findDateIndex(date) {
  const index = dates.indexOf(date);
  if (index === -1) throw new RangeError(`date must be a weekday in the series, received ${date}`);
  return index;
}

/** Returns a value in -1..1 from a Park-Miller generator. */
function generateRandomNumber() {
  randomState = (randomState * 48_271) % 2_147_483_647;
  return (randomState / 2_147_483_647) * 2 - 1;
}

/** Returns a mean-reverting random walk within ±maxDeviation, one value per weekday. */
function generateNoise(maxStep, maxDeviation) {
  let deviation = 0;
  return dates.map(() => {
    deviation = deviation * (1 - (maxStep / maxDeviation) ** 2) + maxStep * generateRandomNumber();
    return maxDeviation * Math.tanh(deviation / maxDeviation);
  });
}

function generateMarketLogLevels() {
  const anchors = MARKET_LEVELS.map(([date, level]) => ({
    index: findDateIndex(date),
    logLevel: Math.log(level),
  }));
  return generateNoise(0.013, 0.07).map((noise, index) => {
    const start = anchors.findLast((anchor) => anchor.index < index) ?? anchors[0];
    const end = anchors[anchors.indexOf(start) + 1];
    const progress = (index - start.index) / (end.index - start.index);
    return start.logLevel + (end.logLevel - start.logLevel) * progress + noise;
  });
}

function scaleToReference(values, referenceValue) {
  const factor = referenceValue / values[findDateIndex(REFERENCE_DATE)];
  return values.map((value) => Number((value * factor).toPrecision(5)));
}

/** One rate per week keeps the file small. */
function generateWeeklyRates(currency, referenceRate) {
  // The Danish krone is pegged to the euro.
  const noise = currency === 'DKK' ? generateNoise(0.0002, 0.003) : generateNoise(0.006, 0.16);
  const dailyRates = scaleToReference(noise.map(Math.exp), referenceRate);
  return dailyRates.filter((_, index) => index % WEEKDAYS_PER_WEEK === 0);
}

const weeklyUnitsPerEuro = {};
for (const [currency, referenceRate] of Object.entries(UNITS_PER_EURO)) {
  weeklyUnitsPerEuro[currency] = generateWeeklyRates(currency, referenceRate);
}

const marketLogLevels = generateMarketLogLevels();
const prices = {};
for (const { firstDate, beta, annualDrift, listings } of FUNDS) {
  const firstWeekdayIndex = findDateIndex(firstDate);
  const euroLevels = generateNoise(0.005, MAX_FUND_DEVIATION).map((noise, index) =>
    Math.exp(beta * marketLogLevels[index] + (annualDrift * index) / WEEKDAYS_PER_YEAR + noise),
  );
  for (const [symbol, currency, referenceClose] of listings) {
    const levels = euroLevels.map((level, index) =>
      currency === 'EUR'
        ? level
        : level * weeklyUnitsPerEuro[currency][Math.floor(index / WEEKDAYS_PER_WEEK)],
    );
    prices[symbol] = {
      firstWeekdayIndex,
      closes: scaleToReference(levels, referenceClose).slice(firstWeekdayIndex),
    };
  }
}

const series = {
  firstMonday: FIRST_MONDAY,
  weekdayCount: dates.length,
  prices,
  weeklyUnitsPerEuro,
};
writeFileSync(new URL('series.json', import.meta.url), `${JSON.stringify(series)}\n`);
