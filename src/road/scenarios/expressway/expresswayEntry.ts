import { addRoad, addTaper, addTimedRoad, getApproachLength } from '../../layout/carriageway';
import { addDirection } from '../../layout/directions';
import { addJunction, SLIP_ROAD_ARMS, START_TO_LINE_M } from '../../layout/junction';
import { getJunctionPlace } from '../../layout/junctionApproach';
import type { Layout } from '../../layout/layout';
import { updateLimit } from '../../layout/limits';
import { addEntryRamp } from '../../layout/ramps';
import { addSign, postSign } from '../../layout/signs';
import { createSpeedFace, EXPRESSWAY_MIN_KMH } from '../../speedLimits';
import { COUNTRY, getSignRow, type Scenario, type SignRow } from '../scenario';

const LANE_COUNT = 2;
const DEFAULT_MAX_KMH = 100;
const ACCELERATION_SEC = 5;

interface AccessRoad extends SignRow {
  /** From the sign to the ramp, or to the junction with the access road. */
  distanceM: number;
  hasJunction?: boolean;
}

const BEFORE_JUNCTION = { hasJunction: true, lanes: [1] };
const SIGNS: Record<string, AccessRoad> = {
  w238: { distanceM: 36 },
  ie450a: { ...BEFORE_JUNCTION, faces: [{ signId: 'ie450a', variant: '200' }], distanceM: 200 },
  ie450b: { ...BEFORE_JUNCTION, distanceM: 110 },
  ie451a: { faces: [{ signId: 'ie451a', variant: '200' }], distanceM: 200 },
  ie451b: { distanceM: 18 },
};

function addAccessRoad(layout: Layout, signId: string): void {
  const { faces, distanceM, hasJunction } = getSignRow(SIGNS, signId);
  addSign(layout, faces);
  addRoad(layout, { lengthM: distanceM - (hasJunction ? START_TO_LINE_M.crossroads : 0) });
  if (!hasJunction) return;
  const section = addJunction(layout, { arms: SLIP_ROAD_ARMS });
  addDirection(layout, { maneuver: 'right', places: [getJunctionPlace(section)] });
}

/** A ramp and an acceleration lane onto a two-lane expressway, which IE.452 limits to `value` km/h. */
export const expresswayEntry: Scenario = {
  eventType: 'sign',
  fit: { settings: COUNTRY, lanes: [1] },
  signs: { ...SIGNS, ie452: {} },
  changesSetting: true,
  build(layout, { signId, voiceText, value = DEFAULT_MAX_KMH }) {
    if (signId !== null && signId !== 'ie452') addAccessRoad(layout, signId);
    const rampM = layout.endM;
    addEntryRamp(layout, { lanes: LANE_COUNT, lengthM: getApproachLength(layout) });
    const sign = createSpeedFace('ie452', value);
    postSign(layout, [sign]);
    updateLimit(layout, { maxKmh: value, minKmh: EXPRESSWAY_MIN_KMH, sign });

    const signM = addTimedRoad(layout, ACCELERATION_SEC).startM;
    addDirection(layout, {
      atM: rampM,
      maneuver: 'merge',
      places: [{ atM: signM, endM: layout.endM }],
      voiceText,
    });
    addTaper(layout, { lanes: LANE_COUNT });
    return signM;
  },
};
