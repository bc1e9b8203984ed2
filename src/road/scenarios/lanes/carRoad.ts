import { addRunOut } from '../../layout/carriageway';
import { addSign, createFaces } from '../../layout/signs';
import { getSignRow, LOWLAND, type Scenario, type SignRow } from '../scenario';

interface CarRoad extends SignRow {
  endId: string;
  /** False where some kinds of ordinary traffic are shut out. */
  hasTraffic: boolean;
}

const MOTOR_CARS = { faces: createFaces('r403a'), endId: 'r404a', hasTraffic: false };
const CARS_AND_MOTORBIKES = { faces: createFaces('r403b'), endId: 'r404b', hasTraffic: true };
const PASSENGER_CARS = { faces: createFaces('r403d'), endId: 'r404d', hasTraffic: false };
const SIGNS: Record<string, CarRoad> = {
  r403a: MOTOR_CARS,
  r404a: MOTOR_CARS,
  r403b: CARS_AND_MOTORBIKES,
  r404b: CARS_AND_MOTORBIKES,
  r403d: PASSENGER_CARS,
  r404d: PASSENGER_CARS,
};

/** A reserved road that cars may use, from its start sign to its end sign. */
export const carRoad: Scenario = {
  eventType: 'sign',
  fit: { settings: LOWLAND },
  signs: SIGNS,
  build(layout, { signId }) {
    const { faces, endId, hasTraffic } = getSignRow(SIGNS, signId);
    layout.hasTraffic = hasTraffic;
    const signM = addSign(layout, faces);
    addSign(layout, createFaces(endId));
    addRunOut(layout);
    return signM;
  },
};
