import lookAlikePairs from '../../content/lookAlikes.json';
import { getLookAlikes } from '../../src/content/lookAlikes';
import { getSign, SIGNS } from '../../src/content/signs';

test('bundles at least 90 pairs', () => {
  expect(lookAlikePairs.length).toBeGreaterThanOrEqual(90);
});

test('a pair has two different signs', () => {
  expect(lookAlikePairs.filter(({ signIds }) => signIds.length !== 2 || signIds[0] === signIds[1])).toEqual(
    [],
  );
});

test('no pair is listed twice', () => {
  const pairKeys = lookAlikePairs.map(({ signIds }) => [...signIds].sort().join());

  expect(new Set(pairKeys).size).toBe(pairKeys.length);
});

test('differenceVi is one sentence of at most 120 characters', () => {
  expect(lookAlikePairs.filter(({ differenceVi }) => !/^[^.]{1,119}\.$/.test(differenceVi))).toEqual([]);
});

test('differenceVi is in Unicode NFC', () => {
  expect(lookAlikePairs.filter(({ differenceVi }) => differenceVi !== differenceVi.normalize('NFC'))).toEqual(
    [],
  );
});

test('confusableSignIds equals the paired signs, in both directions', () => {
  const listedLinks = SIGNS.flatMap(({ id, confusableSignIds }) =>
    confusableSignIds.map((otherId) => `${id} ${otherId}`),
  );
  const pairedLinks = lookAlikePairs.flatMap(({ signIds: [firstId, secondId] }) => [
    `${firstId} ${secondId}`,
    `${secondId} ${firstId}`,
  ]);

  expect(listedLinks.sort()).toEqual(pairedLinks.sort());
});

test.each([
  ['p130', 'p131a'],
  ['p101', 'p102'],
  ['p127', 'r306'],
  ['w210', 'w211'],
])('%s and %s show each other with the same difference', (firstId, secondId) => {
  const lookAlike = getLookAlikes(firstId).find(({ sign }) => sign.id === secondId);

  expect(getLookAlikes(secondId)).toContainEqual({
    sign: getSign(firstId),
    differenceVi: lookAlike?.differenceVi,
  });
});

test('a sign in no pair has no look-alikes', () => {
  expect(getLookAlikes('ie462')).toEqual([]);
});
