// Skia decodes an image when it is first drawn and keeps the pixels until it is disposed. Every sheet is therefore
// loaded at the start, and one that has gone out of use is replaced by a copy that is still encoded.
import type { SkImage, SkPaint } from '@shopify/react-native-skia';

import { SHEET_SOURCES } from '../assets.generated';
import { createDecalPaint } from './paints';
import type { ImageLoader, SkiaApi } from './resources';

// Much longer than for a picture, because decoding a sheet again delays a frame.
const MAX_IDLE_SWEEP_COUNT = 45;

export interface Sheet {
  image: SkImage;
  /** Samples the whole sheet, with mipmaps. */
  decalPaint: SkPaint;
  /** Whatever draws the sheet sets this to 0. */
  idleSweepCount: number;
}

export type SheetsByName = Partial<Record<string, Sheet>>;

interface SheetCache {
  sheets: SheetsByName;
  sweep(): void;
  clear(): void;
}

function disposeSheet(sheet?: Sheet): void {
  sheet?.decalPaint.dispose();
  sheet?.image.dispose();
}

export async function loadSheets(
  skia: SkiaApi,
  loadImage: ImageLoader,
  isNight: boolean,
): Promise<SheetCache> {
  const sheets: SheetsByName = {};
  const files = Object.entries(SHEET_SOURCES).map(([name, { day, night }]) => ({
    name,
    source: isNight ? night : day,
  }));
  let isCleared = false;
  const loadSheet = async ({ name, source }: (typeof files)[number]) => {
    const image = await loadImage(source);
    if (!image || isCleared) return image?.dispose();
    disposeSheet(sheets[name]);
    sheets[name] = { image, decalPaint: createDecalPaint(skia, image), idleSweepCount: MAX_IDLE_SWEEP_COUNT };
  };
  await Promise.all(files.map(loadSheet));

  return {
    sheets,
    sweep() {
      for (const file of files) {
        const sheet = sheets[file.name];
        if (sheet && ++sheet.idleSweepCount === MAX_IDLE_SWEEP_COUNT) void loadSheet(file);
      }
    },
    clear() {
      isCleared = true;
      Object.values(sheets).forEach(disposeSheet);
    },
  };
}
