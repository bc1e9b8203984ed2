// The houses of a row share one plane for each of their coplanar parts, because a plane costs four calls.
import type { Model } from '../../props/model';
import { createPlane, type Plane } from '../../props/plane';
import { BACKWARD, FORWARD, LEFT, normalizeVector } from '../../props/vector';
import { AWNING, paintAwning, paintBalconies, paintDetailedFacades, paintFacade } from './facade';
import { type House, HOUSE } from './house';
import { getCornerFronts, paintCornerWall, paintSideWall } from './sideWall';

const FACADE_Z = -HOUSE.depthM / 2;
const BALCONY_REACH_M = 0.45;
const DEPTHS = { valanceM: 48, detailM: 64, awningM: 90, roofStepM: 125 };
const SIDE_WALL_SHADE = 0.3;
// The same for every row, so that rows keep their order among themselves.
const SORT_BIAS_M = 18;
const [, AWNING_RISE, AWNING_RUN] = normalizeVector([0, 0.7, AWNING.reachM]);

interface HouseRow {
  houses: House[];
  widthM: number;
  /** Of the facades. */
  shade: number;
  /** The ends that face a side street or an open space: -1 for the left, seen from the road, and 1 for the right. */
  cornerSigns: number[];
}

function createCornerPlanes(house: House, x: number, sign: number): Plane[] {
  const xAxis = sign > 0 ? FORWARD : BACKWARD;
  const shade = SIDE_WALL_SHADE;
  return [
    createPlane({ origin: [x, 0, 0], xAxis, shade }, (painter) => paintCornerWall(painter, house)),
    createPlane(
      {
        origin: [x + sign * AWNING.reachM, AWNING.frontHeightM, 0],
        xAxis,
        yAxis: [-sign * AWNING_RUN, AWNING_RISE, 0],
        shade,
        maxDepthM: DEPTHS.awningM,
        isDecoration: true,
      },
      (painter) =>
        getCornerFronts(house).forEach((front) => paintAwning(painter, front, AWNING.slopeLengthM)),
    ),
  ];
}

/** Returns the walls that face towards `sign` along x, from the farthest to the nearest. */
function createSideWalls({ houses, cornerSigns }: HouseRow, sign: number): Plane[] {
  const walls = houses.map((house, index) => {
    const neighbor: House | undefined = houses[index + sign];
    const x = sign > 0 ? house.x + house.widthM : house.x;
    if (!neighbor && cornerSigns.includes(sign)) return createCornerPlanes(house, x, sign);
    if (neighbor && neighbor.heightM >= house.heightM) return [];
    const bottomM = neighbor ? neighbor.heightM - 0.3 : 0;
    return createPlane(
      {
        origin: [x, 0, 0],
        xAxis: sign > 0 ? FORWARD : BACKWARD,
        shade: SIDE_WALL_SHADE,
        maxDepthM: neighbor ? DEPTHS.roofStepM : Infinity,
      },
      (painter) => paintSideWall(painter, house, bottomM),
    );
  });
  return (sign > 0 ? walls : walls.reverse()).flat();
}

function createBackWall({ houses }: HouseRow): Plane {
  return createPlane({ origin: [0, 0, -FACADE_Z], xAxis: LEFT, shade: 0.5 }, (painter) => {
    for (const { x, widthM, heightM, wallColor } of houses) {
      painter.fillRect({ x: -x - widthM, y: 0, width: widthM + 0.05, height: heightM }, wallColor);
    }
  });
}

function createStreetFront({ houses, shade }: HouseRow): Plane[] {
  const awningZ = FACADE_Z - AWNING.reachM;
  const planes = [
    createPlane({ origin: [0, 0, FACADE_Z], shade, minDepthM: DEPTHS.detailM }, (painter) =>
      houses.forEach((house) => paintFacade(painter, house, { isDetailed: false })),
    ),
    createPlane({ origin: [0, 0, FACADE_Z], shade, maxDepthM: DEPTHS.detailM }, (painter) =>
      paintDetailedFacades(painter, houses),
    ),
    createPlane(
      {
        origin: [0, AWNING.frontHeightM, awningZ],
        yAxis: [0, AWNING_RISE, AWNING_RUN],
        shade: shade / 2,
        maxDepthM: DEPTHS.awningM,
        isDecoration: true,
      },
      (painter) => houses.forEach((house) => paintAwning(painter, house, AWNING.slopeLengthM)),
    ),
    createPlane(
      {
        origin: [0, AWNING.frontHeightM - AWNING.valanceM, awningZ],
        shade: (1 + shade) / 2,
        maxDepthM: DEPTHS.valanceM,
        isDecoration: true,
      },
      (painter) => houses.forEach((house) => paintAwning(painter, house, AWNING.valanceM + 0.02)),
    ),
  ];
  if (houses.some(({ front }) => front === 'balcony')) {
    planes.push(
      createPlane(
        { origin: [0, 0, FACADE_Z - BALCONY_REACH_M], shade, maxDepthM: DEPTHS.detailM, isDecoration: true },
        (painter) => houses.forEach((house) => paintBalconies(painter, house)),
      ),
    );
  }
  return planes;
}

export function createHouseRowModel(row: HouseRow): Model {
  return {
    widthM: row.widthM,
    lengthM: HOUSE.depthM,
    sortBiasM: SORT_BIAS_M,
    planes: [
      ...createSideWalls(row, -1),
      ...createSideWalls(row, 1),
      createBackWall(row),
      ...createStreetFront(row),
    ],
  };
}
