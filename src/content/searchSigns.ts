import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';

import { rewriteQuery } from './rewriteQuery';
import type { Sign, SignGroup } from './types';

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
/** "biển", "biển báo", "biển báo hiệu", "biển nào" and "biển số" before a code, normalized. */
const GENERIC_PREFIX = /^bien( bao( hieu(?! l))?)?( nao| so(?= \D{0,4}\d))?( |$)/;
const ACCENT_OR_ZERO_WIDTH = /[\u0300-\u036f\u200b-\u200f]/g;
/** Pasted text often has the eth, whose capital looks the same as Đ. */
const STROKED_D = /[đð]/g;
const NORMALIZED_GROUP_NAMES: Record<SignGroup, string> = {
  prohibitory: 'cam',
  mandatory: 'hieu lenh',
  warning: 'ngui hiem canh bao',
  guidance: 'chi dan',
  auxiliary: 'phu',
};

interface IndexEntry {
  sign: Sign;
  /** The id without its group letters: `102` for P.102. */
  codeNumber: string;
  /** Normalized, with a space at each end to mark word boundaries. */
  names: string[];
  /** The names, the code and the group name, one a line. */
  text: string;
  /** `text` without spaces. */
  compactText: string;
}

interface ParsedQuery {
  /** Null for a query without a digit, so that "p" or "s" searches names. */
  code: string | null;
  completePhrase: RegExp;
  partialPhrase: RegExp;
  words: RegExp[];
}

/** Drops case and accents, merges the i/y spellings ("cự li", "cự ly") and makes each symbol a word. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_ZERO_WIDTH, '')
    .replace(STROKED_D, 'd')
    .replaceAll('y', 'i')
    .replace(/[^a-z0-9 \n]/g, (symbol) => ('.,-–'.includes(symbol) ? ' ' : ` ${symbol} `));
}

const getIndexEntry = memoize((sign: Sign): IndexEntry => {
  const nameLines = normalizeText(` ${[sign.nameVi, sign.shortNameVi, ...sign.aliasesVi].join(' \n ')} `);
  const text = `${nameLines}\n ${sign.id.replace(/\d/, ' $&')} \n ${NORMALIZED_GROUP_NAMES[sign.group]} `;
  return {
    sign,
    codeNumber: sign.id.replace(/^\D+/, ''),
    names: nameLines.split('\n'),
    text,
    compactText: text.replaceAll(' ', ''),
  };
});

/** Matches `text` from the start of a word, however either side is spaced: `oto` matches `o to`. */
function createPattern(text: string, { isPartial }: { isPartial: boolean }): RegExp {
  return new RegExp(` ${[...text].map(escapeRegExp).join(' *')}${isPartial ? '' : ' '}`);
}

function parseQuery(normalizedQuery: string): ParsedQuery {
  const words = normalizedQuery.split(' ');
  const joinedWords = words.join('');
  return {
    code: /\d/.test(joinedWords) ? joinedWords : null,
    completePhrase: createPattern(joinedWords, { isPartial: false }),
    partialPhrase: createPattern(joinedWords, { isPartial: true }),
    words: words.map((word, index) => createPattern(word, { isPartial: index === words.length - 1 })),
  };
}

function matchesAll(text: string, patterns: RegExp[]): boolean {
  return patterns.every((pattern) => pattern.test(text));
}

/** Returns the sort key of the shortest name that matches every pattern, or Infinity. */
function matchNames(names: string[], patterns: RegExp[], rank: number): number {
  const lengths = names.filter((name) => matchesAll(name, patterns)).map((name) => name.length);
  return rank * RANK_WEIGHT + Math.min(...lengths);
}

/** Returns a sort key, or Infinity where the words do not match. */
function matchText({ names, text }: IndexEntry, query: ParsedQuery): number {
  if (query.partialPhrase.test(text)) {
    const phraseKey = query.completePhrase.test(text)
      ? matchNames(names, [query.completePhrase], RANK.completePhrase)
      : matchNames(names, [query.partialPhrase], RANK.partialPhrase);
    return Math.min(phraseKey, RANK.wordsAcrossNames * RANK_WEIGHT);
  }
  if (!matchesAll(text, query.words)) return Infinity;
  return Math.min(matchNames(names, query.words, RANK.wordsInOneName), RANK.wordsAcrossNames * RANK_WEIGHT);
}

/** Returns a sort key, or Infinity where the code does not match. */
function matchCode({ sign, codeNumber }: IndexEntry, { code }: ParsedQuery): number {
  if (code === null) return Infinity;
  if (sign.id === code) return RANK.exactCode * RANK_WEIGHT;
  if (codeNumber === code) return RANK.exactCodeNumber * RANK_WEIGHT;
  return sign.id.startsWith(code) || codeNumber.startsWith(code) ? RANK.partialCode * RANK_WEIGHT : Infinity;
}

/** Returns the signs with a finite sort key, lowest first. */
function rankSigns(entries: IndexEntry[], getSortKey: (entry: IndexEntry) => number): Sign[] {
  return entries
    .map((entry) => ({ sign: entry.sign, sortKey: getSortKey(entry) }))
    .filter(({ sortKey }) => sortKey < Infinity)
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ sign }) => sign);
}

/** Returns the signs that match every word of `normalizedQuery`. */
function findMatches(entries: IndexEntry[], normalizedQuery: string): Sign[] {
  // Substring checks discard most entries at a fraction of the cost of the patterns.
  const candidates = normalizedQuery
    .split(' ')
    .reduce((remaining, word) => remaining.filter(({ compactText }) => compactText.includes(word)), entries);
  const query = parseQuery(normalizedQuery);
  return rankSigns(candidates, (entry) => Math.min(matchCode(entry, query), matchText(entry, query)));
}

/** Returns the signs with a name inside `normalizedQuery`, longest name first. One syllable is too ambiguous. */
function findContainedNames(entries: IndexEntry[], normalizedQuery: string): Sign[] {
  const paddedQuery = ` ${normalizedQuery} `;
  const isContained = (name: string) => paddedQuery.includes(name) && name.trim().includes(' ');
  return rankSigns(
    entries.filter(({ names }) => names.some(isContained)),
    ({ names }) => -Math.max(...names.filter(isContained).map((name) => name.length)),
  );
}

/** Returns the signs whose code, name or everyday name matches `query`, best match first. */
export function searchSigns(signs: readonly Sign[], query: string): Sign[] {
  // Indexing precedes the empty-query return, so the first keystroke does not pay for it.
  const entries = signs.map((sign) => getIndexEntry(sign));
  const normalizedQuery = normalizeText(query).replace(/\s+/g, ' ').trim().replace(GENERIC_PREFIX, '');
  if (normalizedQuery === '') return [...signs];

  const literalMatches = findMatches(entries, normalizedQuery);
  if (literalMatches.length > 0) return literalMatches;

  // The rewrite comes second because it drops words that some names contain, such as "băng" and "lối".
  const rewrittenQuery = rewriteQuery(normalizedQuery);
  if (rewrittenQuery === '') return [];

  const rewrittenMatches = findMatches(entries, rewrittenQuery);
  return rewrittenMatches.length > 0 ? rewrittenMatches : findContainedNames(entries, rewrittenQuery);
}
