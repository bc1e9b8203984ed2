import { FINE_RULES, getFineRule } from '../../src/content/fineRules';
import type { FineRule } from '../../src/content/types';

function findRuleIds(predicate: (rule: FineRule) => boolean): string[] {
  return FINE_RULES.filter(predicate).map(({ id }) => id);
}

test.each(['id', 'titleVi', 'titleEn', 'descriptionVi', 'correctHandlingVi', 'correctHandlingEn'] as const)(
  '%s is unique',
  (field) => {
    expect(new Set(FINE_RULES.map((rule) => rule[field])).size).toBe(FINE_RULES.length);
  },
);

test('id equals violationKey', () => {
  expect(findRuleIds(({ id, violationKey }) => id !== violationKey)).toEqual([]);
});

test('titleVi fits the 32 characters of a banner', () => {
  expect(findRuleIds(({ titleVi }) => titleVi.length > 32)).toEqual([]);
});

test('fineMinVnd never exceeds fineMaxVnd', () => {
  expect(findRuleIds(({ fineMinVnd, fineMaxVnd }) => fineMinVnd > fineMaxVnd)).toEqual([]);
});

test('pointsDeducted is a value that Decree 168 defines for cars', () => {
  expect(findRuleIds(({ pointsDeducted }) => ![0, 2, 4, 6, 10].includes(pointsDeducted))).toEqual([]);
});

test('a rule that suspends the licence deducts no points', () => {
  expect(findRuleIds((rule) => rule.licenceSuspensionMonths !== null && rule.pointsDeducted > 0)).toEqual([]);
});

test('every rule with a fine cites a clause of a decree', () => {
  const citationPattern = /khoản \d+ Điều \d+ Nghị định \d+\/\d{4}/i;

  expect(
    findRuleIds(({ fineMaxVnd, decreeRef }) => fineMaxVnd > 0 && !citationPattern.test(decreeRef)),
  ).toEqual([]);
});

test('speedingUnder5 is the only rule without a fine', () => {
  expect(findRuleIds(({ fineMaxVnd }) => fineMaxVnd === 0)).toEqual(['speedingUnder5']);
});

test.each([
  ['speedingUnder5', 0, 0, 0],
  ['speedingFrom5ToUnder10', 800_000, 1_000_000, 0],
  ['speedingFrom10To20', 4_000_000, 6_000_000, 2],
  ['speedingOver20To35', 6_000_000, 8_000_000, 4],
  ['speedingOver35', 12_000_000, 14_000_000, 6],
  ['runningRedLight', 18_000_000, 20_000_000, 4],
])('%s costs %i to %i VND and %i points', (fineRuleId, fineMinVnd, fineMaxVnd, pointsDeducted) => {
  expect(getFineRule(fineRuleId)).toMatchObject({ fineMinVnd, fineMaxVnd, pointsDeducted });
});

test('running a railway signal suspends the licence for 1 to 3 months', () => {
  expect(getFineRule('runningRailCrossingSignal').licenceSuspensionMonths).toEqual([1, 3]);
});

test('all rule text is in Unicode NFC', () => {
  expect(findRuleIds((rule) => JSON.stringify(rule) !== JSON.stringify(rule).normalize('NFC'))).toEqual([]);
});

test('getFineRule rejects an unknown id', () => {
  expect(() => getFineRule('unknownOffence')).toThrow('received unknownOffence');
});
