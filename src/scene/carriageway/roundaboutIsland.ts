import { offsetPose, type Pose } from '../../road/geometry';
import { ROUNDABOUT } from '../../road/layout/junctionShapes';
import { TREES_SPRITES } from '../assets.generated';
import type { Painter } from '../graphics/painter';
import { getOvalPoints } from '../graphics/shapes';
import { createBillboard } from '../props/spriteProps';
import { createArcCourse, fillBand } from '../world/course';
import type { Site } from '../world/types';
import { ROAD_COLORS } from './palette';

const KERB = { blockCount: 44, widthM: 0.55, stripeColor: '#e0402f' };
const FLOWER_BEDS = [
  { radiusM: ROUNDABOUT.islandRadiusM - 0.2, color: ROAD_COLORS.lawn },
  { radiusM: 6.4, color: '#ffd23f' },
  { radiusM: 5.4, color: '#f2709c' },
  { radiusM: 4.3, color: '#5aa650' },
];
const SHRUB_RING = { count: 7, radiusM: 3.3 };

function paintIsland(painter: Painter, center: Pose): void {
  const { islandRadiusM } = ROUNDABOUT;
  for (const { radiusM, color } of FLOWER_BEDS) {
    painter.fillArea(getOvalPoints({ x: center.x, y: center.z, radius: radiusM }, KERB.blockCount), color);
  }
  const lengthM = 2 * Math.PI * islandRadiusM;
  const rim = createArcCourse({
    start: offsetPose(center, -islandRadiusM),
    lengthM,
    curvature: 1 / islandRadiusM,
  });
  const blockM = lengthM / KERB.blockCount;
  painter.paintReflective(() => {
    for (let index = 0; index < KERB.blockCount; index++) {
      const block = {
        fromOffsetM: 0,
        toOffsetM: KERB.widthM,
        startM: index * blockM,
        endM: (index + 1) * blockM,
      };
      fillBand(painter, rim, block, index % 2 ? KERB.stripeColor : ROAD_COLORS.kerb);
    }
  });
}

export function addRoundaboutIsland(site: Site, center: Pose): void {
  site.paintGround('road', (painter) => paintIsland(painter, center));
  site.addProp(createBillboard(TREES_SPRITES.flameTree, center, { scale: 1.25 }));
  for (let index = 0; index < SHRUB_RING.count; index++) {
    const pose = offsetPose(
      { ...center, yawRad: (2 * Math.PI * index) / SHRUB_RING.count },
      SHRUB_RING.radiusM,
    );
    const shrub = TREES_SPRITES.shrubs[index % TREES_SPRITES.shrubs.length];
    site.addProp(createBillboard(shrub, pose, { scale: 0.7, isDecoration: true }));
  }
}
