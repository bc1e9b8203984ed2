import type { SkSurface } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkSurface';
import type initCanvasKit from 'canvaskit-wasm';
import once from 'lodash/once';

import type { ImageLoader, SkiaApi } from '../../../src/scene/graphics/resources';

declare const CanvasKitInit: typeof initCanvasKit;

const DRAW_METHOD_PATTERN = /^(multiD|d)raw(Arrays|Elements|RangeElements)/;

export interface GpuEnvironment {
  skia: SkiaApi;
  surface: SkSurface;
  gl: WebGL2RenderingContext;
  /** Skipping the draws leaves only Skia's own work, without the software rasteriser's. */
  draws: { count: number; isSkipped: boolean };
  loadImage: ImageLoader;
  /** Resolves when every requested image has loaded. */
  waitForImages(): Promise<unknown>;
}

const loadCanvasKit = once(() => CanvasKitInit());

function interceptDraws(gl: WebGL2RenderingContext, draws: GpuEnvironment['draws']): void {
  const extensions = (gl.getSupportedExtensions() ?? [])
    .filter((name) => name.includes('draw'))
    .map((name) => gl.getExtension(name));
  for (const target of [gl, ...extensions]) {
    for (const name in target) {
      if (!DRAW_METHOD_PATTERN.test(name)) continue;
      const draw = target[name].bind(target);
      target[name] = (...parameters: unknown[]) => {
        draws.count++;
        if (!draws.isSkipped) draw(...parameters);
      };
    }
  }
}

export async function createGpuEnvironment(
  assetPaths: string[],
  size: { width: number; height: number },
): Promise<GpuEnvironment> {
  const canvasKit = await loadCanvasKit();
  const skia = JsiSkApi(canvasKit) as unknown as SkiaApi;
  const element = Object.assign(document.createElement('canvas'), size);
  // react-native-skia's surfaces on Android and iOS have no multisampling either.
  const context = canvasKit.MakeWebGLContext(
    canvasKit.GetWebGLContext(element, { antialias: 0, preserveDrawingBuffer: 1 }),
  );
  const surface =
    context && canvasKit.MakeOnScreenGLSurface(context, size.width, size.height, canvasKit.ColorSpace.SRGB);
  const gl = element.getContext('webgl2');
  if (!surface || !gl) throw new Error('The browser must support WebGL 2');
  const draws = { count: 0, isSkipped: false };
  interceptDraws(gl, draws);
  const requests: Promise<unknown>[] = [];
  return {
    skia,
    surface: new JsiSkSurface(canvasKit, surface) as unknown as SkSurface,
    gl,
    draws,
    loadImage(source) {
      const request = skia.Data.fromURI(`/${assetPaths[source]}`).then((data) =>
        skia.Image.MakeImageFromEncoded(data),
      );
      requests.push(request);
      return request;
    },
    waitForImages: () => Promise.all(requests.splice(0)),
  };
}
