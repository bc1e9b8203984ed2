import { pickNumber, type Random } from '../../../content/random';
import type { Painter } from '../../graphics/painter';
import type { Oval } from '../../graphics/shapes';
import type { LandmarkScenery } from '../../world/types';
import { paintGroundAt } from '../parts/ground';
import { createBlob, fitOutline } from './blob';
import { scatterInLanes } from './scatter';

/** Damp asphalt, the water, and the paler sky that its far part reflects. */
const LAYERS = [
  { scale: 1.25, shift: 0, color: '#4f5672' },
  { scale: 1, shift: 0, color: '#7fb2dc' },
  { scale: 0.74, shift: 0.18, color: '#a9d5ee' },
];
const SHEEN_COLORS = { day: '#bfe2ff58', night: '#8f9cf040' };
const GLINT = { count: 3, lengthM: 0.11, color: '#ffffffc0' };

function paintPuddle(painter: Painter, random: Random, { x, y, radius, radiusY }: Required<Oval>): void {
  const outline = createBlob(random, 22);
  for (const { scale, shift, color } of LAYERS) {
    painter.fillArea(
      fitOutline(outline, { x, y: y + shift * radiusY, radius: radius * scale, radiusY: radiusY * scale }),
      color,
    );
  }
}

function paintGlints(painter: Painter, random: Random, { x, y, radius, radiusY }: Required<Oval>): void {
  for (let index = 0; index < GLINT.count; index++) {
    const glint = {
      x: x + radius * pickNumber(random, -0.5, 0),
      y: y + radiusY * 0.3 * (index - 1),
      width: radius * pickNumber(random, 0.25, 0.55),
      height: GLINT.lengthM,
    };
    painter.fillRect(glint, GLINT.color);
  }
}

export const wetSurface: LandmarkScenery = {
  decorateStretch(stretch) {
    const puddles = scatterInLanes(stretch, {
      spacingM: 8,
      minRadiusM: 0.6,
      maxRadiusM: 1.25,
      elongation: 2.4,
    });
    const sheenColor = stretch.isNight ? SHEEN_COLORS.night : SHEEN_COLORS.day;
    paintGroundAt(stretch, 'road', stretch.getPose(0, 0), (painter, random) => {
      for (const puddle of puddles) paintPuddle(painter, random, puddle);
      for (const puddle of puddles) painter.fillGlow(puddle, sheenColor);
      painter.paintReflective(() => puddles.forEach((puddle) => paintGlints(painter, random, puddle)));
    });
  },
};
