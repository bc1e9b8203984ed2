import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageSize } from './types';

const JPEG_QUALITY = 0.8;

export async function captureDeviceView(view: View, { widthPx, heightPx }: ImageSize): Promise<string> {
  // On iOS, view-shot takes points and returns a bare path. On Android it takes pixels and returns a URI.
  const isIos = Platform.OS === 'ios';
  const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
  const location = await captureRef(view, {
    format: 'jpg',
    quality: JPEG_QUALITY,
    width: widthPx / pixelsPerUnit,
    height: heightPx / pixelsPerUnit,
  });
  return isIos ? `file://${location}` : location;
}
