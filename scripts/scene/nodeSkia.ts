import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import type { SkiaApi } from '../../src/scene/graphics/resources';

/** Returns react-native-skia's API over CanvasKit, which draws on CPU surfaces. */
export async function loadSkia(): Promise<SkiaApi> {
  return JsiSkApi(await initCanvasKit()) as unknown as SkiaApi;
}
