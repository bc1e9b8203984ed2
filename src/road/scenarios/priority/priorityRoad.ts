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
  hasTraffic?: boolean;
}

// Oncoming traffic would come from a minor road and have to yield, but the simulation gives it priority over a
// left turn. Only a one-lane road can be kept free of it.
const LEFT_ACROSS_MINOR_ROAD: Partial<PriorityRoad> = { turn: 'left', hasTraffic: false, lanes: [1] };

const SIGNS: Record<string, PriorityRoad> = {
  w207a: { arms: CROSSROADS_ARMS },
  w207b: { arms: RIGHT_SIDE_ROAD_ARMS },
  w207c: { arms: LEFT_SIDE_ROAD_ARMS },
  w207d: { arms: LEFT_SIDE_ROAD_ARMS, nextArms: RIGHT_SIDE_ROAD_ARMS },
  w207e: { arms: RIGHT_SIDE_ROAD_ARMS, nextArms: LEFT_SIDE_ROAD_ARMS },
  w207f: { arms: { straight: 0, left: -135 }, lanes: [1] },
  w207g: { arms: { straight: 0, right: 135 }, lanes: [1] },
  w207h: { arms: T_JUNCTION_ARMS, turn: 'left' },
  w207i: { ...LEFT_ACROSS_MINOR_ROAD, arms: CROSSROADS_ARMS },
  w207k: { ...LEFT_ACROSS_MINOR_ROAD, arms: LEFT_SIDE_ROAD_ARMS },
  w207l: { arms: CROSSROADS_ARMS, turn: 'right' },
  i401: { arms: CROSSROADS_ARMS, settings: LOWLAND },
  i402: { arms: RIGHT_SIDE_ROAD_ARMS, faces: createFaces('i401'), settings: LOWLAND },
  s506a: {
    ...LEFT_ACROSS_MINOR_ROAD,
    arms: CROSSROADS_ARMS,
    faces: createFaces('i401', 's506a'),
    settings: LOWLAND,
  },
};

/** The player's road has priority at a junction of the shape that the sign shows. I.402 ends I.401. */
export const priorityRoad: Scenario = {
  eventType: 'junction',
  fit: { settings: OUTSKIRTS, lanes: [1, 2] },
  signs: SIGNS,
  build(layout, { signId, voiceText }) {
    const { faces, arms, nextArms, turn, hasTraffic = true } = getSignRow(SIGNS, signId);
    layout.hasTraffic = hasTraffic;
    const { junction } = addAnnouncedJunction(layout, { faces, arms, maneuver: turn, voiceText });
    if (nextArms) addJunction(layout, { arms: nextArms });
    if (faces[0].signId === 'i401') {
      addSign(layout, createFaces('i402'));
      addRunOut(layout);
    }
    return junction.lineM;
  },
};
