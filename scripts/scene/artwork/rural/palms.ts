import times from 'lodash/times';

import { pickNumber, type Random } from '../../../../src/content/random';
import { toRadians } from '../../../../src/road/geometry';
import { type Color, mixColors } from '../../../../src/scene/graphics/color';
import type { Point } from '../../../../src/scene/graphics/shapes';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';

const LEAF_SEGMENT_COUNT = 9;
const PALM_COLORS = { dark: '#1f7552', light: '#b2dc5e' };
const BANANA_COLORS = { dark: '#2f8f52', light: '#c6e86e' };
/** From the back of the crown to its front, clockwise from upright. */
const FROND_ANGLES_DEG = [118, -122, 8, 88, -92, 34, -26, 62, -58];

interface Leaf {
  base: Point;
  /** Clockwise from upright. */
  angleDeg: number;
  lengthM: number;
  widthM: number;
  /** How far the tip hangs below a straight leaf's, as a ratio of the length. */
  droopRatio: number;
  /** The depth of the cuts between leaflets, as a ratio of the width. */
  notchRatio: number;
  /** Of the upper and the lower half. */
  colors: [Color, Color];
}

function paintLeaf(painter: ArtPainter, leaf: Leaf): void {
  const { base, angleDeg, lengthM, widthM, droopRatio, notchRatio, colors } = leaf;
  const sin = Math.sin(toRadians(angleDeg));
  const cos = Math.cos(toRadians(angleDeg));
  const getPoint = (ratio: number, offsetRatio: number): Point => {
    const slopeY = cos - 2 * droopRatio * ratio;
    const offsetM =
      (offsetRatio * widthM * Math.sin(Math.PI * ratio ** 1.1) ** 0.6) / 2 / Math.hypot(sin, slopeY);
    return [
      base[0] + sin * ratio * lengthM - slopeY * offsetM,
      base[1] + (cos - droopRatio * ratio) * ratio * lengthM + sin * offsetM,
    ];
  };
  const ratios = times(LEAF_SEGMENT_COUNT + 1, (index) => index / LEAF_SEGMENT_COUNT);
  colors.forEach((color, index) => {
    const sign = (index === 0 ? 1 : -1) * Math.sign(sin);
    const edge = ratios.flatMap((ratio) => [
      getPoint(ratio, sign),
      getPoint(Math.max(0, ratio - 0.06 * notchRatio), sign * (1 - notchRatio)),
    ]);
    painter.fillPolygon([...edge, ...ratios.map((ratio) => getPoint(1 - ratio, -0.06 * sign))], color);
  });
}

function getLeafColors({ dark, light }: typeof PALM_COLORS, brightness: number): Leaf['colors'] {
  return [mixColors(dark, light, 0.3 + 0.7 * brightness), mixColors(dark, light, 0.62 * brightness)];
}

function paintCrown(painter: ArtPainter, random: Random, base: Point, lengthM: number): void {
  FROND_ANGLES_DEG.forEach((angleDeg, index) =>
    paintLeaf(painter, {
      base,
      angleDeg: angleDeg + pickNumber(random, -6, 6),
      lengthM: lengthM * (Math.abs(angleDeg) > 100 ? 0.72 : 1),
      widthM: lengthM * 0.3,
      droopRatio: Math.abs(angleDeg) < 20 ? 0.22 : 0.42,
      notchRatio: 0.6,
      colors: getLeafColors(PALM_COLORS, (index / FROND_ANGLES_DEG.length) * (angleDeg < 0 ? 1 : 0.75)),
    }),
  );
}

function paintTrunk(painter: ArtPainter, [topX, topY]: Point, widthM: number, color: Color): void {
  const ringCount = 14;
  const getPoint = (index: number, offsetRatio: number): Point => {
    const ratio = index / ringCount;
    return [topX * ratio * (2 - ratio) + offsetRatio * widthM * (1 - 0.45 * ratio), topY * ratio];
  };
  for (let index = 0; index < ringCount; index++) {
    const fillRing = (from: number, ringColor: Color) =>
      painter.fillPolygon(
        [
          getPoint(index, from),
          getPoint(index, 0.5),
          getPoint(index + 1.1, 0.5),
          getPoint(index + 1.1, from),
        ],
        mixColors(ringColor, '#4a3440', (index % 2) * 0.13),
      );
    fillRing(-0.5, color);
    fillRing(0.1, mixColors(color, '#4a3440', 0.25));
  }
}

export function paintCoconutPalm(painter: ArtPainter, random: Random, top: Point): void {
  paintTrunk(painter, top, 0.42, '#bd9770');
  paintCrown(painter, random, top, 2.7);
  for (const [x, y] of [
    [-0.2, -0.15],
    [0.2, -0.18],
    [0, -0.36],
  ]) {
    painter.fillOval({ x: top[0] + x, y: top[1] + y, radius: 0.19 }, x < 0 ? '#d7c24a' : '#9aa63c');
  }
}

export function createCoconutPalm(top: Point): SpriteArtwork {
  return {
    bounds: { x: top[0] - 2.85, y: 0, width: 5.7, height: top[1] + 2.3 },
    pixelsPerM: 38,
    paint: (painter, random) => paintCoconutPalm(painter, random, top),
  };
}

export const ARECA_PALMS: SpriteArtwork = {
  bounds: { x: -2, y: 0, width: 4, height: 8.6 },
  pixelsPerM: 38,
  paint(painter, random) {
    for (const [x, heightM] of [
      [0.45, 5.5],
      [-0.4, 7.3],
    ]) {
      painter.paintTransformed({ x }, () => {
        paintTrunk(painter, [0, heightM], 0.22, '#d3c6ac');
        painter.fillRoundRect({ x: -0.1, y: heightM - 0.9, width: 0.2, height: 1, radius: 0.1 }, '#7cbb55');
        paintCrown(painter, random, [0, heightM], 1.5);
      });
    }
  },
};

function paintBananaStem(painter: ArtPainter, random: Random): void {
  const anglesDeg = [74, -78, 12, 40, -16, -46];
  painter.fillPath('M-0.19 0H0.19L0.09 2H-0.09Z', '#b4c46a');
  painter.fillPath('M0.04 0H0.19L0.09 2H0.02Z', '#85a055');
  anglesDeg.forEach((angleDeg, index) =>
    paintLeaf(painter, {
      base: [0, 1.8],
      angleDeg: angleDeg + pickNumber(random, -7, 7),
      lengthM: Math.abs(angleDeg) > 60 ? 1.7 : 2.25,
      widthM: 0.74,
      droopRatio: 0.12 + Math.abs(angleDeg) / 170,
      notchRatio: index % 2 ? 0.18 : 0,
      colors: getLeafColors(BANANA_COLORS, index / anglesDeg.length),
    }),
  );
}

export function createBananaPlant(suckerX: number): SpriteArtwork {
  return {
    bounds: { x: -2.05, y: -0.05, width: 4.1, height: 3.8 },
    pixelsPerM: 42,
    paint(painter, random) {
      paintBananaStem(painter, random);
      const fruitX = -Math.sign(suckerX) * 0.36;
      painter.strokePoints(
        [
          [0, 1.85],
          [fruitX, 1.7],
          [fruitX, 0.95],
        ],
        0.05,
        '#85a055',
      );
      for (const y of [1.55, 1.4, 1.25])
        painter.fillOval({ x: fruitX, y, radius: 0.19, radiusY: 0.08 }, '#e4d24e');
      painter.fillOval({ x: fruitX, y: 0.92, radius: 0.09, radiusY: 0.16 }, '#a23e62');
      painter.paintTransformed({ x: suckerX, scale: 0.56 }, () => paintBananaStem(painter, random));
    },
  };
}
