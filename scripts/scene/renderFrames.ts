// Usage: npm run frames -- [OPTIONS]. Drives a road and writes a contact sheet; docs/scene.md lists the options.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { toStepCount } from '../../src/simulation/timing';
import type { DriveSpec } from './drives';
import { startOffscreenDrive } from './offscreenDrive';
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

type Options = DriveSpec & typeof DEFAULTS;

async function captureFrames(options: Options): Promise<Buffer[]> {
  const { width, height, ratio, from, every, count } = options;
  const { simulation, driveUntil, capturePng } = await startOffscreenDrive(options, {
    viewport: { width, height, pixelRatio: ratio },
    shiftUpPt: options.shift,
    quality: options.reduced ? 'reduced' : 'full',
  });
  const frames: Buffer[] = [];
  let dueStepCount = 0;
  const isDue = () => simulation.car.distanceM >= from && simulation.stepCount >= dueStepCount;
  while (frames.length < count && (await driveUntil(isDue))) {
    frames.push(capturePng(`${Math.round(simulation.car.distanceM)} m`));
    dueStepCount = simulation.stepCount + toStepCount(every);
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
