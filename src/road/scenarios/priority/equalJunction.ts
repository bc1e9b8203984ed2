import {
  type ArmAngles,
  CROSSROADS_ARMS,
  LEFT_SIDE_ROAD_ARMS,
  RIGHT_SIDE_ROAD_ARMS,
  T_JUNCTION_ARMS,
  Y_JUNCTION_ARMS,
} from '../../layout/junction';
import { addAnnouncedJunction, getRequestedTurn, type Turn } from '../../layout/junctionApproach';
import { ANY_EXIT, getSignRow, OUTSKIRTS, type Scenario, type SignRow } from '../scenario';
import { addPriorityTraffic } from './priorityTraffic';

interface EqualJunction extends SignRow {
  arms: ArmAngles;
  /** Directed where the request names no turn that the junction has. */
  defaultTurn?: Turn;
  hasCrossTraffic?: boolean;
}

const SIGNS: Record<string, EqualJunction> = {
  w205a: { arms: CROSSROADS_ARMS, hasCrossTraffic: true },
  w205b: { arms: RIGHT_SIDE_ROAD_ARMS },
  w205c: { arms: LEFT_SIDE_ROAD_ARMS },
  w205d: { arms: T_JUNCTION_ARMS, defaultTurn: 'left', hasCrossTraffic: true },
  w205e: { arms: Y_JUNCTION_ARMS, defaultTurn: 'right', lanes: [1] },
  w226: { arms: CROSSROADS_ARMS },
};

/** Roads of equal rank meet, so traffic from the right goes first. */
export const equalJunction: Scenario = {
  eventType: 'yield',
  fit: { settings: OUTSKIRTS, lanes: [1, 2] },
  signs: SIGNS,
  actions: ANY_EXIT,
  build(layout, request) {
    const { faces, arms, defaultTurn, hasCrossTraffic } = getSignRow(SIGNS, request.signId);
    const turn = getRequestedTurn(request);
    const maneuver = turn && turn in arms ? turn : defaultTurn;
    const section = addAnnouncedJunction(layout, { faces, arms, maneuver, voiceText: request.voiceText });
    if (hasCrossTraffic) {
      const offence = { fineRuleId: 'failingToYieldToRight', sign: faces[0] };
      addPriorityTraffic(layout, section, { variant: request.variant, fromSide: 'right', offence });
    }
    return section.junction.lineM;
  },
};
