import { SIGN_IMAGES } from './signImages.generated';

export interface SignImage {
  /** Metro asset module id. */
  source: number;
  /** Width divided by height. */
  aspectRatio: number;
  /** True where the sign carries more text than can be read on the road. */
  hasText: boolean;
}

/** `variant` selects the image for a posted value, such as `60` on P.127; omit it for the handbook image. */
export function getSignImageKey(signId: string, variant?: string | null): string {
  return variant ? `${signId}_${variant}` : signId;
}

export function getSignImage(signId: string, variant?: string | null): SignImage {
  const key = getSignImageKey(signId, variant);
  const image = SIGN_IMAGES[key];
  if (!image) throw new RangeError(`signId and variant must name a rendered image, received ${key}`);
  return image;
}
