import { pickNumber, type Random } from '../../../content/random';
import type { Painter } from '../../graphics/painter';
import type { Oval, Point } from '../../graphics/shapes';
import type { LandmarkScenery } from '../../world/types';
import { paintGroundAt } from '../parts/ground';
import { fillPolyline } from '../parts/lines';
import { createBlob, fitOutline } from './blob';
import { scatterInLanes } from './scatter';

const CRACK_COLOR = '#474a60';
const WATER_PROBABILITY = 0.45;
/** From the rim down. Each is nearer to the driver than the one before, which uncovers the far wall. */
const LAYERS = [
  { scale: 1.25, shift: 0, color: '#7b7e91' },
  { scale: 1, shift: 0, color: '#34323f' },
  { scale: 0.86, shift: -0.13, color: '#6f5648' },
  { scale: 0.7, shift: -0.26, color: '#94775f' },
];
const WATER_LAYER = { scale: 0.6, shift: -0.28, color: '#9fd0ea' };

function paintCrack(painter: Painter, random: Random, { x, y, radius }: Oval): void {
  const angleRad = random() * 2 * Math.PI;
  const points = [0.8, 1.4, 1.8, 2.3].map((ratio): Point => {
    const jointRad = angleRad + pickNumber(random, -0.22, 0.22);
    return [x + 0.7 * ratio * radius * Math.cos(jointRad), y + 1.6 * ratio * radius * Math.sin(jointRad)];
  });
  fillPolyline(painter, points, 0.06, CRACK_COLOR);
}

function paintPothole(painter: Painter, random: Random, { x, y, radius, radiusY = radius }: Oval): void {
  const outline = createBlob(random, 10);
  for (const { scale, shift, color } of random() < WATER_PROBABILITY ? [...LAYERS, WATER_LAYER] : LAYERS) {
    painter.fillArea(
      fitOutline(outline, { x, y: y + shift * radiusY, radius: radius * scale, radiusY: radiusY * scale }),
      color,
    );
  }
}

export const potholes: LandmarkScenery = {
  decorateStretch(stretch) {
    const holes = scatterInLanes(stretch, {
      spacingM: 3.2,
      probability: 0.7,
      minRadiusM: 0.38,
      maxRadiusM: 0.9,
      elongation: 1.5,
    });
    paintGroundAt(stretch, 'road', stretch.getPose(0, 0), (painter, random) => {
      for (const hole of holes) paintCrack(painter, random, hole);
      painter.paintReflective(() => holes.forEach((hole) => paintPothole(painter, random, hole)));
    });
  },
};
