import { CITY_SPRITES, SUBURB_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { fillPolyline, getParabolaPoints } from '../../landmarks/parts/lines';
import { LANDMARK_COLORS } from '../../landmarks/parts/palette';
import { createBillboard } from '../../props/spriteProps';
import type { Roadside } from '../../world/types';
import { addFence } from '../fence';
import { WIRE_HEIGHTS_M } from './dimensions';

const SETBACK_M = 1;
const POLE = { maxDepthM: 125 };
const WIRE = { widthM: 0.045, sagM: 0.45, segmentCount: 6, maxDepthM: 105, sortBiasM: 7 };
const FLAG = { reachM: 0.95, scale: 0.88, elevationM: -0.6, maxDepthM: 80, isDecoration: true };
const PROBABILITIES = { loudspeakers: 0.2, flag: 0.3 };

function paintWires(painter: Painter, lengthM: number): void {
  WIRE_HEIGHTS_M.forEach((y, index) => {
    const riseM = -WIRE.sagM * (1 + index / 3);
    const points = getParabolaPoints({
      from: [0, y],
      to: [lengthM, y],
      riseM,
      segmentCount: WIRE.segmentCount,
    });
    fillPolyline(painter, points, WIRE.widthM, LANDMARK_COLORS.wire);
  });
}

/** Adds one span. Both of its ends have a pole, because the next roadside may have no span. */
export function addPowerLine(lot: Roadside): void {
  const { random, lengthM } = lot;
  const { utilityPole, loudspeakers } = SUBURB_SPRITES;
  addFence(lot, {
    setbackM: SETBACK_M,
    sortBiasM: WIRE.sortBiasM,
    maxDepthM: WIRE.maxDepthM,
    paint: paintWires,
  });
  for (const alongM of [0, lengthM])
    lot.addProp(createBillboard(utilityPole, lot.getPose(alongM, SETBACK_M), POLE));
  if (random() < PROBABILITIES.loudspeakers) {
    lot.addProp(createBillboard(loudspeakers, lot.getPose(0, SETBACK_M), { ...POLE, isDecoration: true }));
  } else if (random() < PROBABILITIES.flag) {
    lot.addProp(createBillboard(CITY_SPRITES.leftFlag, lot.getPose(0, SETBACK_M - FLAG.reachM), FLAG));
  }
}
