import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { toRadians } from '../../src/road/geometry';
import { getGroundShadowOpacity, shadeSurface } from './lighting';
import { GAMMA, PALETTE, type Color } from './palette';
import type { Solid } from './solids';
import { clampToUnit, movePoint } from './vector';

/** An orthographic camera. Every scene is modelled to fill this view. */
const CAMERA = { pitchDeg: 20, targetY: 1.2, viewWidth: 4.7, distance: 3.5 };
const PITCH = toRadians(CAMERA.pitchDeg);
const TOWARDS_VIEWER = { x: 0, y: Math.sin(PITCH), z: Math.cos(PITCH) };
const VIEW_UP = { x: 0, y: Math.cos(PITCH), z: -Math.sin(PITCH) };
const HIT_DISTANCE = 0.0015;
/** Below 1, because the distance to a cone is overestimated near its tip. */
const STEP_RATIO = 0.85;
const EDGE_CONTRAST = 0.06;
const SUBPIXEL_OFFSETS = [-1 / 3, 0, 1 / 3];

/** Gamma-encoded red, green and blue, premultiplied by the alpha that follows them. */
type Sample = number[];

interface ImageSize {
  width: number;
  height: number;
}

function createSample(color: Color, alpha: number): Sample {
  return [...color.map((channel) => clampToUnit(channel) ** (1 / GAMMA) * alpha), alpha];
}

function traceRay(scene: Solid, viewX: number, viewY: number): Sample {
  const viewPoint = movePoint({ x: viewX, y: CAMERA.targetY, z: 0 }, VIEW_UP, viewY);
  const groundOffset = -viewPoint.y / TOWARDS_VIEWER.y;
  let offset = CAMERA.distance;
  while (offset > Math.max(groundOffset, -CAMERA.distance)) {
    const point = movePoint(viewPoint, TOWARDS_VIEWER, offset);
    const distance = scene.getDistance(point);
    if (distance < HIT_DISTANCE) return createSample(shadeSurface(scene, point, TOWARDS_VIEWER), 1);
    offset -= distance * STEP_RATIO;
  }
  const groundPoint = movePoint(viewPoint, TOWARDS_VIEWER, groundOffset);
  return createSample(PALETTE.shadow, getGroundShadowOpacity(scene, groundPoint));
}

function isEdgePixel(samples: Sample[], index: number, width: number): boolean {
  return [index - 1, index + 1, index - width, index + width].some((neighbourIndex) =>
    samples[neighbourIndex]?.some(
      (value, channel) => Math.abs(value - samples[index][channel]) > EDGE_CONTRAST,
    ),
  );
}

function averageToBytes(samples: Sample[]): number[] {
  const [red, green, blue, alpha] = range(4).map((channel) => sumBy(samples, (sample) => sample[channel]));
  if (alpha === 0) return [0, 0, 0, 0];
  return [red / alpha, green / alpha, blue / alpha, alpha / samples.length].map((value) =>
    Math.round(value * 255),
  );
}

/** Ray-marches `scene` into straight-alpha RGBA bytes, with extra rays only where pixels contrast. */
export function renderScene(scene: Solid, { width, height }: ImageSize): Buffer {
  const pixelSize = CAMERA.viewWidth / width;

  function tracePixel(index: number, offsetX = 0, offsetY = 0): Sample {
    const x = (index % width) + offsetX - width / 2;
    const y = height / 2 - Math.floor(index / width) - offsetY;
    return traceRay(scene, x * pixelSize, y * pixelSize);
  }

  const samples = range(width * height).map((index) => tracePixel(index));
  return Buffer.from(
    samples.flatMap((sample, index) =>
      averageToBytes(
        isEdgePixel(samples, index, width)
          ? SUBPIXEL_OFFSETS.flatMap((x) => SUBPIXEL_OFFSETS.map((y) => tracePixel(index, x, y)))
          : [sample],
      ),
    ),
  );
}
