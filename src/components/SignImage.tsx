import { Image } from 'expo-image';
import type { DimensionValue } from 'react-native';

import { getSignImage } from '../assets/signImages';

interface SignImageProps {
  signId: string;
  /** The posted value, such as `60` on P.127. */
  variant?: string | null;
  height: DimensionValue;
  /** Defaults to `height`. The sign keeps its proportions inside this box. */
  width?: DimensionValue;
  /** Omit where adjacent text names the sign. */
  label?: string;
}

export function SignImage({ signId, variant, height, width = height, label }: SignImageProps) {
  return (
    <Image
      source={getSignImage(signId, variant).source}
      recyclingKey={signId}
      contentFit="contain"
      accessible={label !== undefined}
      accessibilityLabel={label}
      style={{ width, height }}
    />
  );
}
