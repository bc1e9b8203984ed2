import { pickItem, pickNumber } from '../../../src/content/random';
import { type Color, setOpacity } from '../../../src/scene/graphics/color';
import { SHOPS } from '../../../src/scene/settings/city/shops';
import { createFigure } from '../artwork/capsules';
import { FLAG_STAR } from '../artwork/flag';
import { GARLANDS } from '../artwork/garlands';
import { createLabel } from '../artwork/label';
import { createScooter, MOTORBIKE_FOOTPRINT } from '../artwork/motorbike';
import { STALLS } from '../artwork/stalls';
import type { SheetArtwork, SpriteArtwork } from '../types';

const CREAM = '#fff6e4';
const LETTERING_COLOR = '#fff8dc';
const LEAF_COLORS = ['#3f9d58', '#6dbb58'];

function createHangingSign({ name, color }: (typeof SHOPS)[number]): SpriteArtwork {
  return {
    bounds: { x: -1.05, y: 4.15, width: 2.1, height: 2.05 },
    pixelsPerM: 50,
    paint(painter) {
      if (painter.isNight) painter.fillGlow({ x: 0, y: 5.17, radius: 1.15 }, setOpacity(color, 1));
      painter.fillRect({ x: -1.05, y: 5.96, width: 2.1, height: 0.06 }, '#4a4658');
      painter.paintEmissive(() => {
        painter.fillRoundRect({ x: -0.74, y: 4.4, width: 1.48, height: 1.56, radius: 0.12 }, CREAM);
        painter.fillRoundRect({ x: -0.67, y: 4.47, width: 1.34, height: 1.42, radius: 0.07 }, color);
        name
          .split(' ')
          .forEach((text, line) =>
            painter.fillLabel(
              { text, y: 5.44 - line * 0.62, capHeight: 0.35, maxWidth: 1.16 },
              LETTERING_COLOR,
            ),
          );
      });
    },
  };
}

/** `reachSign` is the direction from the wall to the tip of the pole, along x. */
function createFlag(reachSign: number): SpriteArtwork {
  return {
    bounds: { x: -1.1, y: 4.9, width: 2.2, height: 2 },
    pixelsPerM: 56,
    paint: (painter) =>
      painter.paintTransformed({ scale: reachSign, scaleY: 1 }, () =>
        painter.paintReflective(() => {
          painter.fillPath('M-0.55 6.12L0.98 6.72L1.02 5.72Q0.6 5.4 0.2 5.38T-0.52 5.1Z', '#e0251f');
          painter.fillLine({ from: [-1.08, 5.92], to: [1.04, 6.76], width: 0.05 }, CREAM);
          painter.paintTransformed({ x: 0.23, y: 5.9, rotationRad: 0.3 }, () =>
            painter.fillPolygon(FLAG_STAR, '#ffe11f'),
          );
        }),
      ),
  };
}

function createBalcony(plantColors: Color[]): SpriteArtwork {
  return {
    bounds: { x: -1.9, y: -0.5, width: 3.8, height: 2.1 },
    pixelsPerM: 32,
    paint(painter, random) {
      painter.fillRect({ x: -1.7, y: -0.34, width: 3.4, height: 0.24 }, '#6a4a6060');
      painter.fillRect({ x: -1.8, y: -0.12, width: 3.6, height: 0.3 }, CREAM);
      painter.fillRect({ x: -1.8, y: 0.88, width: 3.6, height: 0.13 }, CREAM);
      for (let x = -1.8; x < 1.8; x += 0.58) painter.fillRect({ x, y: 0, width: 0.12, height: 0.9 }, CREAM);
      for (let index = 0; plantColors.length > 0 && index < 22; index++) {
        const leaf = {
          x: pickNumber(random, -1.5, 0.5),
          y: pickNumber(random, 0.4, 1.25),
          radius: pickNumber(random, 0.16, 0.3),
        };
        painter.fillOval(leaf, pickItem(random, plantColors));
      }
    },
  };
}

function createParkedBikes(azimuthDeg: number): SpriteArtwork[] {
  return ['#e2453a', '#f4efe6', '#2f7fd0', '#ffc233'].map((color) =>
    createFigure(createScooter(color, { isRunning: false }), {
      azimuthDeg,
      pixelsPerM: 70,
      footprint: MOTORBIKE_FOOTPRINT,
    }),
  );
}

export default {
  shopNames: SHOPS.map(({ name }) =>
    createLabel(name, { widthM: 3.8, capHeightM: 0.46, color: LETTERING_COLOR, pixelsPerM: 48 }),
  ),
  hangingSigns: SHOPS.map(createHangingSign),
  leftFlag: createFlag(1),
  rightFlag: createFlag(-1),
  balconies: [[], LEAF_COLORS, [...LEAF_COLORS, '#ee4f93', '#ff7fb0']].map(createBalcony),
  garlands: GARLANDS,
  stalls: STALLS,
  bikesFacingLeft: createParkedBikes(-72),
  bikesFacingRight: createParkedBikes(72),
} satisfies SheetArtwork;
