import maxBy from 'lodash/maxBy';
import once from 'lodash/once';
import times from 'lodash/times';

import { createScene, type Scene } from '../../../src/scene/createScene';
import { advanceSimulation } from '../../../src/simulation/simulation';
import { toStepCount } from '../../../src/simulation/timing';
import { getPercentile } from '../../percentile';
import { MAX_DRIVE_SEC, VIEWPORT } from '../benchmarks/selection';
import { createDrive, type DriveSpec } from '../drives';
import { createGpuEnvironment, type GpuEnvironment } from './surfaces';

const SAMPLE_INTERVAL_SEC = 2;
const SAMPLE_FRAME_COUNT = 3;
const MEASURED_FRAME_COUNT = 200;
// The camera creeps forward during the measurement, so that Skia cannot reuse the previous frame's work.
const CREEP_MS = 1;

/** Records a frame and returns the time that Skia takes to turn it into GL calls. */
function measureFrame({ skia, surface, gl, draws }: GpuEnvironment, scene: Scene): number {
  const recorder = skia.PictureRecorder();
  scene.draw(recorder.beginRecording(), { viewport: VIEWPORT });
  const picture = recorder.finishRecordingAsPicture();
  const canvas = surface.getCanvas();
  draws.count = 0;
  const startMs = performance.now();
  canvas.clear(skia.Color('#000000'));
  canvas.save();
  canvas.scale(VIEWPORT.pixelRatio, VIEWPORT.pixelRatio);
  canvas.drawPicture(picture);
  canvas.restore();
  surface.flush();
  const durationMs = performance.now() - startMs;
  picture.dispose();
  recorder.dispose();
  // Waits for the GPU process, whose queue would otherwise delay the next frame.
  gl.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(4));
  return durationMs;
}

async function sampleDrive(environment: GpuEnvironment, spec: DriveSpec) {
  const { simulation, step } = createDrive(spec);
  const scene = await createScene({ ...environment, simulation });
  const samples = [];
  while (!simulation.outcome && simulation.stepCount < toStepCount(MAX_DRIVE_SEC)) {
    await environment.waitForImages();
    const durationMs = Math.min(...times(SAMPLE_FRAME_COUNT, () => measureFrame(environment, scene)));
    samples.push({ stepCount: simulation.stepCount, durationMs, drawCount: environment.draws.count });
    times(toStepCount(SAMPLE_INTERVAL_SEC), step);
  }
  scene.dispose();
  return samples;
}

/** Every drive shares it, so that the shaders are compiled and the WebAssembly warms up only once. */
const getWarmEnvironment = once(async (assetPaths: string[]) => {
  const { width, height, pixelRatio } = VIEWPORT;
  const environment = await createGpuEnvironment(assetPaths, {
    width: width * pixelRatio,
    height: height * pixelRatio,
  });
  environment.draws.isSkipped = true;
  await sampleDrive(environment, { level: 1 });
  return environment;
});

/** Samples the whole drive, then returns to its slowest frame and measures the median playback time there. */
export async function measurePlayback(assetPaths: string[], spec: DriveSpec) {
  const environment = await getWarmEnvironment(assetPaths);
  const samples = await sampleDrive(environment, spec);
  const { simulation, step } = createDrive(spec);
  times(maxBy(samples, 'durationMs')?.stepCount ?? 0, step);
  const scene = await createScene({ ...environment, simulation });
  const durationsMs = times(MEASURED_FRAME_COUNT, () => {
    advanceSimulation(simulation, CREEP_MS);
    return measureFrame(environment, scene);
  });
  scene.dispose();
  return {
    gpuDrawCount: Math.max(...samples.map(({ drawCount }) => drawCount)),
    playbackMs: Number(getPercentile(durationsMs, 50).toFixed(1)),
    slowestAtM: Math.round(simulation.car.distanceM),
  };
}
