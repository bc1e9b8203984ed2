import type { Color } from '../../../../src/scene/graphics/color';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';
import { FLAGPOLE } from '../flag';

const TIMBER = { dark: '#6d4c40', light: '#c08a58' };
const FLOOR_Y = 1.8;

function paintFrame(painter: ArtPainter): void {
  painter.fillOval({ x: 0.3, y: 0.1, radius: 4.6, radiusY: 0.38 }, '#2b2a6638');
  for (let x = -3.4; x < 3.5; x += 1.33)
    painter.fillRect({ x, y: 0, width: 0.22, height: FLOOR_Y }, TIMBER.dark);
  painter.fillRect({ x: -3.5, y: FLOOR_Y, width: 7, height: 2.2 }, TIMBER.light);
  painter.fillRect({ x: -3.5, y: 3.45, width: 7, height: 0.5 }, '#30204040');
}

function paintOpenings(painter: ArtPainter): void {
  painter.paintEmissive(() => {
    for (const x of [-2.6, -0.5, 1.6]) {
      painter.fillRect(
        { x, y: FLOOR_Y + 0.5, width: 1, height: 1.1 },
        painter.isNight ? '#ffcf78' : '#4f3838',
      );
    }
  });
}

function paintVeranda(painter: ArtPainter): void {
  painter.fillRect({ x: -3.9, y: FLOOR_Y - 0.12, width: 7.8, height: 0.22 }, TIMBER.dark);
  painter.fillRect({ x: -3.8, y: FLOOR_Y + 0.62, width: 7.6, height: 0.09 }, TIMBER.dark);
  for (let x = -3.8; x < 3.8; x += 0.47)
    painter.fillRect({ x, y: FLOOR_Y, width: 0.07, height: 0.65 }, TIMBER.dark);
  for (let y = 0.1; y < FLOOR_Y; y += 0.33)
    painter.fillRect({ x: 2.2 - y, y, width: 1, height: 0.14 }, TIMBER.light);
}

/** A nhà sàn. */
export function createStiltHouse({
  roofColor,
  hasFlag,
}: {
  roofColor: Color;
  hasFlag: boolean;
}): SpriteArtwork {
  return {
    bounds: { x: -5, y: -0.3, width: 10.6, height: 7.3 },
    pixelsPerM: 26,
    paint(painter, random) {
      paintFrame(painter);
      paintOpenings(painter);
      paintVeranda(painter);
      if (hasFlag)
        painter.paintTransformed({ x: 3.8, y: FLOOR_Y + 0.5 }, () => FLAGPOLE.paint(painter, random));
      painter.fillPath('M-4.7 3.7H4.7L2.7 5.6L2.5 6.4H-2.5L-2.7 5.6Z', roofColor);
      painter.fillPath('M3.2 3.7H4.7L2.7 5.6L2.5 6.4H2.2Z', '#30204030');
      painter.fillPath('M-4.7 3.7H-3.2L-2.2 6.4H-2.5L-2.7 5.6Z', '#fff3cf38');
      painter.fillRect({ x: -2.7, y: 6.3, width: 5.4, height: 0.2 }, TIMBER.dark);
    },
  };
}
