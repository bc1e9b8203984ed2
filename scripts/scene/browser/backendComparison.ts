import type { ImageInfo, SkSurface } from '@shopify/react-native-skia';
import { AlphaType, ColorType } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import times from 'lodash/times';

import { createScene, type Scene } from '../../../src/scene/createScene';
import { toStepCount } from '../../../src/simulation/timing';
import { createDrive, type DriveSpec } from '../drives';
import { createGpuEnvironment } from './surfaces';

const VIEWPORT = { width: 390, height: 844, pixelRatio: 1 };
const SIZE = { width: VIEWPORT.width, height: VIEWPORT.height };
const MAX_CHANNEL_SUM_DIFFERENCE = 24;
// The backends anti-alias differently, so only a whole block of differing pixels counts.
const BLOCK_OFFSETS = [0, 1, 2].flatMap((row) => [0, 1, 2].map((column) => row * SIZE.width + column));

export interface ComparisonRequest {
  spec: DriveSpec;
  intervalSec: number;
  frameCount: number;
}

function renderPixels(scene: Scene, surface: SkSurface): Uint8Array {
  const canvas = surface.getCanvas();
  canvas.clear(Float32Array.of(0, 0, 0, 1));
  scene.draw(canvas, { viewport: VIEWPORT });
  surface.flush();
  return canvas.readPixels(0, 0, {
    ...SIZE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  } as ImageInfo) as Uint8Array;
}

function getDifferingPercent(first: Uint8Array, second: Uint8Array): number {
  const pixelCount = SIZE.width * SIZE.height;
  const getDifference = (byteIndex: number) => Math.abs(first[byteIndex] - second[byteIndex]);
  const isDifferent = (index: number) =>
    getDifference(4 * index) + getDifference(4 * index + 1) + getDifference(4 * index + 2) >
    MAX_CHANNEL_SUM_DIFFERENCE;
  let differingCount = 0;
  for (let index = 0; index < pixelCount; index++) {
    if (isDifferent(index) && BLOCK_OFFSETS.every((offset) => isDifferent(index + offset))) differingCount++;
  }
  return (100 * differingCount) / pixelCount;
}

/** Renders a drive on both backends, and returns the frame in which they differ most, as base64 PNGs. */
export async function compareBackends(
  assetPaths: string[],
  { spec, intervalSec, frameCount }: ComparisonRequest,
) {
  const environment = await createGpuEnvironment(assetPaths, SIZE);
  const cpuSurface = environment.skia.Surface.Make(SIZE.width, SIZE.height) as SkSurface;
  const { simulation, step } = createDrive(spec);
  const gpuScene = await createScene({ ...environment, simulation, backend: 'gpu' });
  const cpuScene = await createScene({ ...environment, simulation, backend: 'cpu' });
  let worst = { differingPercent: -1, atM: 0, gpuPng: '', cpuPng: '' };
  for (let index = 0; index < frameCount && !simulation.outcome; index++) {
    await environment.waitForImages();
    const differingPercent = getDifferingPercent(
      renderPixels(gpuScene, environment.surface),
      renderPixels(cpuScene, cpuSurface),
    );
    if (differingPercent > worst.differingPercent) {
      const [, gpuPng] = (environment.gl.canvas as HTMLCanvasElement).toDataURL().split(',');
      worst = {
        differingPercent,
        atM: simulation.car.distanceM,
        gpuPng,
        cpuPng: cpuSurface.makeImageSnapshot().encodeToBase64(),
      };
    }
    times(toStepCount(intervalSec), step);
  }
  gpuScene.dispose();
  cpuScene.dispose();
  return worst;
}
