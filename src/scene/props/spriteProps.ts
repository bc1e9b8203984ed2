import type { Pose } from '../../road/geometry';
import type { Frame } from '../frame';
import { drawMirroredSpriteInBox, drawSpriteInBox, getSpriteLeft, type Sprite } from '../graphics/sprite';
import { getRampRatio, normalizeAngle } from '../interpolation';
import { CAMERA_HEIGHT_M, FOCAL_LENGTH } from '../viewport';
import { getNearOpacity, MAX_HALF_FADE_M } from './nearFade';
import { getCenterDistance, isFacingCamera, type Projection, type Prop } from './prop';

// A tall sprite would fill the screen as the camera passes it, so it fades out beside the car.
const TALL_HEIGHT_M = 3.5;
const NEAR_FADE_DEPTHS_M = { tall: 10, low: 4 };
// The fog has dissolved three quarters of a sprite at this depth.
const DEFAULT_MAX_DEPTH_M = 162;
const FAR_FADE_RATIO = 0.8;
// A panel whose edges differ in depth by less than this ratio needs no perspective.
const MAX_FLAT_DEPTH_RATIO = 0.004;

export interface SpriteOptions {
  scale?: number;
  /** The height of the anchor above the road. */
  elevationM?: number;
  isMirrored?: boolean;
  /** The sprite fades in from this depth. */
  maxDepthM?: number;
  isDecoration?: boolean;
  /** Added to the distance by which it is sorted. */
  sortBiasM?: number;
}

// The canvas copies the rectangle, so one object serves every billboard.
const destination = { x: 0, y: 0, width: 0, height: 0 };

function getHalfWidth({ bounds }: Sprite, scale = 1): number {
  return Math.max(-bounds.x, bounds.x + bounds.width) * scale;
}

/** Returns a sprite that always faces the camera, for something round such as a tree. */
export function createBillboard(sprite: Sprite, pose: Pose, options: SpriteOptions = {}): Prop {
  const { scale = 1, elevationM = 0, isMirrored, maxDepthM = DEFAULT_MAX_DEPTH_M, sortBiasM } = options;
  const topM = elevationM + (sprite.bounds.y + sprite.bounds.height) * scale;
  const nearFadeDepthM = topM > TALL_HEIGHT_M ? NEAR_FADE_DEPTHS_M.tall : NEAR_FADE_DEPTHS_M.low;
  const opaqueDepthM = nearFadeDepthM + MAX_HALF_FADE_M;
  const farFadeDepthM = maxDepthM * FAR_FADE_RATIO;
  const widthM = sprite.bounds.width * scale;
  const heightM = sprite.bounds.height * scale;
  const leftM = getSpriteLeft(sprite, isMirrored) * scale;
  const belowCameraM = CAMERA_HEIGHT_M - topM;
  const drawInBox = isMirrored ? drawMirroredSpriteInBox : drawSpriteInBox;
  return {
    pose,
    radiusM: getHalfWidth(sprite, scale),
    maxDepthM,
    isDecoration: options.isDecoration ?? false,
    getSortDistance: sortBiasM
      ? (projection) => getCenterDistance(projection) + sortBiasM
      : getCenterDistance,
    draw(frame, { rightM, depthM }) {
      let opacity = 1;
      if (depthM < opaqueDepthM) opacity = getNearOpacity(frame, depthM, nearFadeDepthM);
      else if (depthM > farFadeDepthM) opacity = getRampRatio(depthM, maxDepthM, farFadeDepthM);
      if (opacity === 0) return;
      const unitsPerM = FOCAL_LENGTH / depthM;
      destination.x = (rightM + leftM) * unitsPerM;
      destination.y = belowCameraM * unitsPerM;
      destination.width = widthM * unitsPerM;
      destination.height = heightM * unitsPerM;
      drawInBox(frame, sprite, destination, opacity);
    },
  };
}

/** Turns what is then drawn facing the camera at `projection` by its yaw, about the vertical through it. */
export function concatYaw({ canvas, clipScale }: Frame, { rightM, depthM, yawRad }: Projection): void {
  const sin = Math.sin(yawRad) * clipScale;
  const cos = Math.cos(yawRad) * clipScale;
  const slope = rightM / depthM;
  // prettier-ignore
  canvas.concat([
    cos * depthM, 0, FOCAL_LENGTH * rightM * (clipScale - cos),
    0, clipScale * depthM, 0,
    (-sin * depthM) / FOCAL_LENGTH, 0, (clipScale + sin * slope) * depthM,
  ]);
}

interface PanelOptions extends SpriteOptions {
  /** Shows the front from behind too, so that lettering is never mirrored. */
  hasTwoFronts?: boolean;
}

/** Returns an upright sprite that stands across the heading of `pose`, for something flat such as a gate. */
export function createPanel(sprite: Sprite, pose: Pose, options: PanelOptions = {}): Prop {
  const billboard = createBillboard(sprite, pose, options);
  const { radiusM, draw: drawFlat } = billboard;
  const { hasTwoFronts } = options;
  billboard.draw = (frame, projection) => {
    const { rightM, depthM } = projection;
    const yawRad = projection.yawRad + (hasTwoFronts && !isFacingCamera(projection) ? Math.PI : 0);
    if (Math.abs(normalizeAngle(yawRad)) * radiusM < depthM * MAX_FLAT_DEPTH_RATIO)
      return drawFlat(frame, projection);
    frame.canvas.save();
    concatYaw(frame, { rightM, depthM, yawRad });
    drawFlat(frame, projection);
    frame.canvas.restore();
  };
  return billboard;
}
