import type { SkCanvas } from '@shopify/react-native-skia';

import { getInterpolationRatio } from '../simulation/simulation';
import { STEP_SEC } from '../simulation/timing';
import type { Simulation } from '../simulation/types';
import { type Backdrop, createBackdrop, drawBackdrop, updateBackdrop } from './atmosphere/backdrop';
import { collectFog, drawGroundHaze, getVisibleDistance } from './atmosphere/fog';
import { createCamera, followCar } from './camera';
import type { Frame } from './frame';
import { type ImageLoader, loadResources, type SkiaApi } from './graphics/resources';
import { getNearbyImageSources } from './nearbyImages';
import { type DrawItem, drawItemsBeyond, drawItemsWithin, sortFarToNear } from './props/drawList';
import { BELOW_GROUND_BIAS_M } from './props/prop';
import { predecodePeopleSheet } from './traffic/people';
import { collectRoadUsers } from './traffic/roadUsers';
import { createView, type Viewport } from './viewport';
import { drawGround } from './world/ground';
import { collectWorld, createWorld, updateWorld, type World } from './world/world';

/**
 * Skia clips perspective geometry at w = 2^-14, so close to the camera that the GPU backend loses precision.
 * Scaling a homography by that factor keeps the projection and moves the clip plane to 1 m. The CPU backend
 * does not need it, and drops `drawVertices` under such a matrix.
 */
const CLIP_SCALES = { gpu: 2 ** -14, cpu: 1 };
// After a sweep of the pictures, the next frame must ask for all of them again.
const SWEEP_INTERVALS_SEC = { images: 1, pictures: 2 };
// Longer than one frame, because the screen may skip a recorded frame.
const PREDECODE_SEC = 0.2;

interface SceneOptions {
  skia: SkiaApi;
  simulation: Simulation;
  loadImage: ImageLoader;
  /** The kind of surface that the frames end up on. */
  backend?: keyof typeof CLIP_SCALES;
}

export interface DrawOptions {
  viewport: Viewport;
  shiftUpPt?: number;
  /** `reduced` omits decoration, but never a sign, a signal or a road user. */
  quality?: 'full' | 'reduced';
}

export interface Scene {
  /** Draws the simulation between its last two steps. */
  draw(canvas: SkCanvas, options: DrawOptions): void;
  dispose(): void;
}

function drawFrame(frame: Frame, world: World, backdrop: Backdrop): void {
  const { canvas, view } = frame;
  const drawList: DrawItem[] = [];
  collectWorld(drawList, world, frame);
  collectRoadUsers(drawList, frame);
  collectFog(drawList, frame, backdrop);
  const sortedList = sortFarToNear(drawList);

  canvas.save();
  canvas.scale(view.pointsPerUnit, view.pointsPerUnit);
  canvas.translate(view.halfWidth, -view.top);
  if (frame.timeSec < PREDECODE_SEC) predecodePeopleSheet(frame);
  drawBackdrop(frame, backdrop);
  drawItemsBeyond(frame, sortedList, BELOW_GROUND_BIAS_M);
  drawGround(frame, world.visibleParts);
  drawGroundHaze(frame);
  drawItemsWithin(frame, sortedList, getVisibleDistance(frame));
  canvas.restore();
}

/** Resolves when the images of the first frame have loaded. */
export async function createScene({
  skia,
  simulation,
  loadImage,
  backend = 'gpu',
}: SceneOptions): Promise<Scene> {
  const resources = await loadResources(skia, loadImage, simulation.road.isNight);
  await resources.preloadImages(getNearbyImageSources(simulation));
  const world = createWorld();
  let camera = createCamera(simulation);
  let backdrop = createBackdrop(simulation.car.placement.section.profile.setting, resources.isNight);
  let drawnAtSec = -Infinity;
  const sweptAtSec = { images: 0, pictures: 0 };
  let drawnQuality: DrawOptions['quality'];
  let cacheEpoch = Symbol();

  return {
    draw(canvas, { viewport, shiftUpPt, quality = 'full' }) {
      const timeSec = (simulation.stepCount + getInterpolationRatio(simulation)) * STEP_SEC;
      const deltaSec = timeSec - drawnAtSec;
      drawnAtSec = timeSec;
      if (quality !== drawnQuality) cacheEpoch = Symbol();
      drawnQuality = quality;
      camera = followCar(camera, simulation, deltaSec);
      const frame: Frame = {
        canvas,
        resources,
        view: createView(viewport, shiftUpPt),
        camera,
        simulation,
        timeSec,
        hasDecorations: quality === 'full',
        clipScale: CLIP_SCALES[backend],
        cacheEpoch,
      };
      backdrop = updateBackdrop(backdrop, frame);
      updateWorld(world, frame, Math.max(1, Math.round(deltaSec / STEP_SEC)));
      drawFrame(frame, world, backdrop);

      if (timeSec - sweptAtSec.images >= SWEEP_INTERVALS_SEC.images) {
        sweptAtSec.images = timeSec;
        void resources.preloadImages(getNearbyImageSources(simulation));
        resources.sweepImages();
      }
      if (timeSec - sweptAtSec.pictures >= SWEEP_INTERVALS_SEC.pictures) {
        sweptAtSec.pictures = timeSec;
        resources.sweepPictures();
        cacheEpoch = Symbol();
      }
    },
    dispose: resources.dispose,
  };
}
