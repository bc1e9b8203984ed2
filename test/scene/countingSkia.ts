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
  'drawRRect',
  'drawOval',
  'drawPath',
  'drawVertices',
];

interface CountingImage {
  source: number;
  isDecoded: boolean;
  hasMipmaps: boolean;
}

/** A paint or a shader. */
interface ImageSampler {
  image?: CountingImage;
}

export interface CountingSkia {
  skia: SkiaApi;
  canvas: SkCanvas;
  loadImage: ImageLoader;
  /** Every call into Skia, on any object. */
  getCallCount(): number;
  getLiveObjectCount(): number;
  /** Returns the images that have been drawn and not yet disposed. */
  getDecodedImages(): CountingImage[];
}

export function createCountingSkia(): CountingSkia {
  let callCount = 0;
  let liveObjectCount = 0;
  const liveImages = new Set<CountingImage>();
  const countCall = () => ++callCount;
  const dispose = () => {
    callCount++;
    liveObjectCount--;
  };
  const createFactory = <Members extends object>(members?: Members) => {
    const object = Object.assign({ dispose }, members);
    return () => {
      callCount++;
      liveObjectCount++;
      return object;
    };
  };
  const canvas = {
    ...Object.fromEntries(CANVAS_METHODS.map((name) => [name, countCall])),
    drawRect(_box: unknown, { image }: ImageSampler) {
      callCount++;
      if (image) image.isDecoded = image.hasMipmaps = true;
    },
    drawImageOptions(image: CountingImage) {
      callCount++;
      image.isDecoded = image.hasMipmaps = true;
    },
    drawImageRectOptions(image: CountingImage) {
      callCount++;
      image.isDecoded = true;
    },
  };
  const paintMembers = {
    image: undefined,
    setColor: countCall,
    setAlphaf: countCall,
    setAntiAlias: countCall,
    setColorFilter: countCall,
    setShader(this: ImageSampler, shader: ImageSampler) {
      callCount++;
      this.image = shader.image;
    },
  };
  const skia = {
    Paint: () => createFactory(paintMembers)(),
    PictureRecorder: createFactory({
      beginRecording: () => countCall() && canvas,
      finishRecordingAsPicture: createFactory(),
    }),
    MakeVertices: createFactory(),
    Path: { Polygon: createFactory() },
    Shader: { MakeLinearGradient: createFactory() },
    ColorFilter: { MakeBlend: createFactory() },
  };
  const createImage = (source: number) => {
    const image: CountingImage = createFactory({
      source,
      isDecoded: false,
      hasMipmaps: false,
      width: countCall,
      height: countCall,
      makeShaderOptions: () => createFactory({ image })(),
      dispose() {
        dispose();
        liveImages.delete(image);
      },
    })();
    liveImages.add(image);
    return image;
  };
  return {
    skia: skia as unknown as SkiaApi,
    canvas: canvas as unknown as SkCanvas,
    loadImage: async (source) => createImage(source) as unknown as SkImage,
    getCallCount: () => callCount,
    getLiveObjectCount: () => liveObjectCount,
    getDecodedImages: () => [...liveImages].filter(({ isDecoded }) => isDecoded),
  };
}

export function waitForImages(): Promise<unknown> {
  return new Promise(process.nextTick);
}
