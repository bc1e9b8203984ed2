import type { SkCanvas } from '@shopify/react-native-skia';
import noop from 'lodash/noop';

import { type Box, getBoxCorners } from '../../src/scene/graphics/shapes';

type Matrix = number[];

/** An image of 1 x 1 pixel. */
export interface FakeImage {
  source: number;
  width(): number;
  height(): number;
}

export interface DrawnImage {
  image: FakeImage;
  box: Box;
}

export function createFakeImage(source: number): FakeImage {
  return { source, width: () => 1, height: () => 1 };
}

function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  return first.map((_value, index) => {
    const column = index % 3;
    const row = index - column;
    return (
      first[row] * second[column] + first[row + 1] * second[column + 3] + first[row + 2] * second[column + 6]
    );
  });
}

function transformBox(matrix: Matrix, box: Box): Box {
  const getCoordinates = (row: number) =>
    getBoxCorners(box).map(
      ([x, y]) =>
        (matrix[row] * x + matrix[row + 1] * y + matrix[row + 2]) /
        (matrix[6] * x + matrix[7] * y + matrix[8]),
    );
  const [xs, ys] = [getCoordinates(0), getCoordinates(3)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Returns a canvas that records where on the screen each image is drawn, in order. */
export function createImageCanvas(): { canvas: SkCanvas; drawnImages: DrawnImage[] } {
  const drawnImages: DrawnImage[] = [];
  const matrices: Matrix[] = [[1, 0, 0, 0, 1, 0, 0, 0, 1]];
  const concat = (matrix: Matrix) => (matrices[0] = multiplyMatrices(matrices[0], matrix));
  const recordImage = (image: FakeImage, box: Box) =>
    drawnImages.push({ image, box: transformBox(matrices[0], box) });
  const canvas = {
    save: () => matrices.unshift(matrices[0]),
    restore: () => matrices.shift(),
    concat,
    scale: (x: number, y: number) => concat([x, 0, 0, 0, y, 0, 0, 0, 1]),
    translate: (x: number, y: number) => concat([1, 0, x, 0, 1, y, 0, 0, 1]),
    drawRect: noop,
    drawImageOptions: (image: FakeImage, x: number, y: number) =>
      recordImage(image, { x, y, width: 1, height: 1 }),
    drawImageRectOptions: (image: FakeImage, _source: Box, destination: Box) =>
      recordImage(image, destination),
  };
  return { canvas: canvas as unknown as SkCanvas, drawnImages };
}
