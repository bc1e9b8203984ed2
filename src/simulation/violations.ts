import sumBy from 'lodash/sumBy';

import { getFineRule } from '../content/fineRules';
import { type FineRule, MAX_LICENCE_POINTS } from '../content/types';
import type { Offence } from '../road/types';
import type { Simulation, Violation } from './types';
import { getDisplayedSpeed, getFront } from './vehicle';

/** A suspension deducts nothing, but a suspended licence cannot be driven on. */
function getPointsLost(fineRule: FineRule): number {
  return fineRule.licenceSuspensionMonths ? MAX_LICENCE_POINTS : fineRule.pointsDeducted;
}

function isMoreSevere(candidate: FineRule, recorded: FineRule): boolean {
  const pointsDifference = getPointsLost(candidate) - getPointsLost(recorded);
  return pointsDifference === 0 ? candidate.fineMaxVnd > recorded.fineMaxVnd : pointsDifference > 0;
}

/** Returns the key of the event at a check's `atM`. */
export function getEventKey(atM: number): string {
  return `road:${atM}`;
}

/** Records `offence`, or updates the violation of `eventKey` where `offence` is the more severe. */
export function recordOffence(
  simulation: Simulation,
  eventKey: string,
  offence: Offence & { limitKmh?: number },
): void {
  const { violations, events, car, situation } = simulation;
  const { fineRuleId, sign, limitKmh = null } = offence;
  const index = violations.findIndex((recorded) => recorded.eventKey === eventKey);
  if (index >= 0 && !isMoreSevere(getFineRule(fineRuleId), getFineRule(violations[index].fineRuleId))) return;

  const violation: Violation = {
    eventKey,
    fineRuleId,
    sign,
    speedKmh: getDisplayedSpeed(car),
    limitKmh,
    situation: { ...situation.spec, offenceOffsetM: Math.round(getFront(car) - situation.startM) },
  };
  if (index >= 0) violations[index] = violation;
  else violations.push(violation);
  events.push({ type: index >= 0 ? 'violationUpdated' : 'violationRecorded', violation });
  const pointsLost = sumBy(violations, (recorded) => getPointsLost(getFineRule(recorded.fineRuleId)));
  simulation.points = Math.max(0, MAX_LICENCE_POINTS - pointsLost);
}
