import type { SkColor } from '@shopify/react-native-skia';

import { interpolate } from '../interpolation';

/** `#rrggbb` or `#rrggbbaa`. */
export type Color = string;

/** Multiplies the channels of a colour, each by at most 1: the native binding draws a channel above 1 as black. */
export interface Light {
  red: number;
  green: number;
  blue: number;
}

export const FULL_LIGHT: Light = { red: 1, green: 1, blue: 1 };

const RGB_LENGTH = '#rrggbb'.length;
const CHANNEL_MAX = 255;

export function toSkiaColor(color: Color, light = FULL_LIGHT): SkColor {
  const rgb = parseInt(color.slice(1, RGB_LENGTH), 16);
  const channels = new Float32Array(4);
  channels[0] = ((rgb >> 16) * light.red) / CHANNEL_MAX;
  channels[1] = (((rgb >> 8) & CHANNEL_MAX) * light.green) / CHANNEL_MAX;
  channels[2] = ((rgb & CHANNEL_MAX) * light.blue) / CHANNEL_MAX;
  channels[3] = color.length > RGB_LENGTH ? parseInt(color.slice(RGB_LENGTH), 16) / CHANNEL_MAX : 1;
  return channels;
}

function formatChannel(value: number): string {
  return Math.round(value * CHANNEL_MAX)
    .toString(16)
    .padStart(2, '0');
}

/** Returns the opaque colour at `ratio` from `from` to `to`. */
export function mixColors(from: Color, to: Color, ratio: number): Color {
  const fromChannels = toSkiaColor(from);
  const toChannels = toSkiaColor(to);
  const mixChannel = (index: number) =>
    formatChannel(interpolate(fromChannels[index], toChannels[index], ratio));
  return `#${mixChannel(0)}${mixChannel(1)}${mixChannel(2)}`;
}

export function setOpacity(color: Color, opacity: number): Color {
  return color.slice(0, RGB_LENGTH) + formatChannel(opacity);
}
