import { addRoad, addRunOut } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import { addEnforcementRoad, addSpeedLimit } from '../../layout/limits';
import { addSign, postSign } from '../../layout/signs';
import { hangAboveLanes, reserveLanes } from '../lanes/reservedLanes';
import { getKerbLaneUse } from '../lanes/vehicleLanes';
import { getSignRow, type Scenario, type SignRow } from '../scenario';

const LANE_CHOICE_KMH = 50;
const BOOTH_KMH = 30;
const STATION_M = 54;
// From the booth. A nearer gantry is seen through the station's canopy.
const END_SIGN_DISTANCE_M = 85;

const SIGNS: Record<string, SignRow & { distanceM?: number }> = {
  ie472a: { settings: ['expressway'], distanceM: 750 },
  ie472b: { settings: ['expressway'] },
};

/** Adds the steps down to the booth's limit and the station, and returns where the booth stands. */
function addStation(layout: Layout): number {
  const { startIds, endIds, vehicleKinds } = getKerbLaneUse(layout);
  const lanes = [layout.profile.lanes - 1];
  if (layout.profile.limit.maxKmh > LANE_CHOICE_KMH) addSpeedLimit(layout, LANE_CHOICE_KMH);
  addSign(layout, hangAboveLanes(startIds, lanes));
  const atM = addSpeedLimit(layout, BOOTH_KMH);
  addEnforcementRoad(layout);
  const boothM = addRoad(layout, { lengthM: STATION_M, landmark: 'tollStation' }).startM + STATION_M / 2;
  addRoad(layout, { lengthM: boothM + END_SIGN_DISTANCE_M - layout.endM });
  postSign(layout, hangAboveLanes(endIds, lanes));
  reserveLanes(layout, { sign: { signId: startIds[0] }, vehicleKinds, lanes, atM, endM: layout.endM });
  layout.checks.push({ kind: 'tollSpeed', atM: boothM });
  addRunOut(layout);
  return boothM;
}

/** A toll station under P.127 at 30 km/h. Its right lane is not for cars. */
export const toll: Scenario = {
  eventType: 'toll',
  fit: { settings: ['expressway', 'rural', 'suburb'], lanes: [2, 3] },
  signs: SIGNS,
  build(layout, { signId }) {
    if (signId === null) return addStation(layout);
    const { faces, distanceM } = getSignRow(SIGNS, signId);
    const signM = addSign(layout, faces);
    if (distanceM) {
      // The steps depend on the limit in force, so they are measured on a copy.
      const stepsM = addStation({ ...layout, sections: [], checks: [] }) - signM;
      addRoad(layout, { lengthM: distanceM - stepsM });
    }
    return addStation(layout);
  },
};
