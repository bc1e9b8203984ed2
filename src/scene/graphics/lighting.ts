// Light is multiplied into colours when they are painted, so that lamps, windows and signs can stay bright.
import { interpolate } from '../interpolation';
import type { Color, Light } from './color';

const DAY = { lit: { red: 1, green: 0.985, blue: 0.95 }, shaded: { red: 0.78, green: 0.77, blue: 0.87 } };
const NIGHT = { lit: { red: 0.42, green: 0.39, blue: 0.58 }, shaded: { red: 0.27, green: 0.27, blue: 0.48 } };

/** At night, the light on whatever a driver must see: markings, vehicles, cones and marker posts. */
export const HEADLIGHT: Light = { red: 0.74, green: 0.7, blue: 0.78 };

/** The sun stands behind the driver's left shoulder. A shadow moves this far for each metre of height. */
export const SHADOW_OFFSET = { rightM: 0.52, forwardM: 0.36 };
export const SHADOW_COLOR: Color = '#2b2a6630';

/** `shade` runs from 0, facing the sun or the moon, to 1. */
export function getAmbientLight(isNight: boolean, shade = 0): Light {
  const { lit, shaded } = isNight ? NIGHT : DAY;
  return {
    red: interpolate(lit.red, shaded.red, shade),
    green: interpolate(lit.green, shaded.green, shade),
    blue: interpolate(lit.blue, shaded.blue, shade),
  };
}
