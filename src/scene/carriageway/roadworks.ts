import { getLaneCenter, LANE_WIDTH_M } from '../../road/crossSection';
import { ROAD_SPRITES } from '../assets.generated';
import { createBillboard, createPanel } from '../props/spriteProps';
import { fillBand, getEvenPositions } from '../world/course';
import type { Stretch } from '../world/types';

const CONE_SPACING_M = 4.5;
const CONE_OFFSET_M = LANE_WIDTH_M / 2 - 0.3;
const BARRIER_INSET_M = 0.3;
const TRENCH_MARGIN_M = 2;
const SOIL_LAYERS = [
  { halfWidthM: 1.05, color: '#c29a6e' },
  { halfWidthM: 0.55, color: '#8a6a52' },
];

function closeLane(stretch: Stretch, lane: number): void {
  const { section, strip, index, startM, lengthM } = stretch;
  const centerM = getLaneCenter(lane);
  const isFirst = index === 0;
  const isLast = startM + 1.5 * lengthM > strip.lengthM;
  stretch.paintGround('overlay', (painter) => {
    const range = {
      startM: isFirst ? TRENCH_MARGIN_M : 0,
      endM: isLast ? lengthM - TRENCH_MARGIN_M : lengthM,
    };
    for (const { halfWidthM, color } of SOIL_LAYERS) {
      fillBand(
        painter,
        stretch,
        { ...range, fromOffsetM: centerM - halfWidthM, toOffsetM: centerM + halfWidthM },
        color,
      );
    }
  });
  for (const sign of [-1, 1]) {
    const neighborLane = lane + sign;
    if (neighborLane === strip.from.lanes || section.closedLanes.includes(neighborLane)) continue;
    for (const alongM of getEvenPositions(stretch, CONE_SPACING_M)) {
      stretch.addProp(
        createBillboard(ROAD_SPRITES.cone, stretch.getPose(alongM, centerM + sign * CONE_OFFSET_M)),
      );
    }
  }
  if (isFirst) stretch.addProp(createPanel(ROAD_SPRITES.barrier, stretch.getPose(BARRIER_INSET_M, centerM)));
  if (isLast)
    stretch.addProp(createPanel(ROAD_SPRITES.barrier, stretch.getPose(lengthM - BARRIER_INSET_M, centerM)));
  const work = index % 2 ? ROAD_SPRITES.soilHeap : ROAD_SPRITES.roadWorker;
  stretch.addProp(createBillboard(work, stretch.getPose(lengthM / 2, centerM)));
}

export function addRoadworks(stretch: Stretch): void {
  for (const lane of stretch.section.closedLanes) closeLane(stretch, lane);
}
