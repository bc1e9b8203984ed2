import type { Color } from '../../../../src/scene/graphics/color';
import type { SpriteArtwork } from '../../types';
import { type Capsule, createFigure, mirrorCapsules } from '../capsules';
import { createPerson, PERSON_FOOTPRINT, SKIN_COLOR, TROUSERS_COLOR } from '../person';

const HAT = { diameterM: 0.72, color: '#f6e2a8', kind: 'cone' } as const;
const VIEW = { pixelsPerM: 56, footprint: PERSON_FOOTPRINT };

/** A child who sits on a buffalo's back. */
export const HERDER: Capsule[] = [
  ...mirrorCapsules([
    { from: [0.14, 1.58, -0.05], to: [0.5, 1.15, 0.12], diameterM: 0.15, color: TROUSERS_COLOR },
    { from: [0.2, 1.94, -0.05], to: [0.2, 1.7, 0.22], diameterM: 0.1, color: SKIN_COLOR },
  ]),
  { from: [0, 1.68, -0.08], to: [0, 1.9, -0.06], diameterM: 0.34, color: '#e2453a' },
  { from: [0, 2.17, -0.03], diameterM: 0.24, color: SKIN_COLOR },
  { ...HAT, from: [0, 2.27, -0.03] },
];

export function createStoopingFarmer(shirt: Color, azimuthDeg: number): SpriteArtwork {
  const capsules: Capsule[] = [
    ...mirrorCapsules([
      { from: [0.11, 0.8, -0.2], to: [0.17, 0.42, -0.06], diameterM: 0.21, color: TROUSERS_COLOR },
      { from: [0.17, 0.36, -0.06], to: [0.17, 0.06, -0.14], diameterM: 0.13, color: SKIN_COLOR },
      { from: [0.22, 0.95, 0.3], to: [0.16, 0.56, 0.44], diameterM: 0.13, color: shirt },
      { from: [0.15, 0.46, 0.47], diameterM: 0.11, color: SKIN_COLOR },
      { from: [0.14, 0.38, 0.48], to: [0.14, 0.12, 0.54], diameterM: 0.11, color: '#5fb04c' },
    ]),
    { from: [0, 0.9, -0.14], to: [0, 1.02, 0.24], diameterM: 0.39, color: shirt },
    { from: [0, 1.06, 0.53], diameterM: 0.25, color: SKIN_COLOR },
    { ...HAT, from: [0, 1.14, 0.56] },
  ];
  return createFigure(capsules, { ...VIEW, azimuthDeg });
}

/** Carries two sheaves on a shoulder pole. */
export function createCarryingFarmer(shirt: Color, azimuthDeg: number): SpriteArtwork {
  const sheaves = [-0.8, 0.8].flatMap((z): Capsule[] => [
    { from: [0.18, 1.42, z], to: [0.18, 0.9, z], diameterM: 0.03, color: '#6d4c40' },
    { from: [0.18, 0.76, z], to: [0.18, 0.62, z], diameterM: 0.5, color: '#eebc42' },
  ]);
  const pole: Capsule = {
    from: [0.18, 1.44, -0.9],
    to: [0.18, 1.44, 0.9],
    diameterM: 0.06,
    color: '#c9985c',
  };
  return createFigure([...createPerson({ shirt, hat: 'conical' }, 1), pole, ...sheaves], {
    ...VIEW,
    azimuthDeg,
  });
}

export function createVillager(shirt: Color, azimuthDeg: number): SpriteArtwork {
  return createFigure(createPerson({ shirt, hat: 'conical' }, 0.6), {
    azimuthDeg,
    pixelsPerM: 54,
    footprint: PERSON_FOOTPRINT,
  });
}

export const VILLAGERS = [createVillager('#22a8a0', 60), createVillager('#f78fb0', 130)];
