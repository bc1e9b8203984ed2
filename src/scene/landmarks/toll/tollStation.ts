import { LANE_WIDTH_M } from '../../../road/crossSection';
import { CROSSINGS_SPRITES } from '../../assets.generated';
import { createModelProp } from '../../props/model';
import { createBillboard } from '../../props/spriteProps';
import type { LandmarkScenery, LandmarkSite } from '../../world/types';
import { createBoom } from '../parts/boom';
import { addLightPool, addRumbleStrips, addSlabShadow, paintGroundAt } from '../parts/ground';
import { getLaneCenters } from '../parts/lanes';
import { fillBoxArea } from '../parts/painting';
import { getSpan, VERGE_CLEARANCE_M } from '../parts/span';
import { getBarrierOpenRatio } from './barrierState';
import { createBooth, paintIsland } from './booth';
import { CANOPY, createCanopyModel } from './canopy';

const PLAZA = { halfLengthM: 13, color: '#8c8d9e' };
// A barrier stands on the near side of its booth, where the player sees all of it.
const BARRIER = { alongM: -3.4, lengthM: 2.7, thicknessM: 0.17, maxDepthM: 110, sensorRangeM: 36 };
const RUMBLE_STRIP_POSITIONS_M = [-26, -19];

/** Each lane has its island on its driver's right. */
function getIslandOffset(laneCenterM: number): number {
  return laneCenterM + (Math.sign(laneCenterM) * LANE_WIDTH_M) / 2;
}

function addPlaza(site: LandmarkSite): void {
  const { medianM } = site.section.profile;
  const origin = site.getPose(0, 0);
  const along = { y: -PLAZA.halfLengthM, height: 2 * PLAZA.halfLengthM };
  const leftM = site.getEdge('left', 0);
  paintGroundAt(site, 'road', origin, (painter) => {
    fillBoxArea(painter, { ...along, x: leftM, width: -leftM - medianM }, PLAZA.color);
    fillBoxArea(painter, { ...along, x: 0, width: site.getEdge('right', 0) }, PLAZA.color);
  });
  addRumbleStrips(site, RUMBLE_STRIP_POSITIONS_M);
}

function addIslands(site: LandmarkSite, laneCentersM: number[]): void {
  const offsetsM = laneCentersM.map(getIslandOffset);
  if (site.section.profile.medianM === 0) offsetsM.push(0);
  for (const offsetM of offsetsM) site.addProp(createBooth(site.getPose(0, offsetM)));
  paintGroundAt(site, 'lines', site.getPose(0, 0), (painter) =>
    painter.paintReflective(() => offsetsM.forEach((offsetM) => paintIsland(painter, offsetM))),
  );
}

function addBarriers(site: LandmarkSite, laneCentersM: number[]): void {
  const { alongM, maxDepthM } = BARRIER;
  const atM = site.section.startM + site.section.lengthM / 2 + alongM;
  const barriers = laneCentersM.map((lateralM) => {
    const pose = site.getPose(alongM, getIslandOffset(lateralM));
    return {
      atM,
      lateralM,
      pose,
      getBoom: createBoom({ ...BARRIER, pose, tipSide: lateralM > 0 ? 'left' : 'right' }),
    };
  });
  for (const { pose } of barriers)
    site.addProp(createBillboard(CROSSINGS_SPRITES.boomPedestal, pose, { maxDepthM }));
  site.addAnimation(({ simulation: { car, vehicles } }) => {
    const nearbyVehicles = [car, ...vehicles].filter(
      ({ distanceM }) => Math.abs(distanceM - atM) < BARRIER.sensorRangeM,
    );
    return barriers.map((barrier) => barrier.getBoom(getBarrierOpenRatio(barrier, nearbyVehicles)));
  });
}

export const tollStation: LandmarkScenery = {
  plot: { lengthM: 80, leftM: VERGE_CLEARANCE_M, rightM: VERGE_CLEARANCE_M },
  decorateSite(site) {
    const { profile } = site.section;
    const { center } = getSpan(site);
    const laneCentersM = getLaneCenters(profile);
    const canopy = createCanopyModel(profile, laneCentersM);
    addPlaza(site);
    addIslands(site, laneCentersM);
    for (const centerM of laneCentersM) addLightPool(site, site.getPose(-2, centerM), 6);
    addBarriers(site, laneCentersM);
    site.addProp(createModelProp(canopy, center));
    addSlabShadow(site, center, { ...CANOPY, widthM: canopy.widthM });
  },
};
