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
/** How far above the horizon a stack of signs reaches 3 s ahead of the car. */
const SIGN_CLEARANCE_PT = 154;
/** Leaves that clearance under one card on a short screen, so that a single card shifts nothing. */
const MIN_HORIZON_PT = 284;
const CAR_SHADOW_DEPTH_M = 8.1;

/** `width` and `height` are in points. */
export interface Viewport {
  width: number;
  height: number;
  pixelRatio: number;
}

/** How much of the viewport the HUD's cards cover from the top, and its sheet from the bottom. */
export interface HudInsets {
  topPt: number;
  bottomPt: number;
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

/** Returns the `shiftUpPt` that keeps the whole car above a bottom sheet or, without one, the signs below the cards. */
export function getViewShift(viewport: Viewport, { topPt, bottomPt }: HudInsets): number {
  const { top, bottom, pointsPerUnit } = createView(viewport);
  const belowCarPt = (bottom - getScreenY(0, CAR_SHADOW_DEPTH_M)) * pointsPerUnit;
  if (bottomPt > belowCarPt) return bottomPt - belowCarPt;
  const aboveSignsPt = -top * pointsPerUnit - SIGN_CLEARANCE_PT;
  return Math.min(0, aboveSignsPt - topPt);
}
