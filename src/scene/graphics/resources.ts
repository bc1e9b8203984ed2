// Owns every long-lived Skia object of a scene. A recorded picture holds its own reference to whatever it
// draws, so disposing an object here never invalidates a frame that is still on screen.
import type { Skia, SkImage, SkPaint, SkPicture } from '@shopify/react-native-skia';
import mapValues from 'lodash/mapValues';

import { SHEET_SOURCES } from '../assets.generated';
import { createExpiringCache } from './expiringCache';
import { getAmbientLight } from './lighting';
import { Painter, type PainterTools } from './painter';
import { createDecalPaint, createOpacityPaints } from './paints';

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

const MAX_IDLE_SWEEP_COUNT = 6;

type PaintFactory = (skia: SkiaApi, isNight: boolean) => SkPaint;

export interface Resources extends PainterTools {
  sheetImages: Partial<Record<string, SkImage>>;
  /** From transparent to opaque. */
  opacityPaints: SkPaint[];
  /** Calls `createPaint` once a scene. */
  getPaint(createPaint: PaintFactory): SkPaint;
  getPicture(artwork: Artwork): SkPicture;
  /** Returns null until the image has loaded. */
  getImage(source: number): SkImage | null;
  preloadImages(sources: number[]): Promise<unknown>;
  /** Releases the pictures and images that have not been used lately. */
  sweep(): void;
  dispose(): void;
}

interface ImageRequest {
  image: SkImage | null;
  loading: Promise<unknown>;
}

function createImageCache(loadImage: ImageLoader) {
  return createExpiringCache({
    maxIdleSweepCount: MAX_IDLE_SWEEP_COUNT,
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

async function loadSheetImages(loadImage: ImageLoader, isNight: boolean): Promise<Record<string, SkImage>> {
  const images: Record<string, SkImage> = {};
  await Promise.all(
    Object.entries(SHEET_SOURCES).map(async ([name, { day, night }]) => {
      // Skia decodes an image when it is first drawn, so the sheets of other settings stay encoded.
      const image = await loadImage(isNight ? night : day);
      if (image) images[name] = image;
    }),
  );
  return images;
}

export async function loadResources(
  skia: SkiaApi,
  loadImage: ImageLoader,
  isNight: boolean,
): Promise<Resources> {
  const sheetImages = await loadSheetImages(loadImage, isNight);
  const decalPaints = mapValues(sheetImages, (image) => createDecalPaint(skia, image));
  const tools = { skia, isNight, colorPaint: skia.Paint(), opaquePaint: skia.Paint(), decalPaints };
  const opacityPaints = createOpacityPaints(skia);
  const recorder = skia.PictureRecorder();
  const images = createImageCache(loadImage);
  const paints = createExpiringCache({
    maxIdleSweepCount: Infinity,
    createValue: (createPaint: PaintFactory) => createPaint(skia, isNight),
    disposeValue: (paint) => paint.dispose(),
  });
  const pictures = createExpiringCache({
    maxIdleSweepCount: MAX_IDLE_SWEEP_COUNT,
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
    sheetImages,
    opacityPaints,
    getPaint: paints.get,
    getPicture: pictures.get,
    getImage: (source) => images.get(source).image,
    preloadImages: (sources) => Promise.all(sources.map((source) => images.get(source).loading)),
    sweep() {
      pictures.sweep();
      images.sweep();
    },
    dispose() {
      for (const cache of [pictures, images, paints]) cache.clear();
      const fixedPaints = [
        tools.colorPaint,
        tools.opaquePaint,
        ...opacityPaints,
        ...Object.values(decalPaints),
      ];
      for (const object of [recorder, ...fixedPaints, ...Object.values(sheetImages)]) object.dispose();
    },
  };
}
