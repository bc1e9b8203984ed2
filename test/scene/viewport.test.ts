import {
  createView,
  FOLLOW_DISTANCE_M,
  getScreenY,
  getShiftAbove,
  type Viewport,
} from '../../src/scene/viewport';
import { DIMENSIONS } from '../../src/simulation/dimensions';

const VIEWPORTS: Viewport[] = [
  { width: 360, height: 640, pixelRatio: 2 },
  { width: 390, height: 844, pixelRatio: 3 },
  { width: 430, height: 932, pixelRatio: 3 },
];

function getSpaceBelowCar(viewport: Viewport, shiftUpPt: number): number {
  const { bottom, pointsPerUnit } = createView(viewport, shiftUpPt);
  return (bottom - getScreenY(0, FOLLOW_DISTANCE_M - DIMENSIONS.car.lengthM / 2)) * pointsPerUnit;
}

describe.each(VIEWPORTS)('$width x $height', (viewport) => {
  test('keeps the car above the 84 pt bottom row of controls', () => {
    expect(getSpaceBelowCar(viewport, 0)).toBeGreaterThan(84);
  });

  test('shifts the car above a 390 pt sheet', () => {
    expect(getSpaceBelowCar(viewport, getShiftAbove(viewport, 390))).toBeGreaterThan(390);
  });

  test('does not shift for a sheet that ends below the car', () => {
    expect(getShiftAbove(viewport, 60)).toBe(0);
  });
});
