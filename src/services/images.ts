import { loadData, Skia, type SkImage } from '@shopify/react-native-skia';

export function loadBundledImage(source: number): Promise<SkImage | null> {
  return loadData(source, (data) => Skia.Image.MakeImageFromEncoded(data));
}
