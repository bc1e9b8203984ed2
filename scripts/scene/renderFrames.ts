// Usage: npm run frames -- [OPTIONS]. Drives a road and writes a contact sheet; docs/scene.md lists the options.
import { createImageLoader } from './nodeAssets';

import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import type { SkSurface } from '@shopify/react-native-skia';
import sharp from 'sharp';

import { createScene, type DrawOptions } from '../../src/scene/createScene';
import type { SkiaApi } from '../../src/scene/graphics/resources';
import { toStepCount } from '../../src/simulation/timing';
import { ArtPainter } from './artPainter';
import { createDrive, type DriveSpec } from './drives';
import { loadSkia } from './nodeSkia';
import { parseOptions } from './options';

const DEFAULTS = {
  from: 0,
  every: 0.5,
  count: 12,
  columns: 6,
  width: 390,
  height: 844,
  ratio: 0.8,
  shift: 0,
  reduced: false,
  out: 'artifacts/frames.png',
};
// The camera and the image cache need to see the road go by, but not at every step.
const UPDATE_STEP_COUNT = 3;
const TIMEOUT_SEC = 3600;

type Options = DriveSpec & typeof DEFAULTS;

function captureFrame(skia: SkiaApi, surface: SkSurface, caption: string): Buffer {
  const painter = new ArtPainter(surface.getCanvas(), skia, false);
  painter.paintTransformed({ scaleY: -1 }, () =>
    painter.fillLabel({ text: caption, x: 36, y: -12, capHeight: 10 }, '#ffffff'),
  );
  const image = surface.makeImageSnapshot();
  const png = Buffer.from(image.encodeToBytes());
  image.dispose();
  return png;
}

async function captureFrames(options: Options): Promise<Buffer[]> {
  const { width, height, ratio, from, every, count } = options;
  const skia = await loadSkia();
  const { simulation, step } = createDrive(options);
  const scene = await createScene({ skia, simulation, loadImage: createImageLoader(skia), backend: 'cpu' });
  const surface = skia.Surface.Make(Math.round(width * ratio), Math.round(height * ratio));
  if (!surface)
    throw new RangeError(`Cannot create a surface for width ${width}, height ${height} and ratio ${ratio}`);
  surface.getCanvas().scale(ratio, ratio);
  const recorder = skia.PictureRecorder();
  const drawOptions: DrawOptions = {
    viewport: { width, height, pixelRatio: ratio },
    shiftUpPt: options.shift,
    quality: options.reduced ? 'reduced' : 'full',
  };
  const frames: Buffer[] = [];
  let dueStepCount = 0;
  while (frames.length < count && !simulation.outcome && simulation.elapsedSec < TIMEOUT_SEC) {
    const { stepCount, car } = simulation;
    if (car.distanceM >= from && stepCount >= dueStepCount) {
      scene.draw(surface.getCanvas(), drawOptions);
      frames.push(captureFrame(skia, surface, `${Math.round(car.distanceM)} m`));
      dueStepCount = stepCount + toStepCount(every);
    } else if (stepCount % UPDATE_STEP_COUNT === 0) {
      scene.draw(recorder.beginRecording(), drawOptions);
      recorder.finishRecordingAsPicture().dispose();
      await setImmediate();
    }
    step();
  }
  return frames;
}

async function renderFrames(options: Options): Promise<void> {
  const frames = await captureFrames(options);
  if (frames.length === 0)
    throw new RangeError(`from must be a distance that the car reaches, received ${options.from}`);
  const gapPx = 4;
  const cellWidth = Math.round(options.width * options.ratio) + gapPx;
  const cellHeight = Math.round(options.height * options.ratio) + gapPx;
  const columnCount = Math.min(options.columns, frames.length);
  const size = {
    width: columnCount * cellWidth - gapPx,
    height: Math.ceil(frames.length / columnCount) * cellHeight - gapPx,
  };
  await mkdir(path.dirname(options.out), { recursive: true });
  await sharp({ create: { ...size, channels: 3, background: 'white' } })
    .composite(
      frames.map((input, index) => ({
        input,
        left: (index % columnCount) * cellWidth,
        top: Math.floor(index / columnCount) * cellHeight,
      })),
    )
    .toFile(options.out);
  console.log(`Wrote ${frames.length} frames to ${options.out}`);
}

void renderFrames(parseOptions(DEFAULTS));
