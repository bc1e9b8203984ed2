import { addTimedRoad } from '../../layout/carriageway';
import { addEnforcementRoad, restoreDefaultLimit, updateLimit } from '../../layout/limits';
import { addSign, createFaces, postSign } from '../../layout/signs';
import { isBuiltUp } from '../../speedLimits';
import { addReservedStretch } from '../lanes/reservedLanes';
import { LOWLAND, type Scenario } from '../scenario';

const STRETCH_SEC = 7;
const BY_LANE_KMH = { builtUp: [60, 50, 40], country: [80, 70, 60] };
const BY_VEHICLE_KMH = [60, 50, 50];
const MOTORBIKE_LANE = 2;

/** A maximum for each of three lanes. P.127c also keeps cars out of the right lane. */
export const laneLimits: Scenario = {
  eventType: 'sign',
  fit: { settings: LOWLAND, lanes: [3] },
  signs: { p127b: {}, p127c: { maxKmh: 70 }, dp127: { maxKmh: 70 } },
  build(layout, { signId }) {
    const isByVehicle = signId !== 'p127b';
    const byLaneKmh = isBuiltUp(layout.profile.setting) ? BY_LANE_KMH.builtUp : BY_LANE_KMH.country;
    const laneMaxKmh = isByVehicle ? BY_VEHICLE_KMH : byLaneKmh;
    const sign = isByVehicle ? { signId: 'p127c' } : { signId: 'p127b', variant: laneMaxKmh.join('') };

    const signM = addSign(layout, [sign], 'gantry');
    updateLimit(layout, { maxKmh: laneMaxKmh[0], laneMaxKmh, sign });
    if (isByVehicle)
      addReservedStretch(layout, { sign, lanes: [MOTORBIKE_LANE], vehicleKinds: ['motorbike'] });
    else addTimedRoad(layout, STRETCH_SEC);
    // DP.127's picture repeats P.127c's, so DP.135 ends P.127b.
    postSign(layout, createFaces(isByVehicle ? 'dp127' : 'dp135'), { kind: 'gantry' });
    restoreDefaultLimit(layout);
    addEnforcementRoad(layout);
    return signM;
  },
};
