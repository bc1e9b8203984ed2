import difference from 'lodash/difference';
import range from 'lodash/range';

import type { ScenarioRequest } from '../../../content/levelTypes';
import { pickItem } from '../../../content/random';
import { addRunOut } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import { addSign, postSign } from '../../layout/signs';
import type { VehicleKind } from '../../types';
import { BUILT_UP, getSignRow, LOWLAND, type Scenario, type SignRow } from '../scenario';
import { addReservedStretch, hangAboveLanes } from './reservedLanes';

interface LaneUse extends SignRow {
  startIds: string[];
  endIds: string[];
  vehicleKinds: VehicleKind[];
  hasSolidLaneLines?: boolean;
}

function createLane(startId: string, endId: string, vehicleKinds: VehicleKind[]): LaneUse {
  return { startIds: [startId], endIds: [endId], vehicleKinds };
}

/** A car can pass the end of a road that is closed to it only alongside, so S.504 confines R.403 to one lane. */
function createCarriageway(startId: string, endId: string, vehicleKinds: VehicleKind[]): LaneUse {
  const signIds = { startIds: [startId, 's504'], endIds: [endId, 's504'] };
  return { ...signIds, vehicleKinds, hasSolidLaneLines: true, settings: BUILT_UP };
}

const MOTORBIKE_LANE = { ...createLane('r412d', 'r412l', ['motorbike']), settings: LOWLAND };
const LORRY_LANE = createLane('r412c', 'r412k', ['lorry']);
const MOTORBIKE_CARRIAGEWAY = createCarriageway('r403e', 'r404e', ['motorbike']);
const LANE_USES: LaneUse[] = [
  createLane('r412a', 'r412i', ['coach', 'bus']),
  createLane('r412b', 'r412j', ['car']),
  LORRY_LANE,
  MOTORBIKE_LANE,
  // A bus lane binds cars only behind a solid line (QCVN 41, D.14).
  { ...createLane('r412e', 'r412m', ['bus']), hasSolidLaneLines: true, settings: BUILT_UP },
  createLane('r412f', 'r412n', ['car', 'bus', 'coach', 'lorry']),
  { ...createLane('r412g', 'r412o', ['motorbike']), settings: LOWLAND },
  { ...createLane('r412h', 'r412p', []), settings: BUILT_UP },
];
const SIGNS: Record<string, LaneUse> = {
  ...Object.fromEntries(LANE_USES.map((use) => [use.startIds[0], use])),
  ...Object.fromEntries(LANE_USES.map((use) => [use.endIds[0], use])),
  r404c: createCarriageway('r403c', 'r404c', ['bus']),
  r404e: MOTORBIKE_CARRIAGEWAY,
  r404f: createCarriageway('r403f', 'r404f', ['motorbike']),
  r404g: createCarriageway('r403g', 'r404g', []),
  r404h: createCarriageway('r403h', 'r404h', []),
  r404k: createCarriageway('r403k', 'r404k', []),
  s504: MOTORBIKE_CARRIAGEWAY,
};

/** Returns the usual use of a right lane that is not for cars. Motorbikes may not use an expressway. */
export function getKerbLaneUse({ profile }: Layout): LaneUse {
  return profile.setting === 'expressway' ? LORRY_LANE : MOTORBIKE_LANE;
}

function pickReservedLanes(
  layout: Layout,
  { requiredLane, variant }: ScenarioRequest,
  use: LaneUse,
): number[] {
  const { lanes } = layout.profile;
  if (requiredLane !== null) return difference(range(lanes), [requiredLane]);
  // Only buses also run beside the centre line.
  const side =
    variant ?? (use.vehicleKinds.includes('bus') ? pickItem(layout.random, ['left', 'right']) : 'right');
  return [side === 'left' ? 0 : lanes - 1];
}

/**
 * A gantry reserves the edge lane that the variant names, `left` or `right`, or every lane but `requiredLane`.
 * A sign for cars hangs above the remaining lanes.
 */
export const vehicleLanes: Scenario = {
  eventType: 'sign',
  fit: { settings: [...LOWLAND, 'expressway'], lanes: [2, 3, 4] },
  signs: SIGNS,
  build(layout, request) {
    const use = getSignRow(SIGNS, request.signId);
    const isForCars = use.vehicleKinds.includes('car');
    const reservedUse = isForCars ? getKerbLaneUse(layout) : use;
    const lanes = pickReservedLanes(layout, request, reservedUse);
    const carLanes = isForCars ? difference(range(layout.profile.lanes), lanes) : [];
    const createGantryFaces = (key: 'startIds' | 'endIds') => [
      ...hangAboveLanes(use[key], carLanes),
      ...hangAboveLanes(reservedUse[key], lanes),
    ];

    addSign(layout, createGantryFaces('startIds'));
    const reservedM = addReservedStretch(layout, {
      sign: { signId: reservedUse.startIds[0] },
      lanes,
      vehicleKinds: reservedUse.vehicleKinds,
      hasSolidLaneLines: reservedUse.hasSolidLaneLines,
      requiredLane: request.requiredLane,
    });
    postSign(layout, createGantryFaces('endIds'));
    addRunOut(layout);
    return reservedM;
  },
};
