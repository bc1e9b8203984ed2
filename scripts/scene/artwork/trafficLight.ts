import times from 'lodash/times';

import { type Color, mixColors, setOpacity } from '../../../src/scene/graphics/color';
import { TRAFFIC_LIGHT_HEAD } from '../../../src/scene/signs/trafficLightHead';
import type { SheetArtwork, SpriteArtwork } from '../types';
import { createLabel } from './label';

const PIXELS_PER_M = 66;
const HOUSING_COLOR = '#1f2433';
const COLORS = { red: '#ff4b40', yellow: '#ffc233', green: '#2df59a' };
const { widthM, heightM, lampRadiusM, lampXs, digitWidthM } = TRAFFIC_LIGHT_HEAD;

const lightHousing: SpriteArtwork = {
  bounds: { x: -widthM / 2 - 0.1, y: -heightM / 2 - 0.1, width: widthM + 0.2, height: heightM + 0.2 },
  pixelsPerM: PIXELS_PER_M,
  paint: (painter) =>
    painter.paintEmissive(() => {
      const getOutline = (insetM: number) => ({
        x: insetM - widthM / 2,
        y: insetM - heightM / 2,
        width: widthM - 2 * insetM,
        height: heightM - 2 * insetM,
        radius: 0.44 - insetM,
      });
      painter.fillRoundRect(getOutline(0), painter.isNight ? '#8d88a8' : '#fff6e4');
      painter.fillRoundRect(getOutline(0.08), HOUSING_COLOR);
      painter.fillRect({ x: 0.84, y: -0.5, width: 0.04, height: 1 }, '#566274');
      for (const name of ['red', 'yellow', 'green'] as const) {
        painter.fillOval(
          { x: lampXs[name], y: 0, radius: lampRadiusM },
          mixColors(COLORS[name], HOUSING_COLOR, 0.82),
        );
      }
    }),
};

export function createLamp(color: Color, radius: number): SpriteArtwork {
  const glowRadius = radius + 0.6;
  return {
    bounds: { x: -glowRadius, y: -glowRadius, width: 2 * glowRadius, height: 2 * glowRadius },
    pixelsPerM: PIXELS_PER_M,
    paint(painter) {
      painter.fillGlow({ x: 0, y: 0, radius: glowRadius }, setOpacity(color, 0.8));
      painter.paintEmissive(() => painter.fillOval({ x: 0, y: 0, radius }, color));
      painter.fillGlow({ x: 0, y: 0, radius }, '#ffffff70');
    },
  };
}

function createDigits(color: Color): SpriteArtwork[] {
  return times(10, (digit) =>
    createLabel(String(digit), {
      widthM: digitWidthM + 0.1,
      capHeightM: 0.8,
      color,
      pixelsPerM: PIXELS_PER_M,
    }),
  );
}

export const TRAFFIC_LIGHT_ARTWORK = {
  lightHousing,
  redLamp: createLamp(COLORS.red, lampRadiusM),
  yellowLamp: createLamp(COLORS.yellow, lampRadiusM),
  greenLamp: createLamp(COLORS.green, lampRadiusM),
  redDigits: createDigits(COLORS.red),
  yellowDigits: createDigits(COLORS.yellow),
  greenDigits: createDigits(COLORS.green),
} satisfies SheetArtwork;
