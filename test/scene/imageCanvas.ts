import noop from 'lodash/noop';

import type { Frame } from '../../src/scene/frame';
import { type Box, getBoxCorners } from '../../src/scene/graphics/shapes';

type Matrix = number[];

interface DrawnImage {
  /** False for a sign's image. */
  isSprite: boolean;
  box: Box;
}

const UNIT_IMAGE = { width: () => 1, height: () => 1 };
const RESOURCES = {
  sheets: { road: { image: UNIT_IMAGE } },
  opacityPaints: [],
  colorPaint: { setColor: noop },
  getImage: () => UNIT_IMAGE,
  getPaint: () => ({ setAlphaf: noop }),
};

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

/** Returns a frame whose canvas records where on the screen each image is drawn, in order. */
export function createImageFrame(state: Pick<Frame, 'simulation' | 'camera' | 'view'>) {
  const drawnImages: DrawnImage[] = [];
  const matrices: Matrix[] = [[1, 0, 0, 0, 1, 0, 0, 0, 1]];
  const concat = (matrix: Matrix) => (matrices[0] = multiplyMatrices(matrices[0], matrix));
  const recordImage = (box: Box, isSprite: boolean) =>
    drawnImages.push({ isSprite, box: transformBox(matrices[0], box) });
  const canvas = {
    save: () => matrices.unshift(matrices[0]),
    restore: () => matrices.shift(),
    concat,
    scale: (x: number, y: number) => concat([x, 0, 0, 0, y, 0, 0, 0, 1]),
    translate: (x: number, y: number) => concat([1, 0, x, 0, 1, y, 0, 0, 1]),
    drawRect: noop,
    drawImageOptions: (_image: unknown, x: number, y: number) =>
      recordImage({ x, y, width: 1, height: 1 }, false),
    drawImageRectOptions: (_image: unknown, _source: Box, destination: Box) => recordImage(destination, true),
  };
  return { frame: { ...state, canvas, resources: RESOURCES, clipScale: 1 } as unknown as Frame, drawnImages };
}
