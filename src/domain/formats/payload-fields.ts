import { hasSameContent, isPlainObject } from '../util/content';

type Fields = Record<string, unknown>;

/**
 * Both tables only shorten the payload: a field that they lack travels under its full name.
 * Their entries are part of the format and must not change. No code looks like a symbol or an editor id.
 */
const FIELD_CODES = new Map(
  Object.entries({
    shareId: 'i',
    sharedAt: 'at',
    versionVector: 'r',
    name: 'n',
    currency: 'c',
    securityNames: 'f',
    grandchildren: 'g',
    birthDate: 'b',
    plans: 'p',
    transactions: 't',
    kind: 'k',
    symbol: 's',
    isin: 'is',
    amountCents: 'a',
    basisPoints: 'bp',
    dayOfMonth: 'd',
    intervalMonths: 'iv',
    startDate: 'o',
    endDate: 'e',
    reinvestsDistributions: 'rd',
    changes: 'ch',
    effectiveMonth: 'm',
    pauses: 'pa',
    firstMonth: 'fm',
    lastMonth: 'lm',
    note: 'no',
    date: 'da',
    units: 'u',
    close: 'cl',
    closesPosition: 'cp',
    targetSymbol: 'ts',
    additionalPaidInCents: 'ap',
    totalPaidInCents: 'tp',
  }),
);

/** The values that are left out of the entries of each list. */
const ENTRY_DEFAULTS = new Map<string, Fields>(
  Object.entries({
    grandchildren: { birthDate: null, plans: [], transactions: [] },
    plans: {
      kind: 'monthly',
      isin: null,
      fee: null,
      intervalMonths: 1,
      endDate: null,
      note: null,
      reinvestsDistributions: false,
      changes: [],
      pauses: [],
    },
    transactions: {
      kind: 'statement',
      closesPosition: false,
      note: null,
      additionalPaidInCents: 0,
    },
  }),
);

const FIELD_NAMES = new Map([...FIELD_CODES].map(([name, code]) => [code, name]));

function packValue(value: unknown, name: string): unknown {
  if (Array.isArray(value)) return value.map((entry) => packValue(entry, name));
  return isPlainObject(value) ? packFields(value, ENTRY_DEFAULTS.get(name)) : value;
}

/** Leaves out every `id`: random ids do not compress and would triple the size. */
export function packFields(fields: Fields, defaults: Fields = {}): Fields {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(
        ([name, value]) =>
          name !== 'id' && !(name in defaults && hasSameContent(value, defaults[name])),
      )
      .map(([name, value]) => [FIELD_CODES.get(name) ?? name, packValue(value, name)]),
  );
}

function unpackValue(value: unknown, name: string, path: string): unknown {
  if (isPlainObject(value)) return unpackFields(value, path);
  if (!Array.isArray(value)) return value;
  return value.map((entry: unknown, index) => {
    const id = `${path}.${name}.${index}`;
    return isPlainObject(entry)
      ? { ...ENTRY_DEFAULTS.get(name), ...unpackFields(entry, id), id }
      : entry;
  });
}

/** The inverse of packFields. Each list entry gets its path as `id`. */
export function unpackFields(fields: Fields, path = ''): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([code, value]) => {
      const name = FIELD_NAMES.get(code) ?? code;
      return [name, unpackValue(value, name, path)];
    }),
  );
}
