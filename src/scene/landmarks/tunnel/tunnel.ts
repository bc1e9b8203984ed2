import { getAxisOffset, getHalfWidth } from '../../../road/crossSection';
import { paintEdge } from '../../carriageway/edges';
import { addMedianBarrier, hasRoomForBarrier } from '../../settings/expressway/medianBarrier';
import { fillBand } from '../../world/course';
import type { LandmarkScenery, Stretch } from '../../world/types';
import { paintGroundAt } from '../parts/ground';
import { BORE } from './bore';
import { addLining } from './lining';
import { addPortal } from './portal';

const CONCRETE_COLOR = '#c4b4a4';
const WALKWAY = {
  kerb: [{ widthM: 0.22, color: '#e6d2b4' }],
  verge: [{ widthM: BORE.walkwayM + 0.6, color: CONCRETE_COLOR }],
};
const MEDIAN_KERB_M = 0.2;

function addLampLight(stretch: Stretch, alongM: number): void {
  const { profile } = stretch.section;
  const pool = { x: 0, y: 0, radius: getHalfWidth(profile) + 3, radiusY: stretch.lengthM / 2 };
  paintGroundAt(stretch, 'overlay', stretch.getPose(alongM, getAxisOffset(profile)), (painter) =>
    painter.fillGlow(pool, '#ffc07050'),
  );
}

function addPavedMedian(stretch: Stretch): void {
  const lawn = { fromOffsetM: MEDIAN_KERB_M - stretch.section.profile.medianM, toOffsetM: -MEDIAN_KERB_M };
  stretch.paintGround('road', (painter) => fillBand(painter, stretch, lawn, CONCRETE_COLOR));
  addMedianBarrier(stretch, { hasGlareScreen: false });
}

export const tunnel: LandmarkScenery = {
  replacedSides: ['left', 'right'],
  groundLight: { red: 0.8, green: 0.72, blue: 0.65 },
  decorateStretch(stretch) {
    for (const roadside of Object.values(stretch.roadsides)) paintEdge(roadside, WALKWAY);
    addLining(stretch);
    addLampLight(stretch, stretch.lengthM);
    if (hasRoomForBarrier(stretch)) addPavedMedian(stretch);
    if (stretch.index > 0) return;
    addPortal(stretch);
    if (stretch.isNight) addLampLight(stretch, 0);
  },
};
