import {
  type ArmAngles,
  CROSSROADS_ARMS,
  LEFT_SIDE_ROAD_ARMS,
  RIGHT_SIDE_ROAD_ARMS,
  SLIP_ROAD_ARMS,
  Y_JUNCTION_ARMS,
} from '../../layout/junction';
import { addAnnouncedJunction } from '../../layout/junctionApproach';
import { makeArmDeadEnd } from '../../layout/junctionArms';
import { createFaces } from '../../layout/signs';
import type { ExitDirection } from '../../sectionTypes';
import { BUILT_UP, getSignRow, LOWLAND, OUTSKIRTS, type Scenario, type SignRow } from '../scenario';

interface GuidedJunction extends SignRow {
  arms: ArmAngles;
  maneuver: ExitDirection;
  deadEnd?: ExitDirection;
}

const TO_THE_LEFT: GuidedJunction = { arms: LEFT_SIDE_ROAD_ARMS, maneuver: 'left' };
const TO_THE_RIGHT: GuidedJunction = { arms: RIGHT_SIDE_ROAD_ARMS, maneuver: 'right' };
const PAST_CROSSROADS: GuidedJunction = { arms: CROSSROADS_ARMS, maneuver: 'straight' };
const PAST_LEFT_ROAD: GuidedJunction = { arms: LEFT_SIDE_ROAD_ARMS, maneuver: 'straight' };
const PAST_RIGHT_ROAD: GuidedJunction = { arms: RIGHT_SIDE_ROAD_ARMS, maneuver: 'straight' };
const OBLIQUE = { settings: OUTSKIRTS, lanes: [1] };

const SIGNS: Record<string, GuidedJunction> = {
  r310a: PAST_LEFT_ROAD,
  r310b: PAST_CROSSROADS,
  r310c: PAST_RIGHT_ROAD,
  i405a: { ...PAST_RIGHT_ROAD, deadEnd: 'right' },
  i405b: { ...PAST_LEFT_ROAD, deadEnd: 'left' },
  i405c: { ...TO_THE_RIGHT, deadEnd: 'straight' },
  i413a: { ...TO_THE_RIGHT, settings: ['city'] },
  i413b: { ...PAST_CROSSROADS, settings: ['city'] },
  i413c: { ...PAST_CROSSROADS, settings: ['city'] },
  i414a: { ...OBLIQUE, arms: Y_JUNCTION_ARMS, maneuver: 'right' },
  i414b: { ...OBLIQUE, arms: { straight: 0, right: 45, left: -135 }, maneuver: 'straight' },
  i414c: { ...OBLIQUE, arms: SLIP_ROAD_ARMS, maneuver: 'right' },
  i414d: { ...OBLIQUE, arms: { straight: 0, right: 45, left: -90 }, maneuver: 'left' },
  i415: TO_THE_RIGHT,
  i416: { ...TO_THE_LEFT, settings: OUTSKIRTS },
  i417a: PAST_RIGHT_ROAD,
  i417b: PAST_CROSSROADS,
  i417c: PAST_RIGHT_ROAD,
  i418: { ...TO_THE_RIGHT, settings: ['city'] },
  i444a: { ...TO_THE_LEFT, settings: BUILT_UP },
  i444b: { ...TO_THE_LEFT, settings: OUTSKIRTS },
  i444c: { ...TO_THE_LEFT, settings: BUILT_UP },
  i444d: { ...TO_THE_LEFT, settings: BUILT_UP },
  i444e: TO_THE_LEFT,
  i444f: TO_THE_LEFT,
  i444g: { ...TO_THE_LEFT, settings: OUTSKIRTS },
  i444h: TO_THE_LEFT,
  i444i: TO_THE_LEFT,
  i444j: { ...TO_THE_LEFT, settings: OUTSKIRTS },
  i444k: { ...TO_THE_LEFT, settings: ['city'] },
  i444l: TO_THE_LEFT,
  i444m: TO_THE_LEFT,
  // The plate confines the ban to lorries.
  s505a: { ...TO_THE_RIGHT, faces: createFaces('p123b', 's505a') },
  s510b: { ...PAST_RIGHT_ROAD, faces: createFaces('w207b', 's510b'), settings: OUTSKIRTS },
  sg7: { ...TO_THE_RIGHT, settings: OUTSKIRTS },
  sg8: { ...TO_THE_RIGHT, settings: OUTSKIRTS },
  sg9b: { ...TO_THE_RIGHT, settings: BUILT_UP },
};

/** A junction of the shape that a guide sign shows, with a direction that makes sense for a car. */
export const guidedJunction: Scenario = {
  eventType: 'junction',
  fit: { settings: LOWLAND, lanes: [1, 2, 3] },
  signs: SIGNS,
  build(layout, { signId, voiceText }) {
    const { faces, arms, maneuver, deadEnd } = getSignRow(SIGNS, signId);
    const section = addAnnouncedJunction(layout, { faces, arms, maneuver, voiceText });
    if (deadEnd) makeArmDeadEnd(section, deadEnd);
    return section.junction.lineM;
  },
};
