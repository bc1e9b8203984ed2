import times from 'lodash/times';

import type { Color } from '../../../src/scene/graphics/color';
import { RIDER_AZIMUTHS_DEG } from '../../../src/scene/traffic/riderViews';
import { type Capsule, createFigure } from '../artwork/capsules';
import { createLoad, createRider, createScooter, MOTORBIKE_FOOTPRINT } from '../artwork/motorbike';
import { createPerson, PERSON_FOOTPRINT, type PersonStyle } from '../artwork/person';
import type { SheetArtwork, SpriteArtwork } from '../types';

const WALK_FRAME_COUNT = 8;
// Only the riders that the car overtakes stay near the camera for long.
const REAR_VIEW = { maxAzimuthDeg: 25, pixelsPerM: 100 };
const OTHER_PIXELS_PER_M = 54;

function createRiderViews(scooterColor: Color, passengers: Capsule[]): SpriteArtwork[] {
  const capsules = [...createScooter(scooterColor, { isRunning: true }), ...passengers];
  return RIDER_AZIMUTHS_DEG.map((azimuthDeg) => {
    const pixelsPerM = azimuthDeg < REAR_VIEW.maxAzimuthDeg ? REAR_VIEW.pixelsPerM : OTHER_PIXELS_PER_M;
    return createFigure(capsules, { azimuthDeg, pixelsPerM, scale: 1.06, footprint: MOTORBIKE_FOOTPRINT });
  });
}

function createWalkFrames(style: PersonStyle, scale: number): SpriteArtwork[] {
  return times(WALK_FRAME_COUNT, (index) =>
    createFigure(createPerson(style, (2 * Math.PI * index) / WALK_FRAME_COUNT), {
      azimuthDeg: -100,
      pixelsPerM: 64,
      scale,
      footprint: PERSON_FOOTPRINT,
    }),
  );
}

export default {
  commuter: createRiderViews('#e2453a', createRider({ shirt: '#fff3dc', helmet: '#ffc233' })),
  courier: createRiderViews('#f4efe6', createRider({ shirt: '#1fa862', helmet: '#1fa862' })),
  flowerSeller: createRiderViews('#ffc233', [
    ...createRider({ shirt: '#7fb8ee', helmet: '#e2453a' }),
    ...createLoad(['#ff6fa5', '#ffd23f', '#4cae5c', '#ffffff']),
  ]),
  student: createRiderViews('#38b8ac', createRider({ shirt: '#f78fb0', helmet: '#fff3dc' })),
  couple: createRiderViews('#7a62c9', [
    ...createRider({ shirt: '#3f8fe0', helmet: '#33456b' }, -0.16),
    ...createRider({ shirt: '#ffd44f', helmet: '#ff7fb0' }, -0.56),
  ]),
  worker: createRiderViews('#2f7fd0', createRider({ shirt: '#ff9a3c', helmet: '#ffffff' })),
  vendorWalking: createWalkFrames({ shirt: '#c86fc0', trousers: '#3a3040', hat: 'conical' }, 1.12),
  pupilWalking: createWalkFrames({ shirt: '#ffffff', backpack: '#e2453a' }, 0.9),
  clerkWalking: createWalkFrames({ shirt: '#ffc233' }, 1.16),
} satisfies SheetArtwork;
