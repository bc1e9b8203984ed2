import fineRules from '../../content/fineRules.json';
import type { FineRule } from './types';

export const FINE_RULES = fineRules as FineRule[];

const fineRulesById = new Map(FINE_RULES.map((fineRule) => [fineRule.id, fineRule]));

export function getFineRule(fineRuleId: string): FineRule {
  const fineRule = fineRulesById.get(fineRuleId);
  if (!fineRule) throw new RangeError(`fineRuleId must be the id of a bundled rule, received ${fineRuleId}`);
  return fineRule;
}
