import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import type { FineRule } from '../content/types';
import type { Language } from '../storage/types';

// Separators are fixed here because the output of Intl.NumberFormat depends on the OS.
const DECIMAL_SEPARATORS: Record<Language, string> = { vi: ',', en: '.' };
const NO_BREAK_SPACE = '\u00A0';
const METRES_PER_KM = 1000;
const SECONDS_PER_MINUTE = 60;
const DECREE_REF_PATTERN = /^(?:Điểm (\S+) )?khoản (\d+) Điều (\d+) (Nghị định|Luật) \D*(\d+\/\d{4})/i;

function groupThousands(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** `4.000.000 ₫`, or `4.000.000–6.000.000 ₫` when `maxVnd` differs. */
export function formatVnd(minVnd: number, maxVnd = minVnd): string {
  const amounts = minVnd === maxVnd ? [minVnd] : [minVnd, maxVnd];
  return `${amounts.map(groupThousands).join('–')}${NO_BREAK_SPACE}₫`;
}

export function formatDecimal(value: number, language: Language): string {
  return String(value).replace('.', DECIMAL_SEPARATORS[language]);
}

/** `850 m` or `8,4 km`. Rounds down, so that a record is never overstated. */
export function formatDistance(distanceM: number, language: Language): string {
  if (distanceM < METRES_PER_KM) return `${Math.floor(distanceM)} m`;
  return `${formatDecimal(Math.floor((distanceM * 10) / METRES_PER_KM) / 10, language)} km`;
}

/** `2:05`. Rounds down. */
export function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = Math.floor(durationSec % SECONDS_PER_MINUTE);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** `Today, 20:14`, `Yesterday, 20:14` or `05/01/2027`. */
export function formatDate(timestampMs: number, nowMs: number, t: TFunction): string {
  const date = dayjs(timestampMs);
  const time = date.format('HH:mm');
  if (date.isSame(nowMs, 'day')) return `${t('common.today')}, ${time}`;
  if (date.add(1, 'day').isSame(nowMs, 'day')) return `${t('common.yesterday')}, ${time}`;
  return date.format(t('common.dateFormat'));
}

export function formatFineAmount(fineRule: FineRule, t: TFunction): string {
  return fineRule.fineMaxVnd === 0
    ? t('fine.reminderOnly')
    : formatVnd(fineRule.fineMinVnd, fineRule.fineMaxVnd);
}

/** Starts the decree on its own line, so that the text cannot wrap at the hyphen of `NĐ-CP`. */
export function formatDecreeRef(decreeRef: string): string {
  return decreeRef.replace(' Nghị định ', '\nNghị định ');
}

/** `Điều 6.5.đ NĐ 168/2024`: article, clause and point, without any amending decree. */
export function formatShortDecreeRef(decreeRef: string): string {
  const match = DECREE_REF_PATTERN.exec(decreeRef);
  if (!match) throw new RangeError(`decreeRef must match ${DECREE_REF_PATTERN}, received ${decreeRef}`);
  const [, point, clause, article, documentType, documentNumber] = match;
  const shortType = documentType === 'Nghị định' ? 'NĐ' : documentType;
  return `Điều ${compact([article, clause, point]).join('.')} ${shortType}${NO_BREAK_SPACE}${documentNumber}`;
}

/** What the offence does to the licence: a suspension, a deduction or nothing. */
export function formatLicenceSanction(fineRule: FineRule, t: TFunction): string {
  if (fineRule.licenceSuspensionMonths) {
    const [minMonths, maxMonths] = fineRule.licenceSuspensionMonths;
    return t('fine.licenceSuspended', { minMonths, maxMonths });
  }
  if (fineRule.pointsDeducted === 0) return t('fine.noPointsDeducted');
  return t('fine.pointsDeducted', { count: fineRule.pointsDeducted });
}
