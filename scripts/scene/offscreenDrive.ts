import { createImageLoader } from './nodeAssets';

import { setImmediate } from 'node:timers/promises';

import { createScene, type DrawOptions } from '../../src/scene/createScene';
import { ArtPainter } from './artPainter';
import { createDrive, type DriveSpec } from './drives';
import { loadSkia } from './nodeSkia';

// The camera and the image cache need to see the road go by, but not at every step.
const UPDATE_STEP_COUNT = 3;
const TIMEOUT_SEC = 1200;
const CAPTION = { x: 36, y: -12, capHeight: 10 };

/** Runs a drive with a scene on a CPU surface. */
export async function startOffscreenDrive(spec: DriveSpec, drawOptions: DrawOptions) {
  const { width, height, pixelRatio } = drawOptions.viewport;
  const skia = await loadSkia();
  const { simulation, step } = createDrive(spec);
  const scene = await createScene({ skia, simulation, loadImage: createImageLoader(skia), backend: 'cpu' });
  const recorder = skia.PictureRecorder();
  const surface = skia.Surface.Make(Math.round(width * pixelRatio), Math.round(height * pixelRatio));
  if (!surface)
    throw new RangeError(`Cannot create a surface of ${width} x ${height} at pixelRatio ${pixelRatio}`);
  const canvas = surface.getCanvas();
  canvas.scale(pixelRatio, pixelRatio);

  return {
    simulation,

    /** Returns false if the run ends first. */
    async driveUntil(isReached: () => boolean): Promise<boolean> {
      while (!isReached()) {
        if (simulation.outcome || simulation.elapsedSec > TIMEOUT_SEC) return false;
        step();
        if (simulation.stepCount % UPDATE_STEP_COUNT !== 0) continue;
        scene.draw(recorder.beginRecording(), drawOptions);
        recorder.finishRecordingAsPicture().dispose();
        await setImmediate();
      }
      return true;
    },

    capturePng(caption?: string): Buffer {
      scene.draw(canvas, drawOptions);
      const painter = new ArtPainter(canvas, skia, false);
      if (caption)
        painter.paintTransformed({ scaleY: -1 }, () =>
          painter.fillLabel({ ...CAPTION, text: caption }, '#ffffff'),
        );
      const image = surface.makeImageSnapshot();
      const png = Buffer.from(image.encodeToBytes());
      image.dispose();
      return png;
    },
  };
}
