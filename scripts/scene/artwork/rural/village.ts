import { pickNumber } from '../../../../src/content/random';
import { type Color, mixColors } from '../../../../src/scene/graphics/color';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';
import { paintFoliage } from '../foliage';
import { paintCoconutPalm } from './palms';
import {
  paintArchedWall,
  paintCurvedRoof,
  paintNameBoard,
  paintPillar,
  paintRedLantern,
  TEMPLE_COLORS,
} from './temple';

export const VILLAGE_GATE: SpriteArtwork = {
  bounds: { x: -3.7, y: 0, width: 7.4, height: 6.6 },
  pixelsPerM: 36,
  paint: (painter) =>
    painter.paintReflective(() => {
      for (const x of [-3.6, 2.2]) {
        painter.fillRect({ x, y: 0, width: 1.4, height: 2 }, TEMPLE_COLORS.wall);
        painter.fillRect({ x: x - 0.1, y: 2, width: 1.6, height: 0.3 }, '#dc6a42');
      }
      paintArchedWall(painter, { widthM: 4.2, heightM: 4.9, archM: 2.1 });
      paintNameBoard(painter, 'LÀNG VĂN HÓA', { y: 4, widthM: 3.2 });
      paintCurvedRoof(painter, { y: 4.9, widthM: 6.2, riseM: 1.2 });
      for (const sign of [-1, 1]) {
        paintPillar(painter, sign * 2.3, 3.7);
        paintRedLantern(painter, [sign * 1.65, 2.9]);
      }
    }),
};

interface DistantHouse {
  x: number;
  floorCount: number;
  wallColor: Color;
  roofColor: Color;
}

function paintDistantHouse(painter: ArtPainter, { floorCount, wallColor, roofColor }: DistantHouse): void {
  const heightM = floorCount * 2.8;
  painter.fillRect({ x: -3.2, y: 0, width: 6.4, height: heightM }, wallColor);
  painter.fillRect({ x: 1.8, y: 0, width: 1.4, height: heightM }, '#2b2a6630');
  painter.fillPath(`M-3.8 ${heightM}h7.6l-1.9 1.8h-3.8Z`, roofColor);
  painter.fillPath(`M2 ${heightM}h1.8l-1.9 1.8Z`, mixColors(roofColor, '#402030', 0.25));
  for (let floor = 0; floor < floorCount; floor++) {
    for (const x of [-2.4, -0.1]) {
      painter.paintEmissive(() =>
        painter.fillRect(
          { x, y: floor * 2.8 + 0.9, width: 1.1, height: 1.3 },
          painter.isNight ? '#ffcf78' : '#3f6a7c',
        ),
      );
    }
  }
}

/** Returns houses among trees, for 25 m or more from the road. */
export function createGrove(houses: DistantHouse[]): SpriteArtwork {
  return {
    bounds: { x: -12.5, y: -0.3, width: 25, height: 11 },
    pixelsPerM: 10,
    paint(painter, random) {
      for (const x of [-7, 1, 6.5]) {
        painter.paintTransformed({ x: x + pickNumber(random, -1.5, 1.5) }, () =>
          paintCoconutPalm(painter, random, [pickNumber(random, -1, 1), pickNumber(random, 6.6, 8.4)]),
        );
      }
      for (const x of [-4, 4.5, 0, -8.5, 8.5]) {
        const radius = pickNumber(random, 2.6, 3.7);
        paintFoliage(painter, random, { x, y: radius * 0.8, radius }, { dark: '#237a56', light: '#9ad45f' });
      }
      for (const house of houses)
        painter.paintTransformed({ x: house.x }, () => paintDistantHouse(painter, house));
      for (let x = -10.5; x < 11; x += pickNumber(random, 1.6, 4.4)) {
        paintFoliage(
          painter,
          random,
          { x, y: 0.6, radius: 1.5, radiusY: 0.95 },
          { dark: '#2c8352', light: '#c2df62' },
        );
      }
    },
  };
}

export function createKilometreStone(distanceKm: number): SpriteArtwork {
  return {
    bounds: { x: -0.5, y: -0.1, width: 1, height: 1.35 },
    pixelsPerM: 66,
    paint: (painter) =>
      painter.paintReflective(() => {
        painter.fillRect({ x: -0.48, y: -0.08, width: 0.96, height: 0.2 }, '#c9c2b8');
        painter.fillRect({ x: -0.4, y: 0.08, width: 0.8, height: 0.72 }, '#fffaf0');
        painter.fillPath('M-0.4 0.78A0.4 0.42 0 0 0 0.4 0.78Z', '#e0302a');
        painter.fillLabel({ text: 'QL.1', y: 0.93, capHeight: 0.15 }, '#ffffff');
        painter.fillLabel({ text: 'Km', y: 0.62, capHeight: 0.15 }, '#2c2634');
        painter.fillLabel({ text: String(distanceKm), y: 0.34, capHeight: 0.23 }, '#2c2634');
      }),
  };
}
