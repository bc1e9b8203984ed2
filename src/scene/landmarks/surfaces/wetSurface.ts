import times from 'lodash/times';

import { createRandom, pickNumber, type Random } from '../../../content/random';
import { getAxisOffset } from '../../../road/crossSection';
import { setOpacity } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Oval } from '../../graphics/shapes';
import { createModelProp, type Model } from '../../props/model';
import { createPlane } from '../../props/plane';
import type { LandmarkScenery, Stretch } from '../../world/types';
import { paintGroundAt } from '../parts/ground';
import { createBlob, fitOutline } from './blob';
import { scatterInLanes } from './scatter';

const PUDDLES = { spacingM: 2.2, probability: 0.62, minRadiusM: 0.45, maxRadiusM: 1.2, elongation: 2.2 };
/** Each layer is painted for all puddles before the next, so that neighbours merge. */
const LAYERS = [
  { scale: 1.25, color: '#555c78' },
  { scale: 1, color: '#7fa6cf' },
];
const SHEEN_COLORS = { day: '#dff1ffa0', night: '#8f9cf060' };
const GLINT = { lengthM: 0.1, color: '#ffffffb0' };
const RAIN = {
  widthM: 14,
  heightM: 11,
  minDepthM: 10,
  dropCount: 80,
  frameCount: 3,
  framesPerSec: 12,
  color: '#b4d6f5',
};

function paintPuddles(painter: Painter, random: Random, puddles: Required<Oval>[]): void {
  const outlines = puddles.map(() => createBlob(random, 18));
  for (const { scale, color } of LAYERS) {
    puddles.forEach(({ x, y, radius, radiusY }, index) =>
      painter.fillArea(
        fitOutline(outlines[index], { x, y, radius: radius * scale, radiusY: radiusY * scale }),
        color,
      ),
    );
  }
  for (const puddle of puddles)
    painter.fillGlow(puddle, painter.isNight ? SHEEN_COLORS.night : SHEEN_COLORS.day);
  painter.paintReflective(() => {
    for (const { x, y, radius } of puddles) {
      painter.fillRect(
        { x: x - radius * pickNumber(random, 0, 0.5), y, width: radius / 2, height: GLINT.lengthM },
        GLINT.color,
      );
    }
  });
}

function paintRain(painter: Painter, random: Random): void {
  const { widthM, heightM, dropCount, color } = RAIN;
  for (let index = 0; index < dropCount; index++) {
    const x = (random() - 0.5) * widthM;
    const y = random() * heightM;
    painter.fillLine(
      { from: [x, y], to: [x + 0.16, y + 0.85], width: 0.045 },
      setOpacity(color, 0.8 - (0.5 * y) / heightM),
    );
  }
}

const RAIN_FRAMES = times(RAIN.frameCount, (seed): Model => ({
  widthM: RAIN.widthM,
  lengthM: 0,
  isDecoration: true,
  planes: [
    createPlane({ origin: [0, 0, 0], minDepthM: RAIN.minDepthM }, (painter) =>
      painter.paintReflective(() => paintRain(painter, createRandom(seed))),
    ),
  ],
}));

function addShower(stretch: Stretch): void {
  const pose = stretch.getPose(stretch.lengthM / 2, getAxisOffset(stretch.section.profile));
  const frames = RAIN_FRAMES.map((model) => [createModelProp(model, pose)]);
  stretch.addAnimation(
    ({ timeSec }) => frames[(Math.floor(timeSec * RAIN.framesPerSec) + stretch.index) % frames.length],
  );
}

export const wetSurface: LandmarkScenery = {
  decorateStretch(stretch) {
    const puddles = scatterInLanes(stretch, PUDDLES);
    paintGroundAt(stretch, 'road', stretch.getPose(0, 0), (painter, random) =>
      paintPuddles(painter, random, puddles),
    );
    addShower(stretch);
  },
};
