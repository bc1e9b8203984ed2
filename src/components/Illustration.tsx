import { Image } from 'expo-image';
import { useWindowDimensions } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from '../assets/illustrations';

const FULL_HEIGHT = 170;
/** On a short phone, the text under the picture must still fit without scrolling. */
const MAX_WINDOW_HEIGHT_RATIO = 0.2;

export function Illustration({ name }: { name: IllustrationName }) {
  const height = Math.min(FULL_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);

  return <Image source={ILLUSTRATIONS[name]} contentFit="contain" style={{ width: '100%', height }} />;
}
