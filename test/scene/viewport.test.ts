import {
  createView,
  FOLLOW_DISTANCE_M,
  getScreenY,
  getViewShift,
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
    const shiftUpPt = getViewShift(viewport, { topPt: 130, bottomPt: 390 });

    expect(getSpaceBelowCar(viewport, shiftUpPt)).toBeGreaterThan(390);
  });

  test('shifts the horizon to 154 pt below cards that end at 240 pt', () => {
    const { top, pointsPerUnit } = createView(viewport, getViewShift(viewport, { topPt: 240, bottomPt: 0 }));

    expect(-top * pointsPerUnit).toBeCloseTo(240 + 154);
  });

  test('does not shift for a HUD that is clear of the signs and the car', () => {
    expect(getViewShift(viewport, { topPt: 130, bottomPt: 60 })).toBeCloseTo(0);
  });
});
