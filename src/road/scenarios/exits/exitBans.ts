import type { JunctionSection } from '../../layout/junction';
import { makeArmOneWay, postEndOfOneWay } from '../../layout/junctionArms';
import type { Layout } from '../../layout/layout';
import { createDistancePlate, createFaces, postMouthSign, postSign } from '../../layout/signs';
import type { ExitDirection, SignFace } from '../../sectionTypes';
import { getSignRow, type SignRow } from '../scenario';

/** A sign for one junction stands this far before its line. */
export const SIGN_TO_LINE_M = 25;

const FAR_SIDE_ANNOUNCEMENT_M = 50;
const MANDATORY = 'disobeyingMandatoryDirection';
const FINE_RULE_IDS: Record<ExitDirection, string> = {
  straight: 'goingStraightWhereProhibited',
  left: 'prohibitedLeftTurn',
  right: 'prohibitedRightTurn',
  uturn: 'uTurnProhibitedBySign',
};

interface ExitBan extends SignRow {
  bans: ExitDirection[];
  /** Replaces the offence of each banned exit. */
  fineRuleId?: string;
  /** R.301b, c and h stand beyond their junction (QCVN 41, D.1a). */
  standsBeyond?: boolean;
  hasOneWayCrossStreet?: boolean;
}

// Only a one-lane road can be kept free of oncoming traffic.
const ONE_WAY = { fineRuleId: 'wrongWay', hasOneWayCrossStreet: true, lanes: [1] };

/** Signs that ban a turn and leave the road ahead open. */
export const TURN_BANS: Record<string, ExitBan> = {
  p103b: { bans: ['right'], decoySignId: 'p103c' },
  p103c: { bans: ['left'], decoySignId: 'p124b' },
  p123a: { bans: ['left'], decoySignId: 'p124a' },
  p123b: { bans: ['right'], decoySignId: 'p123a' },
  p124c: { bans: ['left', 'uturn'], decoySignId: 'p124a' },
  p124d: { bans: ['right', 'uturn'], decoySignId: 'p124c' },
  p124e: { bans: ['left', 'uturn'], decoySignId: 'p124b' },
  p124f: { bans: ['right', 'uturn'], decoySignId: 'p124e' },
  p137: { bans: ['left', 'right'], decoySignId: 'p123b' },
  r301a: { bans: ['right', 'left', 'uturn'], fineRuleId: MANDATORY, decoySignId: 'r301f' },
  r301f: { bans: ['left', 'uturn'], fineRuleId: MANDATORY, decoySignId: 'r301g' },
  r301g: { bans: ['right'], fineRuleId: MANDATORY, decoySignId: 'r301f' },
  i407b: { ...ONE_WAY, bans: ['left'] },
  i407c: { ...ONE_WAY, bans: ['right'] },
  sh6: { bans: ['left'], faces: createFaces('p123a', 'sh6'), settings: ['city'] },
};

/** Signs that ban going straight on. */
export const STRAIGHT_BANS: Record<string, ExitBan> = {
  p136: { bans: ['straight'] },
  p138: { bans: ['straight', 'left'] },
  p139: { bans: ['straight', 'right'] },
  r301b: { bans: ['straight', 'left'], fineRuleId: MANDATORY, standsBeyond: true },
  r301c: { bans: ['straight', 'right'], fineRuleId: MANDATORY, standsBeyond: true },
  r301d: { bans: ['straight', 'left'], fineRuleId: MANDATORY },
  r301e: { bans: ['straight', 'right'], fineRuleId: MANDATORY },
  r301h: { bans: ['straight'], fineRuleId: MANDATORY, standsBeyond: true },
};

/** Signs that concern only U-turns. */
export const U_TURN_SIGNS: Record<string, ExitBan> = {
  p124a: { bans: ['uturn'], decoySignId: 'p123a' },
  p124b: { bans: ['uturn'], decoySignId: 'i409' },
  i409: { bans: [] },
  i410: { bans: [] },
};

const EXIT_BANS = { ...TURN_BANS, ...STRAIGHT_BANS, ...U_TURN_SIGNS };

export function getBannedExits(signId: string | null): ExitDirection[] {
  return getSignRow(EXIT_BANS, signId).bans;
}

/** Makes each of `exits` that the junction has an offence against `sign`. */
export function banExits(
  layout: Layout,
  { junction, exits }: JunctionSection,
  { bans, sign, fineRuleId }: Pick<ExitBan, 'bans' | 'fineRuleId'> & { sign: SignFace },
): void {
  const offences = exits
    .filter(({ direction }) => bans.includes(direction))
    .map(({ direction }) => [direction, { fineRuleId: fineRuleId ?? FINE_RULE_IDS[direction], sign }]);
  if (offences.length === 0) return;
  layout.checks.push({ kind: 'junctionExit', atM: junction.lineM, offences: Object.fromEntries(offences) });
}

export function postExitBan(layout: Layout, section: JunctionSection, signId: string | null): void {
  const { faces, bans, fineRuleId, standsBeyond, hasOneWayCrossStreet } = getSignRow(EXIT_BANS, signId);
  if (hasOneWayCrossStreet) {
    layout.hasTraffic = false;
    for (const exit of section.exits.filter(({ direction }) => direction !== 'straight')) {
      makeArmOneWay(section, exit);
      if (!bans.includes(exit.direction)) postEndOfOneWay(section, exit);
    }
  }
  if (standsBeyond) {
    const signM = postMouthSign(section, section.exits[0], faces);
    const announcement = [...faces, createDistancePlate(FAR_SIDE_ANNOUNCEMENT_M)];
    postSign(layout, announcement, { atM: signM - FAR_SIDE_ANNOUNCEMENT_M });
  } else {
    postSign(layout, faces, { atM: section.junction.lineM - SIGN_TO_LINE_M });
  }
  banExits(layout, section, { bans, sign: faces[0], fineRuleId });
}
