// Panorama layers of the plains.
import { pickNumber } from '../../../../src/content/random';
import { getHazeColor, PANORAMA } from '../../../../src/scene/atmosphere/palette';
import { getOvalPoints, type Point } from '../../../../src/scene/graphics/shapes';
import type { ArtPainter } from '../../artPainter';
import type { PaintArtwork } from '../../types';
import { type DayNightColors, selectColor } from '../ridges';

export const SKYLINE_BASE_Y = -12;

const HAZE_TOP_Y = 14;

/** Fills a shape that rises out of the haze. */
export function fillSilhouette(painter: ArtPainter, corners: Point[], colors: DayNightColors): void {
  painter.paintEmissive(() =>
    painter.fillGradient(corners, [
      { y: SKYLINE_BASE_Y, color: getHazeColor(painter.isNight) },
      { y: HAZE_TOP_Y, color: selectColor(painter, colors) },
    ]),
  );
}

export const paintTreeLine: PaintArtwork = (painter, random) => {
  for (let x = 0; x < PANORAMA.width; x += pickNumber(random, 4, 11)) {
    const crown = { x, y: -5, radius: pickNumber(random, 6, 11), radiusY: pickNumber(random, 8, 17) };
    fillSilhouette(painter, getOvalPoints(crown, 10), { day: '#86bc98', night: '#282e5e' });
  }
};
