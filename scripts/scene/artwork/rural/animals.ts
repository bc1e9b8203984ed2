import { pickNumber } from '../../../../src/content/random';
import { type Color, mixColors } from '../../../../src/scene/graphics/color';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';
import { type Capsule, createFigure, mirrorCapsules } from '../capsules';

const HOOF_COLOR = '#332c3a';

export interface Species {
  color: Color;
  bodyDiameterM: number;
  legDiameterM: number;
  /** The right horn or antler: a chain of points from the top of the head, for each branch. */
  horns: Capsule['from'][][];
  hornDiameterM: number;
  /** Such as a hump or spots. */
  markings?: Capsule[];
}

export const BUFFALO: Species = {
  color: '#5a5668',
  bodyDiameterM: 1,
  legDiameterM: 0.22,
  // prettier-ignore
  horns: [[[0.12, 0, 0], [0.48, 0.04, -0.1], [0.64, 0.24, -0.2], [0.5, 0.46, -0.26]]],
  hornDiameterM: 0.13,
};

function createHead({ color, horns, hornDiameterM, bodyDiameterM }: Species, heightM: number): Capsule[] {
  const z = 1.15;
  const diameterM = 0.12 + bodyDiameterM * 0.34;
  const getHeadPoint = (point: Capsule['from']) =>
    [point[0], heightM + 0.16 + point[1], z + point[2]] as const;
  const hornCapsules = horns.flatMap((points) =>
    points.slice(1).map((point, index) => ({
      from: getHeadPoint(points[index]),
      to: getHeadPoint(point),
      diameterM: hornDiameterM * (1 - 0.22 * index),
      color: '#f1e6cf',
    })),
  );
  return [
    { from: [0, 1.1, 0.6], to: [0, heightM, z - 0.08], diameterM: bodyDiameterM * 0.52, color },
    { from: [0, heightM, z], to: [0, heightM - 0.16, z + 0.24], diameterM, color },
    {
      from: [0, heightM - 0.23, z + 0.36],
      diameterM: diameterM * 0.6,
      color: mixColors(color, HOOF_COLOR, 0.6),
    },
    ...mirrorCapsules([
      ...hornCapsules,
      {
        from: getHeadPoint([0.16, -0.1, -0.06]),
        to: getHeadPoint([0.38, -0.12, -0.1]),
        diameterM: 0.12,
        color,
      },
      { from: getHeadPoint([diameterM * 0.42, -0.14, 0.16]), diameterM: 0.06, color: HOOF_COLOR },
    ]),
  ];
}

function createLegs({ color, legDiameterM: diameterM, bodyDiameterM }: Species): Capsule[] {
  return [-1, 1].flatMap((sign) =>
    [-0.58, 0.5].flatMap((z): Capsule[] => {
      const x = sign * bodyDiameterM * 0.24;
      const footZ = z + sign * Math.sign(z) * 0.12;
      return [
        { from: [x, 0.85, z], to: [x, 0.14, footZ], diameterM, color: mixColors(color, HOOF_COLOR, 0.14) },
        { from: [x, 0.08, footZ + 0.02], diameterM, color: HOOF_COLOR },
      ];
    }),
  );
}

interface AnimalPose {
  azimuthDeg: number;
  /** About 0.55 while it grazes. */
  headHeightM: number;
  rider?: Capsule[];
}

export function createAnimal(
  species: Species,
  { azimuthDeg, headHeightM, rider = [] }: AnimalPose,
): SpriteArtwork {
  const { color, bodyDiameterM, markings = [] } = species;
  const rumpZ = -0.45 - bodyDiameterM / 2;
  const capsules: Capsule[] = [
    ...createLegs(species),
    { from: [0, 1.02, -0.45], to: [0, 1.05, 0.4], diameterM: bodyDiameterM, color },
    { from: [0, 1.2, rumpZ], to: [0, 1.6 - bodyDiameterM, rumpZ - 0.14], diameterM: 0.08, color },
    ...createHead(species, headHeightM),
    ...markings,
    ...rider,
  ];
  return createFigure(capsules, { azimuthDeg, pixelsPerM: 48, footprint: { widthM: 1.1, lengthM: 2.4 } });
}

function paintEgret(painter: ArtPainter): void {
  for (const x of [-0.04, 0.05]) painter.fillRect({ x, y: 0, width: 0.02, height: 0.42 }, HOOF_COLOR);
  painter.fillPath('M-0.36 0.36Q-0.1 0.72 0.16 0.6Q0.22 0.34 -0.36 0.36Z', '#ffffff');
  // prettier-ignore
  painter.strokePoints([[0.1, 0.56], [0.19, 0.7], [0.12, 0.86], [0.19, 0.95]], 0.07, '#ffffff');
  painter.fillPath('M0.2 0.98L0.42 0.92L0.2 0.91Z', '#ffb02e');
}

export const EGRETS: SpriteArtwork = {
  bounds: { x: -1.1, y: -0.05, width: 2.2, height: 1.2 },
  pixelsPerM: 52,
  paint(painter) {
    painter.paintTransformed({ x: -0.65 }, () => paintEgret(painter));
    painter.paintTransformed({ x: 0.7, y: 0.2, scale: -0.88, scaleY: 0.88 }, () => paintEgret(painter));
  },
};

export const DUCKS: SpriteArtwork = {
  bounds: { x: -1.3, y: -0.3, width: 2.6, height: 1 },
  pixelsPerM: 52,
  paint(painter) {
    // prettier-ignore
    for (const [x, y] of [[0.4, 0.25], [-0.45, 0.2], [0.9, 0], [-0.9, -0.08], [0.05, -0.16]]) {
      painter.paintTransformed({ x, y }, () => {
        painter.fillOval({ x: 0, y: 0, radius: 0.36, radiusY: 0.08 }, '#ffffff60');
        painter.fillPath('M0.3 0.22Q0.22 -0.03 0 -0.02Q-0.26 -0.02 -0.2 0.3H-0.1Q-0.08 0.15 0.3 0.22Z', '#fffaf0');
        painter.fillPath('M-0.2 0.36L-0.36 0.3L-0.2 0.27Z', '#ff9a3c');
        painter.fillOval({ x: -0.15, y: 0.32, radius: 0.085 }, '#fffaf0');
      });
    }
  },
};

export const FIREFLIES: SpriteArtwork = {
  bounds: { x: -1.6, y: 0.5, width: 3.2, height: 1.8 },
  pixelsPerM: 32,
  paint(painter, random) {
    for (let x = -1.3; painter.isNight && x < 1.4; x += 0.52) {
      const y = pickNumber(random, 0.75, 2.05);
      painter.fillGlow({ x, y, radius: 0.22 }, '#e2ff7a90');
      painter.paintEmissive(() => painter.fillOval({ x, y, radius: 0.04 }, '#f8ffc0'));
    }
  },
};
