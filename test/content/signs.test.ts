import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { getFineRule } from '../../src/content/fineRules';
import { getOneLineMeaning, getSign, getSignsInGroup, SIGNS } from '../../src/content/signs';
import type { Sign } from '../../src/content/types';

const ASSETS_DIRECTORY = join(__dirname, '../../assets');

function findSignIds(predicate: (sign: Sign, index: number) => boolean): string[] {
  return SIGNS.filter(predicate).map(({ id }) => id);
}

test('bundles 379 signs', () => {
  expect(SIGNS).toHaveLength(379);
});

test.each([
  ['prohibitory', 62],
  ['mandatory', 71],
  ['warning', 83],
  ['guidance', 131],
  ['auxiliary', 32],
] as const)('the %s group has %i signs', (group, expectedCount) => {
  expect(getSignsInGroup(group)).toHaveLength(expectedCount);
});

test.each(['id', 'code', 'nameVi', 'shortNameVi', 'meaningVi', 'responseVi'] as const)(
  '%s is unique',
  (field) => {
    const values = SIGNS.map((sign) => sign[field]);

    expect(findSignIds((sign, index) => values.indexOf(sign[field]) !== index)).toEqual([]);
  },
);

test('an id is the lower-case code without punctuation', () => {
  expect(findSignIds(({ id, code }) => id !== code.toLowerCase().replace(/\W/g, ''))).toEqual([]);
});

test('shortNameVi has 1 to 40 characters', () => {
  expect(findSignIds(({ shortNameVi }) => !/^.{1,40}$/.test(shortNameVi))).toEqual([]);
});

test.each(['meaningVi', 'responseVi'] as const)('%s has one to three complete sentences', (field) => {
  expect(findSignIds((sign) => !/^([^.]+\.){1,3}$/.test(sign[field]))).toEqual([]);
});

test.each(['nameVi', 'shortNameVi', 'meaningVi'] as const)('%s contains no sign code', (field) => {
  expect(findSignIds((sign) => /[A-Z][.,]\d/.test(sign[field]))).toEqual([]);
});

test('all sign text is in Unicode NFC', () => {
  expect(findSignIds((sign) => JSON.stringify(sign) !== JSON.stringify(sign).normalize('NFC'))).toEqual([]);
});

test('every imageAsset is an existing file', () => {
  expect(findSignIds(({ imageAsset }) => !existsSync(join(ASSETS_DIRECTORY, imageAsset)))).toEqual([]);
});

test('every fine id resolves to a rule', () => {
  expect(() => SIGNS.flatMap(({ fineIds }) => fineIds).map(getFineRule)).not.toThrow();
});

test('a sign that does not bind a private car has no fine', () => {
  expect(findSignIds(({ bindsPrivateCar, fineIds }) => !bindsPrivateCar && fineIds.length > 0)).toEqual([]);
});

test.each([
  ['p123a', ['prohibitedLeftTurn']],
  ['p124a', ['uTurnProhibitedBySign']],
  ['p130', ['stoppingAtNoStoppingSign', 'parkingAtNoParkingSign']],
  ['p131a', ['parkingAtNoParkingSign']],
])('%s refers only to the conduct that it prohibits', (signId, expectedFineIds) => {
  expect(getSign(signId).fineIds).toEqual(expectedFineIds);
});

test.each(['r403a', 'r403d', 'r412b', 'r412f'])('%s admits cars and refers to no fine', (signId) => {
  expect(getSign(signId).fineIds).toEqual([]);
});

test('getSign rejects an unknown id', () => {
  expect(() => getSign('p999')).toThrow('received p999');
});

describe('getOneLineMeaning', () => {
  test('returns the first of several sentences', () => {
    const sign = { ...getSign('w212'), meaningVi: 'Cầu rộng 4,5 m. Hãy đi chậm.' };

    expect(getOneLineMeaning(sign)).toBe('Cầu rộng 4,5 m.');
  });

  test('returns a single sentence unchanged', () => {
    const sign = { ...getSign('w212'), meaningVi: 'Cầu hẹp.' };

    expect(getOneLineMeaning(sign)).toBe('Cầu hẹp.');
  });

  test('is unique across all signs', () => {
    expect(new Set(SIGNS.map(getOneLineMeaning)).size).toBe(SIGNS.length);
  });

  test('has at most 110 characters', () => {
    expect(findSignIds((sign) => getOneLineMeaning(sign).length > 110)).toEqual([]);
  });
});
