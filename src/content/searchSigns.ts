import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';
import union from 'lodash/union';

import type { Sign } from './types';

/** A lower rank sorts first. Within a rank, the sign with the shortest matching name does. */
const RANK = {
  exactCode: 0,
  exactCodeNumber: 1,
  completePhrase: 2,
  partialCode: 3,
  partialPhrase: 4,
  wordsInOneName: 5,
  wordsAcrossNames: 6,
};
/** Exceeds the length of any name, so that a rank and a length combine into one sort key. */
const RANK_WEIGHT = 1000;
const GENERIC_PREFIX = /^bien( bao)?( |$)/;

interface IndexEntry {
  /** The id without its group letters: `102` for P.102. */
  codeNumber: string;
  /** Normalized, with a space at each end to mark word boundaries. */
  names: string[];
  /** The code and all names, one a line. */
  text: string;
}

interface ParsedQuery {
  code: string;
  completePhrase: RegExp;
  partialPhrase: RegExp;
  words: RegExp[];
}

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]+/g, '')
    .replaceAll('đ', 'd')
    .replaceAll('y', 'i')
    .replace(/[^a-z0-9 \n]/g, (symbol) => ('.,-–'.includes(symbol) ? ' ' : ` ${symbol} `));
}

const getIndexEntry = memoize((sign: Sign): IndexEntry => {
  const names = normalizeText(` ${[sign.nameVi, sign.shortNameVi, ...sign.aliasesVi].join(' \n ')} `);
  const codeNumber = sign.id.replace(/^\D+/, '');
  return { codeNumber, names: names.split('\n'), text: `${names}\n ${sign.id.replace(/\d/, ' $&')} ` };
});

/** Matches `text` from the start of a word, however either side is spaced: `oto` matches `o to`. */
function createPattern(text: string, { isPartial }: { isPartial: boolean }): RegExp {
  return new RegExp(` ${[...text].map(escapeRegExp).join(' *')}${isPartial ? '' : ' '}`);
}

function parseQuery(normalizedQuery: string): ParsedQuery {
  const words = normalizedQuery.split(' ');
  const joinedWords = words.join('');
  return {
    code: joinedWords,
    completePhrase: createPattern(joinedWords, { isPartial: false }),
    partialPhrase: createPattern(joinedWords, { isPartial: true }),
    words: words.map((word, index) => createPattern(word, { isPartial: index === words.length - 1 })),
  };
}

function getSortKey(rank: number, matchingNames = ['']): number {
  return rank * RANK_WEIGHT + Math.min(...matchingNames.map((name) => name.length));
}

/** Returns the sort key, or null where `sign` does not match. */
function matchSign(sign: Sign, query: ParsedQuery): number | null {
  const { codeNumber, names, text } = getIndexEntry(sign);
  const filterNames = (pattern: RegExp) => names.filter((name) => pattern.test(name));
  const hasAllWords = (name: string) => query.words.every((word) => word.test(name));

  if (sign.id === query.code) return getSortKey(RANK.exactCode);
  if (codeNumber === query.code) return getSortKey(RANK.exactCodeNumber);

  const hasPhrase = query.partialPhrase.test(text);
  const completeNames = hasPhrase ? filterNames(query.completePhrase) : [];
  if (completeNames.length > 0) return getSortKey(RANK.completePhrase, completeNames);
  if (/\d/.test(query.code) && (sign.id.startsWith(query.code) || codeNumber.startsWith(query.code))) {
    return getSortKey(RANK.partialCode);
  }
  const partialNames = hasPhrase ? filterNames(query.partialPhrase) : [];
  if (partialNames.length > 0) return getSortKey(RANK.partialPhrase, partialNames);

  if (!hasAllWords(text)) return null;
  const unorderedNames = names.filter(hasAllWords);
  return unorderedNames.length > 0
    ? getSortKey(RANK.wordsInOneName, unorderedNames)
    : getSortKey(RANK.wordsAcrossNames);
}

function rankSigns(signs: readonly Sign[], normalizedQuery: string): Sign[] {
  const query = parseQuery(normalizedQuery);
  return signs
    .flatMap((sign) => {
      const sortKey = matchSign(sign, query);
      return sortKey === null ? [] : { sign, sortKey };
    })
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ sign }) => sign);
}

/** Returns the signs whose code, name or everyday name matches `query`, best match first. */
export function searchSigns(signs: readonly Sign[], query: string): Sign[] {
  if (query.trim() === '') return [...signs];
  const normalizedQuery = normalizeText(query).replace(/\s+/g, ' ').trim();
  if (normalizedQuery === '') return [];

  const matches = rankSigns(signs, normalizedQuery);
  if (!GENERIC_PREFIX.test(normalizedQuery)) return matches;
  // Without accents, the prefix "biển" also reads "biên" as in "biên giới", so literal matches stay first.
  return union(matches, searchSigns(signs, normalizedQuery.replace(GENERIC_PREFIX, '')));
}
