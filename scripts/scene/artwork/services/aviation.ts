import times from 'lodash/times';

import type { Point } from '../../../../src/scene/graphics/shapes';
import { LANDMARK_COLORS } from '../../../../src/scene/landmarks/parts/palette';
import { fillStripes, RED_STRIPES } from '../../../../src/scene/landmarks/parts/stripes';
import type { SheetArtwork, SpriteArtwork } from '../../types';

const { white, gold, black, darkSteel } = LANDMARK_COLORS;
const LIVERY = { upper: '#16869c', fin: '#0f6f88', wing: '#c9d0da' };
const SOCK = { lengthM: 3, bandCount: 5, mouthRadiusM: 0.5, tipRadiusM: 0.22, frameCount: 4 };

const airliner: SpriteArtwork = {
  bounds: { x: -10.2, y: 0, width: 20.6, height: 7.6 },
  pixelsPerM: 18,
  paint(painter) {
    painter.paintReflective(() => {
      for (const x of [-7, 0.6, 1.4]) {
        painter.fillRect({ x: x - 0.08, y: 0.4, width: 0.16, height: 1.3 }, darkSteel);
        painter.fillOval({ x, y: 0.38, radius: 0.38 }, black);
      }
      painter.fillPath('M-1.5 3.6L1.8 5H2.7L1.5 3.6Z', LIVERY.wing);
      painter.fillPath('M5 3.7L8.5 7.5H10L9 3.5Z', LIVERY.fin);
      painter.fillPath('M-10 2.3Q-9.4 1.4 -7 1.4H4Q7 1.6 10 3.2L-9 3Z', white);
      painter.fillPath('M-10 2.3Q-9.7 2.8 -8.9 3Q-8 3.85 -6.5 3.85H7L10 3.6V3.2Q7 2.3 4 2.3Z', LIVERY.upper);
      painter.fillRect({ x: -9.8, y: 2.22, width: 15, height: 0.14 }, gold);
      painter.fillPath('M-8.8 3L-8.3 3.36H-7.5V3Z', black);
      painter.fillPath('M-2.6 2.1L2.6 0.9H3.7L1.6 2.1ZM7 3.2L9.5 2.6H10.3L9 3.3Z', LIVERY.wing);
      painter.fillRoundRect({ x: -2.9, y: 0.55, width: 2.3, height: 1.15, radius: 0.4 }, LIVERY.fin);
      painter.fillOval({ x: -2.8, y: 1.12, radius: 0.2, radiusY: 0.55 }, LIVERY.wing);
      painter.fillPath('M6.6 4.2Q8.6 4.4 9.4 6.6Q8.2 5.1 6.6 4.2Z', gold);
    });
    painter.paintEmissive(() => {
      for (let x = -6.4; x < 5.5; x += 0.7)
        painter.fillOval({ x, y: 3, radius: 0.16, radiusY: 0.21 }, '#fff0c0');
    });
    if (painter.isNight) for (const x of [-7, 3.4]) painter.fillGlow({ x, y: 1, radius: 1 }, '#fff6d8');
  },
};

/** The sock is anchored at its mouth and streams to the left, across the road. */
function createSockFrame(frameIndex: number): SpriteArtwork {
  const { lengthM, bandCount, mouthRadiusM, tipRadiusM, frameCount } = SOCK;
  const getRim = (bandIndex: number, sign: number): Point => {
    const ratio = bandIndex / bandCount;
    const flutterM = 0.16 * Math.sin(2 * Math.PI * (ratio * 0.8 - frameIndex / frameCount));
    return [
      -ratio * lengthM,
      ratio * (flutterM - 0.25 * ratio) + sign * (mouthRadiusM + (tipRadiusM - mouthRadiusM) * ratio),
    ];
  };
  return {
    bounds: { x: -3.05, y: -0.7, width: 3.25, height: 1.3 },
    pixelsPerM: 44,
    paint: (painter) =>
      painter.paintEmissive(() => {
        for (let index = 0; index < bandCount; index++) {
          const band = [
            getRim(index, -1),
            getRim(index, 1),
            getRim(index + 1.05, 1),
            getRim(index + 1.05, -1),
          ];
          painter.fillPolygon(band, index % 2 ? white : '#f2502f');
          painter.fillPolygon(
            [band[0], getRim(index, -0.45), getRim(index + 1, -0.45), getRim(index + 1, -1)],
            '#40204024',
          );
        }
        painter.fillOval({ x: 0, y: 0, radius: 0.14, radiusY: mouthRadiusM + 0.03 }, '#a82c28');
      }),
  };
}

const windsockMast: SpriteArtwork = {
  bounds: { x: -0.3, y: 0, width: 0.6, height: 7 },
  pixelsPerM: 40,
  paint: (painter) =>
    painter.paintReflective(() => {
      fillStripes(painter, { x: -0.09, y: 0, width: 0.18, height: 7 }, { ...RED_STRIPES, stripeM: 0.9 });
      painter.fillRect({ x: -0.28, y: 0, width: 0.56, height: 0.35 }, LANDMARK_COLORS.concrete);
    }),
};

export const AVIATION_ARTWORK = {
  airliner,
  windsockMast,
  sockFrames: times(SOCK.frameCount, createSockFrame),
} satisfies SheetArtwork;
