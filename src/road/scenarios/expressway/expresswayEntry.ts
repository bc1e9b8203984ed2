import { addRoad, addTaper } from '../../layout/carriageway';
import { addDirection } from '../../layout/directions';
import { addJunction, SLIP_ROAD_ARMS, START_TO_LINE_M } from '../../layout/junction';
import { getJunctionPlace } from '../../layout/junctionApproach';
import { getTravelDistance, type Layout } from '../../layout/layout';
import { updateLimit } from '../../layout/limits';
import { addEntryRamp, RAMP } from '../../layout/ramps';
import { addSign } from '../../layout/signs';
import { createSpeedFace, getDefaultMinimum } from '../../speedLimits';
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
    const sign = createSpeedFace('ie452', value);
    addTaper(layout, RAMP);
    const signM = addSign(layout, [sign], 'gantry');
    updateLimit(layout, { maxKmh: value, minKmh: getDefaultMinimum('expressway', value), sign });

    const lengthM = getTravelDistance(layout, ACCELERATION_SEC);
    const { startM } = addEntryRamp(layout, { lanes: LANE_COUNT, lengthM });
    addDirection(layout, {
      atM: signM,
      maneuver: 'merge',
      places: [{ atM: startM, endM: layout.endM }],
      voiceText,
    });
    addTaper(layout, { lanes: LANE_COUNT });
    return signM;
  },
};
