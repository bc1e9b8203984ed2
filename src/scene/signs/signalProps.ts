import type { Pose } from '../../road/geometry';
import type { Frame } from '../frame';
import { type Color, toSkiaColor } from '../graphics/color';
import { HEADLIGHT } from '../graphics/lighting';
import type { Box } from '../graphics/shapes';
import { getRampRatio, interpolate } from '../interpolation';
import { getNearOpacity } from '../props/nearFade';
import { getCenterDistance, type Projection, type Prop } from '../props/prop';
import { FAR_DEPTH_M } from '../viewport';

/** Includes the enlarged faces. */
const RADIUS_M = 16;
const FADE_DEPTH_M = 8;
/** The faces are in front of the fog and the scenery from this multiple of the reading depth. */
const PROMOTED_READING_RATIO = 1.1;
/** Along a straight road, only such clutter can hide a face, which is recognisable from about here. */
const STRAIGHT_ROAD = { promotedDistanceM: 108, minYawCosine: 0.98 };
/** The promotion starts at this multiple of the distance at which it ends. */
const PROMOTION_START_RATIO = 1.36;
// Keeps promoted faces in order among themselves.
const PROMOTED_DISTANCE_RATIO = 0.01;

const SUPPORT_SORT_BIAS_M = 0.1;

export type DrawSignalPart = (frame: Frame, projection: Projection, opacity: number) => void;

interface SignalOptions {
  pose: Pose;
  readingDepthM: number;
  /** Trees or garlands may cover the faces before they are read. */
  canBeOccluded?: boolean;
  /** A post, a mast or a gantry, which traffic and scenery may hide. */
  drawSupport?: DrawSignalPart;
  drawFaces: DrawSignalPart;
  isVisible?(frame: Frame): boolean;
}

/** Returns the support, which is sorted like scenery, and the faces, which nothing hides while they are read. */
export function createSignalProps({
  pose,
  readingDepthM,
  canBeOccluded,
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
      const opacity = getNearOpacity(frame, projection.depthM, FADE_DEPTH_M);
      if (opacity > 0 && (isVisible?.(frame) ?? true)) drawPart(frame, projection, opacity);
    },
  });
  const getPromotedDistance = (projection: Projection) => {
    const distanceM = getCenterDistance(projection);
    const straightRatio = canBeOccluded
      ? getRampRatio(Math.cos(projection.yawRad), STRAIGHT_ROAD.minYawCosine, 1)
      : 0;
    const endM = Math.max(
      readingDepthM * PROMOTED_READING_RATIO,
      STRAIGHT_ROAD.promotedDistanceM * straightRatio,
    );
    const ratio = getRampRatio(distanceM, Math.min(FAR_DEPTH_M, endM * PROMOTION_START_RATIO), endM);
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
