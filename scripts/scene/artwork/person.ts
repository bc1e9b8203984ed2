import { type Color, mixColors } from '../../../src/scene/graphics/color';
import type { Capsule } from './capsules';

export const SKIN_COLOR = '#eab68c';
export const TROUSERS_COLOR = '#33456b';
export const PERSON_FOOTPRINT = { widthM: 0.8, lengthM: 0.9 };

const HAIR_COLOR = '#2c2634';
const HALF_STRIDE_M = 0.3;

export interface PersonStyle {
  shirt: Color;
  trousers?: Color;
  hat?: 'conical' | 'hardHat';
  backpack?: Color;
}

function createLimbs(
  { shirt, trousers = TROUSERS_COLOR }: PersonStyle,
  sideSign: number,
  phaseRad: number,
): Capsule[] {
  const strideM = sideSign * HALF_STRIDE_M * Math.sin(phaseRad);
  const x = sideSign * 0.1;
  const knee = [x, 0.48, strideM * 0.55 + 0.04] as const;
  return [
    { from: [x, 0.86, 0], to: knee, diameterM: 0.19, color: trousers },
    { from: knee, to: [x, 0.12, strideM], diameterM: 0.16, color: trousers },
    { from: [x, 0.06, strideM], to: [x, 0.06, strideM + 0.12], diameterM: 0.12, color: HAIR_COLOR },
    {
      from: [sideSign * 0.24, 1.32, 0],
      to: [sideSign * 0.28, 0.96, -strideM * 0.7],
      diameterM: 0.13,
      color: mixColors(shirt, '#303050', 0.16),
    },
    { from: [sideSign * 0.29, 0.87, -strideM * 0.85], diameterM: 0.11, color: SKIN_COLOR },
  ];
}

function createHeadwear({ hat }: PersonStyle): Capsule {
  if (hat === 'conical') return { from: [0, 1.7, 0], diameterM: 0.66, color: '#f6e2a8', kind: 'cone' };
  if (hat === 'hardHat')
    return { from: [0, 1.72, -0.03], to: [0, 1.71, 0.03], diameterM: 0.27, color: '#ffd23f' };
  return { from: [0, 1.67, -0.04], diameterM: 0.27, color: HAIR_COLOR };
}

/** `phaseRad` is the position in a walking cycle; 0 stands still. */
export function createPerson(style: PersonStyle, phaseRad = 0): Capsule[] {
  const capsules: Capsule[] = [
    ...createLimbs(style, -1, phaseRad),
    ...createLimbs(style, 1, phaseRad),
    { from: [0, 0.98, 0], to: [0, 1.27, 0.01], diameterM: 0.39, color: style.shirt },
    { from: [0, 1.6, 0.03], diameterM: 0.26, color: SKIN_COLOR },
    createHeadwear(style),
  ];
  if (style.backpack)
    capsules.push({ from: [0, 1.05, -0.24], to: [0, 1.25, -0.24], diameterM: 0.28, color: style.backpack });
  return capsules;
}
