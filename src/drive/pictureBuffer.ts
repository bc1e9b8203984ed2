import type { SkPicture } from '@shopify/react-native-skia';

const CAPACITY = 120;

/** A ring buffer that delays disposal: the UI thread reads a frame's picture later, and throws if it is disposed. */
export function createPictureBuffer() {
  const pictures: Pick<SkPicture, 'dispose'>[] = [];
  let nextIndex = 0;

  return {
    addPicture(picture: Pick<SkPicture, 'dispose'>): void {
      pictures[nextIndex]?.dispose();
      pictures[nextIndex] = picture;
      nextIndex = (nextIndex + 1) % CAPACITY;
    },

    /** Leaves the newest picture to the garbage collector, because a canvas may still show it. */
    disposeOldPictures(): void {
      const newestPicture = pictures.at(nextIndex - 1);
      for (const picture of pictures.splice(0)) {
        if (picture !== newestPicture) picture.dispose();
      }
    },
  };
}
