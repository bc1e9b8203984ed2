import type { JunctionSection } from '../../layout/junction';
import type { Turn } from '../../layout/junctionApproach';
import { makeArmOneWay } from '../../layout/junctionArms';
import type { Layout } from '../../layout/layout';
import { createFaces, postMouthSign, postSign } from '../../layout/signs';
import { getSignRow, type SignRow } from '../scenario';
import { banExits, SIGN_TO_LINE_M } from './exitBans';

const CLOSED = 'enteringProhibitedRoad';
const ARROW_PLATE_IDS = { right: 's503a', both: 's503b', left: 's503c' };

interface SideRoadSign extends SignRow {
  /** Absent where cars may enter. */
  fineRuleId?: string;
  /** Fixed by the featured plate. */
  side?: Turn | 'both';
  isOneWay?: boolean;
}

export const CLOSED_TO_CARS: Record<string, SideRoadSign> = {
  p101: { fineRuleId: CLOSED, decoySignId: 'p106a' },
  p102: { fineRuleId: 'wrongWay', isOneWay: true, decoySignId: 'p107' },
  p103a: { fineRuleId: CLOSED, decoySignId: 'p106a' },
  p105: { fineRuleId: CLOSED, decoySignId: 'p104' },
  r304: { fineRuleId: CLOSED },
  r305: { fineRuleId: CLOSED },
  r403c: { fineRuleId: CLOSED },
  r403e: { fineRuleId: CLOSED },
  r403f: { fineRuleId: CLOSED },
  r403g: { fineRuleId: CLOSED },
  r403h: { fineRuleId: CLOSED },
  r403k: { fineRuleId: CLOSED },
  i423c: { fineRuleId: CLOSED, faces: createFaces('r305', 'i423c') },
  s503a: { fineRuleId: CLOSED, faces: createFaces('p103a'), side: 'right' },
  s503b: { fineRuleId: CLOSED, faces: createFaces('p103a'), side: 'both' },
  s503c: { fineRuleId: CLOSED, faces: createFaces('p101'), side: 'left' },
};

/** Ordinary traffic includes the vehicles that these ban, so they cannot stand on the through road. */
export const OPEN_TO_CARS: Record<string, SideRoadSign> = {
  p104: {},
  p106a: {},
  p106b: {},
  p107: {},
  p107a: {},
  p119: {},
};

const SIDE_ROAD_SIGNS = { ...CLOSED_TO_CARS, ...OPEN_TO_CARS };

/** Posts a sign at the mouth of the side road that `turn` enters, and announces it before the junction. */
export function signSideRoad(
  layout: Layout,
  section: JunctionSection,
  { signId, turn }: { signId: string | null; turn: Turn },
): void {
  const { faces, fineRuleId, isOneWay, side = turn } = getSignRow(SIDE_ROAD_SIGNS, signId);
  const atM = section.junction.lineM - SIGN_TO_LINE_M;
  postSign(layout, [...faces, { signId: ARROW_PLATE_IDS[side] }], { atM });
  const exits = section.exits.filter(({ direction }) =>
    side === 'both' ? direction !== 'straight' : direction === side,
  );
  // The mouth sign is raised above the announcement, where a second face would leave a small screen.
  for (const exit of exits) postMouthSign(section, exit, [faces[0]]);
  if (isOneWay) makeArmOneWay(section, exits[0]);
  if (!fineRuleId) return;
  banExits(layout, section, { bans: exits.map((exit) => exit.direction), sign: faces[0], fineRuleId });
}
