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

function addPlaza(site: LandmarkSite, laneCentersM: number[]): void {
  const { medianM } = site.section.profile;
  const origin = site.getPose(0, 0);
  const along = { y: -PLAZA.halfLengthM, height: 2 * PLAZA.halfLengthM };
  const leftM = site.getEdge('left', 0);
  paintGroundAt(site, 'road', origin, (painter) => {
    fillBoxArea(painter, { ...along, x: leftM, width: -leftM - medianM }, PLAZA.color);
    fillBoxArea(painter, { ...along, x: 0, width: site.getEdge('right', 0) }, PLAZA.color);
  });
  paintGroundAt(site, 'lines', origin, (painter) =>
    painter.paintReflective(() =>
      laneCentersM.forEach((centerM) => paintIsland(painter, getIslandOffset(centerM))),
    ),
  );
  addRumbleStrips(site, RUMBLE_STRIP_POSITIONS_M);
}

function addIslandProps(site: LandmarkSite, laneCenterM: number): void {
  const getPose = (alongM: number) => site.getPose(alongM, getIslandOffset(laneCenterM));
  const { maxDepthM } = BARRIER;
  site.addProp(createBooth(getPose(0)));
  site.addProp(createBillboard(CROSSINGS_SPRITES.boomPedestal, getPose(BARRIER.alongM), { maxDepthM }));
  addLightPool(site, site.getPose(-2, laneCenterM), 6);
}

function addBarriers(site: LandmarkSite, laneCentersM: number[]): void {
  const atM = site.section.startM + site.section.lengthM / 2 + BARRIER.alongM;
  const barriers = laneCentersM.map((lateralM) => ({
    atM,
    lateralM,
    getBoom: createBoom({
      ...BARRIER,
      pose: site.getPose(BARRIER.alongM, getIslandOffset(lateralM)),
      tipSide: lateralM > 0 ? 'left' : 'right',
    }),
  }));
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
    addPlaza(site, laneCentersM);
    for (const centerM of laneCentersM) addIslandProps(site, centerM);
    addBarriers(site, laneCentersM);
    site.addProp(createModelProp(canopy, center));
    addSlabShadow(site, center, { ...CANOPY, widthM: canopy.widthM });
  },
};
