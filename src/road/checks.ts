import type { Check } from './types';

export function getCheckEnd(check: Check): number {
  return 'endM' in check ? check.endM : check.atM;
}
