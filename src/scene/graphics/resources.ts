// Owns every long-lived Skia object of a scene. A recorded picture holds its own reference to whatever it
// draws, so disposing an object here never invalidates a frame that is still on screen.
import type { Skia, SkImage, SkPaint, SkPicture } from '@shopify/react-native-skia';

import { createExpiringCache } from './expiringCache';
import { getAmbientLight } from './lighting';
import { Painter, type PainterTools } from './painter';
import { createOpacityPaints } from './paints';
import { loadSheets } from './sheets';

export type SkiaApi = typeof Skia;

/** Takes a Metro asset module id. An image that resolves to null is not drawn. */
export type ImageLoader = (source: number) => Promise<SkImage | null>;

/** Flat content that is recorded when it is first drawn, and again after it has expired. */
export interface Artwork {
  paint(painter: Painter): void;
  shade: number;
}

/**
 * Artwork is recorded this far along both axes. `beginRecording()` culls negative coordinates, and passing it
 * bounds makes the native binding build an R-tree, whose query is unreliable under perspective.
 */
export const PICTURE_OFFSET_M = 1024;

// A picture outlasts a turn, after which much of the ground that left the view returns.
const MAX_IDLE_SWEEP_COUNTS = { image: 3, picture: 3 };

type PaintFactory = (skia: SkiaApi, isNight: boolean) => SkPaint;

export interface Resources extends PainterTools {
  /** From transparent to opaque. */
  opacityPaints: SkPaint[];
  /** Calls `createPaint` once a scene. */
  getPaint(createPaint: PaintFactory): SkPaint;
  getPicture(artwork: Artwork): SkPicture;
  /** Returns null until the image has loaded. */
  getImage(source: number): SkImage | null;
  preloadImages(sources: number[]): Promise<unknown>;
  /** Both release what has not been used lately. */
  sweepPictures(): void;
  sweepImages(): void;
  dispose(): void;
}

interface ImageRequest {
  image: SkImage | null;
  loading: Promise<unknown>;
}

function createImageCache(loadImage: ImageLoader) {
  return createExpiringCache({
    maxIdleSweepCount: MAX_IDLE_SWEEP_COUNTS.image,
    createValue(source: number) {
      const request: ImageRequest = {
        image: null,
        loading: loadImage(source).then((image) => (request.image = image)),
      };
      return request;
    },
    disposeValue: (request) => void request.loading.then(() => request.image?.dispose()),
  });
}

export async function loadResources(
  skia: SkiaApi,
  loadImage: ImageLoader,
  isNight: boolean,
): Promise<Resources> {
  const sheetCache = await loadSheets(skia, loadImage, isNight);
  const { sheets } = sheetCache;
  const tools = { skia, isNight, colorPaint: skia.Paint(), opaquePaint: skia.Paint(), sheets };
  const opacityPaints = createOpacityPaints(skia);
  const recorder = skia.PictureRecorder();
  const images = createImageCache(loadImage);
  const paints = createExpiringCache({
    maxIdleSweepCount: Infinity,
    createValue: (createPaint: PaintFactory) => createPaint(skia, isNight),
    disposeValue: (paint) => paint.dispose(),
  });
  const pictures = createExpiringCache({
    maxIdleSweepCount: MAX_IDLE_SWEEP_COUNTS.picture,
    createValue(artwork: Artwork) {
      const canvas = recorder.beginRecording();
      const painter = new Painter(canvas, tools, getAmbientLight(isNight, artwork.shade));
      canvas.translate(PICTURE_OFFSET_M, PICTURE_OFFSET_M);
      artwork.paint(painter);
      painter.flush();
      return recorder.finishRecordingAsPicture();
    },
    disposeValue: (picture) => picture.dispose(),
  });

  return {
    ...tools,
    opacityPaints,
    getPaint: paints.get,
    getPicture: pictures.get,
    getImage: (source) => images.get(source).image,
    preloadImages: (sources) => Promise.all(sources.map((source) => images.get(source).loading)),
    sweepPictures: pictures.sweep,
    sweepImages() {
      images.sweep();
      sheetCache.sweep();
    },
    dispose() {
      for (const cache of [pictures, images, paints, sheetCache]) cache.clear();
      for (const object of [recorder, tools.colorPaint, tools.opaquePaint, ...opacityPaints])
        object.dispose();
    },
  };
}
