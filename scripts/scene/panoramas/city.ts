import { pickNumber, type Random } from '../../../src/content/random';
import { getHazeColor, PANORAMA } from '../../../src/scene/atmosphere/palette';
import { type Box, getBoxCorners } from '../../../src/scene/graphics/shapes';
import type { ArtPainter } from '../artPainter';
import { paintLowSky } from '../artwork/horizon';
import { type DayNightColors, selectColor } from '../artwork/ridges';
import type { PaintArtwork, PanoramaArtwork } from '../types';

const BASE_Y = -12;
const WINDOW = { pitchX: 3.6, pitchY: 5, litProbability: 0.3 };
const FAR_COLORS = { day: '#c3dae3', night: '#3a3878' };
const NEAR_COLORS = { day: '#a9c7da', night: '#282a62' };
const SPIRE_TIERS = [
  { width: 26, height: 80 },
  { width: 18, height: 104 },
  { width: 11, height: 124 },
  { width: 5, height: 134 },
  { width: 1.4, height: 154 },
];

function paintTower(
  painter: ArtPainter,
  random: Random,
  { x, width, height }: Omit<Box, 'y'>,
  colors: DayNightColors,
): void {
  const color = selectColor(painter, colors);
  const stops = [
    { y: BASE_Y, color: getHazeColor(painter.isNight) },
    { y: 45, color },
  ];
  painter.paintEmissive(() => {
    painter.fillGradient(getBoxCorners({ x, y: BASE_Y, width, height: height - BASE_Y }), stops);
    for (let y = 12; y < height - 4; y += WINDOW.pitchY) {
      for (let windowX = x + 2; windowX < x + width - 3; windowX += WINDOW.pitchX) {
        if (random() > WINDOW.litProbability) continue;
        painter.fillRect(
          { x: windowX, y, width: 1.8, height: 2 },
          painter.isNight ? '#ffd98ab0' : '#ffffff38',
        );
      }
    }
  });
}

function createSkyline(maxHeight: number, maxGap: number, colors: DayNightColors): PaintArtwork {
  return (painter, random) => {
    for (let x = 0; x < PANORAMA.width; x += pickNumber(random, 12, maxGap)) {
      paintTower(
        painter,
        random,
        { x, width: pickNumber(random, 12, 21), height: pickNumber(random, 0.4, 1) * maxHeight },
        colors,
      );
    }
  };
}

const paintSpire: PaintArtwork = (painter, random) => {
  for (const { width, height } of SPIRE_TIERS) {
    paintTower(painter, random, { x: PANORAMA.width / 2 + 14 - width / 2, width, height }, NEAR_COLORS);
  }
};

export default {
  layers: [paintLowSky, createSkyline(84, 22, FAR_COLORS), createSkyline(62, 44, NEAR_COLORS), paintSpire],
} satisfies PanoramaArtwork;
