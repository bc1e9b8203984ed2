import times from 'lodash/times';

import { createPictureBuffer } from '../../src/drive/pictureBuffer';

function fillBuffer(pictureCount: number) {
  const buffer = createPictureBuffer();
  const disposedIndexes: number[] = [];
  times(pictureCount, (index) => buffer.addPicture({ dispose: () => disposedIndexes.push(index) }));
  return { buffer, disposedIndexes };
}

test('keeps the last 120 pictures', () => {
  expect(fillBuffer(122).disposedIndexes).toEqual([0, 1]);
});

test.each([5, 120, 130])('of %i pictures, disposes all but the newest exactly once', (pictureCount) => {
  const { buffer, disposedIndexes } = fillBuffer(pictureCount);

  buffer.disposeOldPictures();

  expect(disposedIndexes.sort((first, second) => first - second)).toEqual(times(pictureCount - 1));
});
