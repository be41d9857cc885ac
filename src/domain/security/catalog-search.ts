import { CATALOG, type CatalogEntry } from './catalog';
import { getTicker } from './identifiers';
import { shortenSecurityName } from './security-name';
import type { SecurityQuery } from './security-query';
import { listUnique } from '../util/collections';
import { memoize } from '../util/memoize';

/** Words that brokers add to a name, as in "… U.ETF Reg. Shs USD Acc. oN". */
const STOP_WORDS = ['UCITS', 'U', 'ETF', 'FUND', 'FONDS', 'REG', 'SHS', 'ON'];

const POLICY_KEYWORDS = {
  accumulating: 'accumulating accumulation reinvests thesaurierend',
  distributing: 'distributing distribution ausschüttend',
};

/** A name that contains one spelling of a group is found by all of them. */
const SYNONYM_GROUPS = [
  ['EM', 'Emerging Markets'],
  ['ACWI', 'All Country World', 'AC World'],
];

type SearchTerms = {
  identifiers: string[];
  keywords: string[];
  shortNameWords: string[];
  /** The name without separators, so that "allworld" and "life strategy" match. */
  joinedName: string;
};

/** Returns upper-case words without accents. "S&P" is the one word SP. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F&]/g, '')
    .toUpperCase()
    .split(/[^\p{L}\d]+/u)
    .filter(Boolean);
}

/** By ISIN: the tickers of dollar listings by which some funds are best known. */
const DOLLAR_TICKERS: Record<string, string[]> = {
  IE00B4L5Y983: ['IWDA'],
  IE00B5BMR087: ['CSPX'],
  IE00BKM4GZ66: ['EIMI'],
  IE00B6R52259: ['ISAC'],
  IE00BK5BQT80: ['VWRA'],
  IE00B3RBWM25: ['VWRD'],
};

const getSearchTerms = memoize(
  ({ isin, wkn, name, policy, listings }: CatalogEntry): SearchTerms => {
    const identifiers = [
      isin,
      wkn,
      ...(DOLLAR_TICKERS[isin] ?? []),
      ...listings.flatMap(({ symbol }) => [symbol, getTicker(symbol)]),
    ];
    const synonyms = SYNONYM_GROUPS.filter((group) =>
      group.some((spelling) => name.includes(` ${spelling} `)),
    ).flat();
    return {
      identifiers,
      keywords: splitWords([name, POLICY_KEYWORDS[policy], ...synonyms].join(' ')),
      shortNameWords: splitWords(shortenSecurityName(name)),
      joinedName: splitWords(name).join(''),
    };
  },
);

function toIdentifier({ text }: SecurityQuery): string {
  return text.toUpperCase().replace(/ /g, '');
}

/** Returns the entry whose complete ISIN, WKN, ticker or symbol is `query`. */
export function findEntryByIdentifier(query: SecurityQuery): CatalogEntry | undefined {
  const identifier = toIdentifier(query);
  return CATALOG.find((entry) => getSearchTerms(entry).identifiers.includes(identifier));
}

function filterCatalog(isMatch: (terms: SearchTerms) => boolean): CatalogEntry[] {
  return CATALOG.filter((entry) => isMatch(getSearchTerms(entry)));
}

/**
 * 2 when `words` include the whole short name, 1 when they include its last word, else 0.
 * So "msci world" ranks "… MSCI World" above "… MSCI World Momentum".
 */
function computeRelevance(entry: CatalogEntry, words: string[]): number {
  const { shortNameWords } = getSearchTerms(entry);
  if (shortNameWords.every((word) => words.includes(word))) return 2;
  const lastWord = shortNameWords.at(-1)!;
  // A query word can join two words of the name, as in "sp500".
  return words.some((word) => word.endsWith(lastWord)) ? 1 : 0;
}

function searchByWords(words: string[]): CatalogEntry[] {
  const prefixMatches = filterCatalog(({ keywords, identifiers }) =>
    words.every(
      (word) => identifiers.includes(word) || keywords.some((keyword) => keyword.startsWith(word)),
    ),
  );
  const matches =
    prefixMatches.length > 0
      ? prefixMatches
      : filterCatalog(({ joinedName, keywords }) =>
          words.every((word) => joinedName.includes(word) || keywords.includes(word)),
        );
  return matches
    .map((entry, index) => ({ entry, index, relevance: computeRelevance(entry, words) }))
    .sort((left, right) => right.relevance - left.relevance || left.index - right.index)
    .map(({ entry }) => entry);
}

/** Lists the entry with that identifier, then name matches, then identifiers that start with `query`. */
export function searchCatalog(query: SecurityQuery): CatalogEntry[] {
  const allWords = splitWords(query.text);
  if (allWords.length === 0) return [];
  const words = allWords.filter((word) => !STOP_WORDS.includes(word));
  const prefix = toIdentifier(query);
  return listUnique([
    ...filterCatalog(({ identifiers }) => identifiers.includes(prefix)),
    ...searchByWords(words.length > 0 ? words : allWords),
    ...filterCatalog(({ identifiers }) =>
      identifiers.some((identifier) => identifier.startsWith(prefix)),
    ),
  ]);
}

/** Fills the cache of search terms, so that the first keystroke does not have to. */
export function buildSearchIndex(): void {
  for (const entry of CATALOG) getSearchTerms(entry);
}
