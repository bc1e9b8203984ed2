import { addRunOut } from '../../layout/carriageway';
import {
  addJunction,
  type ArmAngles,
  CROSSROADS_ARMS,
  LEFT_SIDE_ROAD_ARMS,
  RIGHT_SIDE_ROAD_ARMS,
  T_JUNCTION_ARMS,
} from '../../layout/junction';
import { addAnnouncedJunction, type Turn } from '../../layout/junctionApproach';
import { addSign, createFaces } from '../../layout/signs';
import { getSignRow, LOWLAND, OUTSKIRTS, type Scenario, type SignRow } from '../scenario';

interface PriorityRoad extends SignRow {
  arms: ArmAngles;
  /** A second, staggered junction. */
  nextArms?: ArmAngles;
  /** Where the priority road turns; the direction follows it. */
  turn?: Turn;
}

const SIGNS: Record<string, PriorityRoad> = {
  w207a: { arms: CROSSROADS_ARMS },
  w207b: { arms: RIGHT_SIDE_ROAD_ARMS },
  w207c: { arms: LEFT_SIDE_ROAD_ARMS },
  w207d: { arms: LEFT_SIDE_ROAD_ARMS, nextArms: RIGHT_SIDE_ROAD_ARMS },
  w207e: { arms: RIGHT_SIDE_ROAD_ARMS, nextArms: LEFT_SIDE_ROAD_ARMS },
  w207f: { arms: { straight: 0, left: -135 }, lanes: [1] },
  w207g: { arms: { straight: 0, right: 135 }, lanes: [1] },
  w207h: { arms: T_JUNCTION_ARMS, turn: 'left' },
  w207i: { arms: CROSSROADS_ARMS, turn: 'left' },
  w207k: { arms: LEFT_SIDE_ROAD_ARMS, turn: 'left' },
  w207l: { arms: CROSSROADS_ARMS, turn: 'right' },
  i401: { arms: CROSSROADS_ARMS, settings: LOWLAND },
  i402: { arms: RIGHT_SIDE_ROAD_ARMS, faces: createFaces('i401'), settings: LOWLAND },
  s506a: { arms: CROSSROADS_ARMS, turn: 'left', faces: createFaces('i401', 's506a'), settings: LOWLAND },
};

/** The player's road has priority at a junction of the shape that the sign shows. I.402 ends I.401. */
export const priorityRoad: Scenario = {
  eventType: 'junction',
  fit: { settings: OUTSKIRTS, lanes: [1, 2] },
  signs: SIGNS,
  build(layout, { signId, voiceText }) {
    const { faces, arms, nextArms, turn } = getSignRow(SIGNS, signId);
    const { junction } = addAnnouncedJunction(layout, { faces, arms, maneuver: turn, voiceText });
    if (nextArms) addJunction(layout, { arms: nextArms });
    if (faces[0].signId === 'i401') {
      addSign(layout, createFaces('i402'));
      addRunOut(layout);
    }
    return junction.lineM;
  },
};
