import { Skia, type SkPicture } from '@shopify/react-native-skia';
import noop from 'lodash/noop';

import { createScene, type Scene } from '../scene/createScene';
import { getViewShift, type HudInsets, type Viewport } from '../scene/viewport';
import type { Services } from '../services/types';
import type { DriveSession } from './driveSession';
import { createFrameRateMonitor } from './frameRateMonitor';
import { createPictureBuffer } from './pictureBuffer';

const SHIFT_TIME_CONSTANT_MS = 120;
/** The UI thread can be several frames behind when the loop stops. */
const DISPOSAL_DELAY_MS = 500;

interface FrameLoopOptions {
  session: DriveSession;
  services: Pick<Services, 'clock' | 'loadImage'>;
  viewport: Viewport;
  onPicture(picture: SkPicture): void;
  /** Called after the loop has stopped and the run has been saved. */
  onError(error: unknown): void;
}

/** Loads the scene, then advances and draws the session on every display frame until the returned function is called. */
export function startFrameLoop({
  session,
  services,
  viewport,
  onPicture,
  onError,
}: FrameLoopOptions): () => void {
  let isStopped = false;
  let releaseResources: () => void = noop;

  function stopLoop(): void {
    if (!isStopped) releaseResources();
    isStopped = true;
  }

  function failLoop(error: unknown): void {
    stopLoop();
    session.endRun();
    onError(error);
  }

  function runLoop(scene: Scene): void {
    const renderer = createFrameRenderer(scene, viewport);
    let previousTimestampMs: number | null = null;

    const unsubscribe = services.clock.subscribeToFrames((timestampMs) => {
      const isFirstFrame = previousTimestampMs === null;
      const deltaMs = Math.max(0, timestampMs - (previousTimestampMs ?? timestampMs));
      previousTimestampMs = timestampMs;
      if (session.isPaused() && !isFirstFrame) return;
      try {
        session.advanceFrame(deltaMs);
        onPicture(renderer.recordFrame(deltaMs, session.getHudInsets()));
      } catch (error) {
        failLoop(error);
      }
    });

    releaseResources = () => {
      unsubscribe();
      renderer.dispose();
    };
  }

  createScene({ skia: Skia, simulation: session.simulation, loadImage: services.loadImage })
    .then((scene) => (isStopped ? scene.dispose() : runLoop(scene)))
    .catch(failLoop);
  return stopLoop;
}

function createFrameRenderer(scene: Scene, viewport: Viewport) {
  // Each new recorder reports 1 MB of memory pressure to Hermes, so one serves every frame.
  const recorder = Skia.PictureRecorder();
  const pictures = createPictureBuffer();
  let quality: 'full' | 'reduced' = 'full';
  let shiftUpPt = 0;
  const monitorFrameRate = createFrameRateMonitor(() => {
    quality = 'reduced';
  });

  return {
    recordFrame(deltaMs: number, hudInsets: HudInsets): SkPicture {
      monitorFrameRate(deltaMs);
      const targetShiftPt = getViewShift(viewport, hudInsets);
      shiftUpPt = targetShiftPt + (shiftUpPt - targetShiftPt) * Math.exp(-deltaMs / SHIFT_TIME_CONSTANT_MS);
      // With bounds, the native recorder would build an R-tree for each frame.
      scene.draw(recorder.beginRecording(), { viewport, shiftUpPt, quality });
      const picture = recorder.finishRecordingAsPicture();
      pictures.addPicture(picture);
      return picture;
    },

    dispose(): void {
      setTimeout(pictures.disposeOldPictures, DISPOSAL_DELAY_MS);
      recorder.dispose();
      scene.dispose();
    },
  };
}
