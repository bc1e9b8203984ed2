// Import this first. Like Metro, it makes `require` of an image return a numeric asset id.
import { readFileSync } from 'node:fs';

import type { ImageLoader, SkiaApi } from '../../src/scene/graphics/resources';

const assetPaths: string[] = [];

for (const extension of ['.png', '.webp']) {
  require.extensions[extension] = (module, filePath) => {
    module.exports = assetPaths.push(filePath) - 1;
  };
}

export function createImageLoader(skia: SkiaApi): ImageLoader {
  return async (source) =>
    skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(readFileSync(assetPaths[source])));
}
