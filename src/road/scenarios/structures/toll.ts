import { addApproach, addRoad, addRunOut } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import { addSpeedLimit } from '../../layout/limits';
import { addSign, postSign } from '../../layout/signs';
import type { SignFace } from '../../sectionTypes';
import { hangAboveLanes, reserveLanes } from '../lanes/reservedLanes';
import { getKerbLaneUse } from '../lanes/vehicleLanes';
import { getSignRow, type Scenario, type SignRow } from '../scenario';

const LANE_CHOICE_KMH = 50;
const BOOTH_KMH = 30;
const STATION_M = 54;

const SIGNS: Record<string, SignRow & { distanceM?: number }> = {
  ie472a: { settings: ['expressway'], distanceM: 750 },
  ie472b: { settings: ['expressway'] },
};

/** Returns where the booth stands. */
function addStation(layout: Layout, laneFaces: SignFace[]): number {
  if (layout.profile.limit.maxKmh > LANE_CHOICE_KMH) addSpeedLimit(layout, LANE_CHOICE_KMH);
  addSign(layout, laneFaces);
  addSpeedLimit(layout, BOOTH_KMH);
  addApproach(layout);
  return addRoad(layout, { lengthM: STATION_M, landmark: 'tollStation' }).startM + STATION_M / 2;
}

/** A toll station under P.127 at 30 km/h. Its right lane is not for cars. */
export const toll: Scenario = {
  eventType: 'toll',
  fit: { settings: ['expressway', 'rural', 'suburb'], lanes: [2, 3] },
  signs: SIGNS,
  build(layout, { signId, requiredLane }) {
    const { startIds, endIds, vehicleKinds } = getKerbLaneUse(layout);
    const lanes = [layout.profile.lanes - 1];
    const laneFaces = hangAboveLanes(startIds, lanes);
    if (signId !== null) {
      const { faces, distanceM } = getSignRow(SIGNS, signId);
      const signM = addSign(layout, faces);
      // The steps down to the booth's limit depend on the limit in force, so they are measured on a copy.
      const stepsM = addStation({ ...layout, sections: [] }, laneFaces) - signM;
      if (distanceM) addRoad(layout, { lengthM: distanceM - stepsM });
    }
    const boothM = addStation(layout, laneFaces);
    addRunOut(layout);
    postSign(layout, hangAboveLanes(endIds, lanes));
    const sign = { signId: startIds[0] };
    reserveLanes(layout, { sign, vehicleKinds, lanes, requiredLane, atM: boothM, endM: layout.endM });
    layout.checks.push({ kind: 'tollSpeed', atM: boothM });
    addRunOut(layout);
    return boothM;
  },
};
