// The camera never pitches, so verticals stay vertical. Screen coordinates are design units with the origin
// at the vanishing point: x = FOCAL_LENGTH * right / depth, y = FOCAL_LENGTH * (CAMERA_HEIGHT_M - height) / depth.
import { VIEW_DISTANCE_M } from '../simulation/view';

export const FOCAL_LENGTH = 500;
export const CAMERA_HEIGHT_M = 5.2;
export const FOLLOW_DISTANCE_M = 10.8;
export const NEAR_DEPTH_M = 1;
export const FAR_DEPTH_M = VIEW_DISTANCE_M + FOLLOW_DISTANCE_M;

/** Every viewport shows at least this many design units. */
const MIN_VIEW_SIZE = { width: 390, height: 730 };
const HORIZON_HEIGHT_RATIO = 0.4;
/** On a short screen, a higher horizon would put stacked signs behind the direction card. */
const MIN_HORIZON_PT = 284;
const CAR_SHADOW_DEPTH_M = 8.1;

/** `width` and `height` are in points. */
export interface Viewport {
  width: number;
  height: number;
  pixelRatio: number;
}

/** The visible rectangle in design units. */
export interface View {
  halfWidth: number;
  top: number;
  bottom: number;
  /** The largest visible ratio of lateral offset to depth. */
  slope: number;
  pointsPerUnit: number;
  pixelsPerUnit: number;
}

export function createView({ width, height, pixelRatio }: Viewport, shiftUpPt = 0): View {
  const pointsPerUnit = Math.min(width / MIN_VIEW_SIZE.width, height / MIN_VIEW_SIZE.height);
  const horizonPt = Math.max(MIN_HORIZON_PT, height * HORIZON_HEIGHT_RATIO) - shiftUpPt;
  const halfWidth = width / 2 / pointsPerUnit;
  return {
    halfWidth,
    top: -horizonPt / pointsPerUnit,
    bottom: (height - horizonPt) / pointsPerUnit,
    slope: halfWidth / FOCAL_LENGTH,
    pointsPerUnit,
    pixelsPerUnit: pointsPerUnit * pixelRatio,
  };
}

export function getScreenY(heightM: number, depthM: number): number {
  return (FOCAL_LENGTH * (CAMERA_HEIGHT_M - heightM)) / depthM;
}

/** Returns the `shiftUpPt` that keeps the whole car above a bottom sheet. */
export function getShiftAbove(viewport: Viewport, sheetHeightPt: number): number {
  const { bottom, pointsPerUnit } = createView(viewport);
  const belowCarPt = (bottom - getScreenY(0, CAR_SHADOW_DEPTH_M)) * pointsPerUnit;
  return Math.max(0, sheetHeightPt - belowCarPt);
}
