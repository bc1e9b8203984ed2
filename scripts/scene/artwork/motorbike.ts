import times from 'lodash/times';

import { type Color, mixColors } from '../../../src/scene/graphics/color';
import { type Capsule, mirrorCapsules } from './capsules';
import { SKIN_COLOR, TROUSERS_COLOR } from './person';

const TYRE_COLOR = '#252836';

export const MOTORBIKE_FOOTPRINT = { widthM: 0.95, lengthM: 2.2 };

interface RiderColors {
  shirt: Color;
  helmet: Color;
}

function createWheel(z: number): Capsule[] {
  const spokes = times(6, (index): Capsule => {
    const offsetY = 0.18 * Math.cos((index * Math.PI) / 6);
    const offsetZ = 0.18 * Math.sin((index * Math.PI) / 6);
    return {
      from: [0, 0.26 + offsetY, z + offsetZ],
      to: [0, 0.26 - offsetY, z - offsetZ],
      diameterM: 0.17,
      color: TYRE_COLOR,
    };
  });
  return [...spokes, ...mirrorCapsules([{ from: [0.05, 0.22, z], diameterM: 0.17, color: '#b9c0cc' }])];
}

export function createScooter(color: Color, { isRunning }: { isRunning: boolean }): Capsule[] {
  const kind = isRunning ? 'lamp' : undefined;
  return [
    ...createWheel(-0.66),
    ...createWheel(0.66),
    { from: [0, 0.58, -0.64], to: [0, 0.52, -0.15], diameterM: 0.42, color },
    { from: [0, 0.78, -0.62], to: [0, 0.75, -0.05], diameterM: 0.24, color: '#3a3040' },
    { from: [0, 0.3, -0.1], to: [0, 0.3, 0.4], diameterM: 0.22, color },
    { from: [0, 0.52, 0.55], to: [0, 0.86, 0.48], diameterM: 0.36, color },
    { from: [-0.36, 1.05, 0.42], to: [0.36, 1.05, 0.42], diameterM: 0.07, color: TYRE_COLOR },
    { from: [-0.06, 0.64, -0.86], to: [0.06, 0.64, -0.86], diameterM: 0.11, color: '#e8362e', kind },
    { from: [0, 0.98, 0.62], diameterM: 0.18, color: '#fffbe0', kind },
    { from: [-0.04, 0.46, -0.92], to: [0.04, 0.46, -0.92], diameterM: 0.12, color: '#ffffff' },
    ...mirrorCapsules([
      { from: [0.24, 1.06, 0.44], to: [0.33, 1.26, 0.44], diameterM: 0.025, color: TYRE_COLOR },
      { from: [0.35, 1.28, 0.44], diameterM: 0.1, color: '#cfd8e6' },
    ]),
  ];
}

/** `z` is the position of the seat. */
export function createRider({ shirt, helmet }: RiderColors, z = -0.22): Capsule[] {
  return [
    { from: [0, 0.98, z - 0.03], to: [0, 1.26, z + 0.08], diameterM: 0.44, color: shirt },
    { from: [0, 1.56, z + 0.19], diameterM: 0.25, color: SKIN_COLOR },
    { from: [0, 1.66, z + 0.13], diameterM: 0.33, color: helmet },
    ...mirrorCapsules([
      {
        from: [0.21, 1.33, z + 0.1],
        to: [0.33, 1.08, z + 0.58],
        diameterM: 0.13,
        color: mixColors(shirt, '#303050', 0.15),
      },
      { from: [0.14, 0.84, z], to: [0.26, 0.78, z + 0.42], diameterM: 0.18, color: TROUSERS_COLOR },
      { from: [0.26, 0.76, z + 0.42], to: [0.23, 0.4, z + 0.36], diameterM: 0.15, color: TROUSERS_COLOR },
    ]),
  ];
}

/** A heap of flowers or fruit on the rack. */
export function createLoad(colors: Color[]): Capsule[] {
  const goldenAngleRad = 2.4;
  return times(13, (index) => {
    const radiusM = 0.11 * Math.sqrt(index);
    const angleRad = index * goldenAngleRad;
    return {
      from: [Math.cos(angleRad) * radiusM, 1.25 - radiusM * 0.8, -0.72 + Math.sin(angleRad) * radiusM * 0.55],
      diameterM: 0.24,
      color: colors[index % colors.length],
    };
  });
}
