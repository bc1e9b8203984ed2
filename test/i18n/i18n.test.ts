import { FINE_RULES, getFineRule } from '../../src/content/fineRules';
import { createI18n } from '../../src/i18n/createI18n';
import {
  formatDate,
  formatDistance,
  formatDuration,
  formatFineAmount,
  formatLicenceSanction,
  formatShortDecreeRef,
  formatVnd,
} from '../../src/i18n/formatters';
import * as stringsByArea from '../../src/i18n/strings';

const { t } = createI18n('en');

/** `key: {{name}}` for every placeholder, with singular forms counted under their plural's key. */
function listPlaceholders(strings: object): string[] {
  return Object.entries(strings).flatMap(([key, value]) => {
    const placeholders =
      typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []) : listPlaceholders(value);
    return placeholders.map((placeholder) => `${key.replace(/_one$/, '')}: ${placeholder}`);
  });
}

test.each(Object.entries(stringsByArea))(
  '%s has the same placeholders in both languages',
  (_, { vi, en }) => {
    expect(new Set(listPlaceholders(en))).toEqual(new Set(listPlaceholders(vi)));
  },
);

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeAll(() => void Object.assign(Intl, { PluralRules: undefined }));
  afterAll(() => void Object.assign(Intl, { PluralRules }));

  test.each([
    ['vi', 1, '1 biển'],
    ['vi', 2, '2 biển'],
    ['en', 1, '1 sign'],
    ['en', 2, '2 signs'],
  ] as const)('%s counts %i as "%s"', (language, count, expected) => {
    expect(createI18n(language).t('common.signCount', { count })).toBe(expected);
  });
});

test.each([
  [4_000_000, 6_000_000, '4.000.000–6.000.000\u00A0₫'],
  [400_000, 400_000, '400.000\u00A0₫'],
])('formatVnd(%i, %i) is %s', (minVnd, maxVnd, expected) => {
  expect(formatVnd(minVnd, maxVnd)).toBe(expected);
});

test.each([
  [999.9, 'vi', '999 m'],
  [1000, 'vi', '1 km'],
  [8499, 'vi', '8,4 km'],
  [8499, 'en', '8.4 km'],
] as const)('formatDistance(%d, %s) is %s', (distanceM, language, expected) => {
  expect(formatDistance(distanceM, language)).toBe(expected);
});

test.each([
  [59.9, '0:59'],
  [125, '2:05'],
])('formatDuration(%d) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  ['2027-01-15T00:00', 'Today, 00:00'],
  ['2027-01-14T23:59', 'Yesterday, 23:59'],
  ['2027-01-13T23:59', '13 Jan 2027'],
])('on 15 January, formatDate(%s) is %s', (localTime, expected) => {
  expect(formatDate(Date.parse(localTime), Date.parse('2027-01-15T00:05'), t)).toBe(expected);
});

test('a rule without a fine is a reminder, not 0 ₫', () => {
  expect(formatFineAmount(getFineRule('speedingUnder5'), t)).toBe('Reminder, no fine');
});

test.each([
  ['speedingFrom5ToUnder10', 'No points deducted'],
  ['speedingFrom10To20', '2 licence points deducted'],
])('the sanction of %s is "%s"', (fineRuleId, expected) => {
  expect(formatLicenceSanction(getFineRule(fineRuleId), t)).toBe(expected);
});

test('a suspension is never worded as a deduction', () => {
  const fineRule = FINE_RULES.find(({ licenceSuspensionMonths }) => licenceSuspensionMonths?.[1] === 3)!;

  expect(formatLicenceSanction(fineRule, t)).toBe('Licence suspended for 1–3 months');
});

test.each([
  ['speedingFrom10To20', 'Điều 6.5.đ NĐ\u00A0168/2024'],
  ['runningRailCrossingSignal', 'Điều 13.9 NĐ\u00A081/2026'],
  ['speedingUnder5', 'Điều 12.1 Luật\u00A036/2024'],
])('the short decree reference of %s is "%s"', (fineRuleId, expected) => {
  expect(formatShortDecreeRef(getFineRule(fineRuleId).decreeRef)).toBe(expected);
});

test("every rule's decree reference has a short form", () => {
  expect(() => FINE_RULES.map(({ decreeRef }) => formatShortDecreeRef(decreeRef))).not.toThrow();
});
