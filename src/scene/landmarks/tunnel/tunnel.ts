import { getAxisOffset, getHalfWidth } from '../../../road/crossSection';
import { paintEdge } from '../../carriageway/edges';
import { addMedianBarrier, hasRoomForBarrier } from '../../settings/expressway/medianBarrier';
import type { LandmarkScenery, Stretch } from '../../world/types';
import { BORE } from './bore';
import { addLining } from './lining';
import { addPortal } from './portal';

const WALKWAY = {
  kerb: [{ widthM: 0.22, color: '#ffe9b8' }],
  verge: [{ widthM: BORE.walkwayM + 0.6, color: '#c4b4a4' }],
};

function addLampLight(stretch: Stretch): void {
  const { profile } = stretch.section;
  const { x, z } = stretch.getPose(stretch.lengthM / 2, getAxisOffset(profile));
  const pool = { x, y: z, radius: getHalfWidth(profile) + 3, radiusY: stretch.lengthM / 2 };
  stretch.paintGround('overlay', (painter) => painter.fillGlow(pool, '#ffc07058'));
}

export const tunnel: LandmarkScenery = {
  replacedSides: ['left', 'right'],
  groundLight: { red: 0.8, green: 0.69, blue: 0.6 },
  decorateStretch(stretch) {
    for (const roadside of Object.values(stretch.roadsides)) paintEdge(roadside, WALKWAY);
    addLining(stretch);
    addLampLight(stretch);
    if (hasRoomForBarrier(stretch)) addMedianBarrier(stretch, { hasGlareScreen: false });
    if (stretch.index === 0) addPortal(stretch);
  },
};
