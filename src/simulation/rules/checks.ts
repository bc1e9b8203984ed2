import type { Check, CheckOfKind } from '../../road/types';
import type { Simulation } from '../types';
import { getFront, hasJustCrossed } from '../vehicle';

type ZoneKind = Extract<Check, { endM: number }>['kind'];

/** Returns the check of `kind` whose `atM` the front bumper is between `fromM` and `toM` beyond. */
export function findCheckNear<Kind extends Check['kind']>(
  { car, situation }: Simulation,
  kind: Kind,
  { fromM, toM }: { fromM: number; toM: number },
): CheckOfKind<Kind> | undefined {
  const frontM = getFront(car);
  return situation.checks.find(
    (check): check is CheckOfKind<Kind> =>
      check.kind === kind && frontM >= check.atM + fromM && frontM <= check.atM + toM,
  );
}

/** Returns the check of `kind` on the one step in which the front bumper passes `offsetM` beyond it. */
export function findCrossedCheck<Kind extends Check['kind']>(
  { car, situation }: Simulation,
  kind: Kind,
  offsetM = 0,
): CheckOfKind<Kind> | undefined {
  return situation.checks.find(
    (check): check is CheckOfKind<Kind> => check.kind === kind && hasJustCrossed(car, check.atM + offsetM),
  );
}

/** Returns the zone of `kind` that the front bumper is in. */
export function findZone<Kind extends ZoneKind>(
  { car, situation }: Simulation,
  kind: Kind,
): CheckOfKind<Kind> | undefined {
  const frontM = getFront(car);
  return situation.checks.find(
    (check): check is CheckOfKind<Kind> =>
      check.kind === kind && 'endM' in check && frontM > check.atM && frontM <= check.endM,
  );
}
