import type { Pose } from '../../road/geometry';
import type { Frame } from '../frame';
import { type Color, toSkiaColor } from '../graphics/color';
import { HEADLIGHT } from '../graphics/lighting';
import type { Box } from '../graphics/shapes';
import { getRampRatio, interpolate } from '../interpolation';
import { getCenterDistance, type Projection, type Prop } from '../props/prop';
import { FAR_DEPTH_M } from '../viewport';

/** Includes the enlarged faces. */
const RADIUS_M = 16;
const FADE_OUT = { startDepthM: 10, endDepthM: 6 };
/** Between these multiples of the reading depth, the faces move in front of the fog and the scenery. */
const PROMOTION = { startRatio: 1.5, endRatio: 1.1 };
// Keeps promoted faces in order among themselves.
const PROMOTED_DISTANCE_RATIO = 0.01;

const SUPPORT_SORT_BIAS_M = 0.1;

export type DrawSignalPart = (frame: Frame, projection: Projection, opacity: number) => void;

interface SignalOptions {
  pose: Pose;
  readingDepthM: number;
  /** A structure that spans the road, which traffic passes in front of. */
  drawSupport?: DrawSignalPart;
  drawFaces: DrawSignalPart;
  isVisible?(frame: Frame): boolean;
}

/** Returns the support, which is sorted like scenery, and the faces, which nothing hides while they are read. */
export function createSignalProps({
  pose,
  readingDepthM,
  drawSupport,
  drawFaces,
  isVisible,
}: SignalOptions): Prop[] {
  const createPart = (drawPart: DrawSignalPart, getSortDistance: Prop['getSortDistance']): Prop => ({
    pose,
    radiusM: RADIUS_M,
    maxDepthM: FAR_DEPTH_M,
    isDecoration: false,
    getSortDistance,
    draw(frame, projection) {
      const opacity = getRampRatio(projection.depthM, FADE_OUT.endDepthM, FADE_OUT.startDepthM);
      if (opacity > 0 && (isVisible?.(frame) ?? true)) drawPart(frame, projection, opacity);
    },
  });
  const getPromotedDistance = (projection: Projection) => {
    const distanceM = getCenterDistance(projection);
    const startM = Math.min(FAR_DEPTH_M, readingDepthM * PROMOTION.startRatio);
    const ratio = getRampRatio(distanceM, startM, readingDepthM * PROMOTION.endRatio);
    return distanceM * interpolate(1, PROMOTED_DISTANCE_RATIO, ratio);
  };
  const faces = createPart(drawFaces, getPromotedDistance);
  if (!drawSupport) return [faces];
  return [
    createPart(drawSupport, (projection) => getCenterDistance(projection) + SUPPORT_SORT_BIAS_M),
    faces,
  ];
}

/** Fills `box`, in screen coordinates, with a colour that headlights pick out at night. */
export function fillScreenRect({ canvas, resources }: Frame, box: Box, color: Color, opacity: number): void {
  const channels = toSkiaColor(color, resources.isNight ? HEADLIGHT : undefined);
  channels[3] = opacity;
  resources.colorPaint.setColor(channels);
  canvas.drawRect(box, resources.colorPaint);
}
