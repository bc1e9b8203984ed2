import type { View } from 'react-native';

import type { ImageSize } from '../../src/services/types';

const JPEG_QUALITY = 0.8;
const MAX_FRAME_COUNT = 30;

/** Copies the Skia canvas inside `view` to a JPEG data URI. view-shot returns a blank image for WebGL. */
export async function captureCanvas(view: View, { widthPx, heightPx }: ImageSize): Promise<string> {
  const source = (view as unknown as HTMLElement).querySelector('canvas');
  const target = Object.assign(document.createElement('canvas'), { width: widthPx, height: heightPx });
  const context = target.getContext('2d', { willReadFrequently: true });
  if (!source || !context) throw new Error('view must contain a canvas');

  // A WebGL canvas is readable only in a frame in which it was drawn; in any other it is transparent.
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    await waitForEndOfNextFrame();
    context.drawImage(source, 0, 0, widthPx, heightPx);
    const [, , , alpha] = context.getImageData(0, 0, 1, 1).data;
    if (alpha > 0) return target.toDataURL('image/jpeg', JPEG_QUALITY);
  }
  throw new Error(`The canvas was not drawn in ${MAX_FRAME_COUNT} frames`);
}

/** A resize observer first reports after all of a frame's animation callbacks, Skia's included, and before its paint. */
async function waitForEndOfNextFrame(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) =>
    new ResizeObserver((_entries, observer) => resolve(observer.disconnect())).observe(document.body),
  );
}
