// A Skia that draws nothing and counts what a phone would have to do.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { ImageLoader, SkiaApi } from '../../src/scene/graphics/resources';

const CANVAS_METHODS = [
  'save',
  'saveLayer',
  'restore',
  'concat',
  'scale',
  'translate',
  'drawPicture',
  'drawRect',
  'drawRRect',
  'drawOval',
  'drawPath',
  'drawVertices',
];

interface CountingImage {
  source: number;
  isDecoded?: boolean;
}

interface CountingSkia {
  skia: SkiaApi;
  canvas: SkCanvas;
  loadImage: ImageLoader;
  /** Every call into Skia, on any object. */
  getCallCount(): number;
  getLiveObjectCount(): number;
  /** The asset ids of the images that have been drawn and not yet disposed. */
  decodedSources: Set<number>;
}

export function createCountingSkia(): CountingSkia {
  let callCount = 0;
  let liveObjectCount = 0;
  const decodedSources = new Set<number>();
  const countCall = () => ++callCount;
  const dispose = () => {
    callCount++;
    liveObjectCount--;
  };
  const createFactory = (methods = {}) => {
    const object = { dispose, ...methods };
    return () => {
      callCount++;
      liveObjectCount++;
      return object;
    };
  };
  const drawImage = (image: CountingImage) => {
    callCount++;
    if (image.isDecoded) return;
    image.isDecoded = true;
    decodedSources.add(image.source);
  };
  const canvas = {
    ...Object.fromEntries(CANVAS_METHODS.map((name) => [name, countCall])),
    drawImageOptions: drawImage,
    drawImageRectOptions: drawImage,
  };
  const skia = {
    Paint: createFactory({
      setColor: countCall,
      setAlphaf: countCall,
      setAntiAlias: countCall,
      setShader: countCall,
      setColorFilter: countCall,
    }),
    PictureRecorder: createFactory({
      beginRecording: () => countCall() && canvas,
      finishRecordingAsPicture: createFactory(),
    }),
    MakeVertices: createFactory(),
    Path: { Polygon: createFactory() },
    Shader: { MakeLinearGradient: createFactory() },
    ColorFilter: { MakeBlend: createFactory() },
  };
  const createImage = (source: number) =>
    createFactory({
      source,
      width: countCall,
      height: countCall,
      makeShaderOptions: createFactory(),
      dispose() {
        dispose();
        decodedSources.delete(source);
      },
    })();
  return {
    skia: skia as unknown as SkiaApi,
    canvas: canvas as unknown as SkCanvas,
    loadImage: async (source) => createImage(source) as unknown as SkImage,
    getCallCount: () => callCount,
    getLiveObjectCount: () => liveObjectCount,
    decodedSources,
  };
}
