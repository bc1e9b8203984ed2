import clamp from 'lodash/clamp';
import once from 'lodash/once';

import { toRadians } from '../../road/geometry';
import type { Section, SignMount } from '../../road/sectionTypes';
import { ROAD_SPRITES } from '../assets.generated';

import { drawSpriteInBox } from '../graphics/sprite';
import { getRampRatio, normalizeAngle } from '../interpolation';
import type { Projection } from '../props/prop';
import { FOCAL_LENGTH, getScreenY, type View } from '../viewport';
import { drawFaceStack } from './faceStack';
import type { DrawSignalPart } from './signalProps';
import { getReadingDepth, getSignSize, isMouthSign, layOutStack } from './signLayout';

const POST = { heightM: 2.7, minHeightRatio: 0.9, widthRatio: 0.085 };
const MOUTH_TURN = { ratio: 0.5, maxRad: toRadians(44) };
const BACK_SIZE_RATIO = 0.55;
/** In sign sizes. */
const LIFT_GAP = 0.14;
/** A raised sign sinks to its usual height while the nearer one passes between these depths. */
const SINKING = { startDepthM: 16, endDepthM: 4 };
/** Signs that are closer together have drawn apart sideways before that. */
const MIN_SINKING_GAP_M = 30;
/** A nearer sign is too low on the screen to hide another. */
const MIN_HIDING_DEPTH_M = 12;
// In sign sizes. A close viewpoint exaggerates the perspective that shows which way a sign is turned.
const TURN_VIEW_DISTANCE = 1.7;
const QUARTER_TURN_RAD = Math.PI / 2;

/** A sign is turned less than it really is, so that it stays readable around a bend or from the main road. */
function getDisplayedYaw({ yawRad }: Projection, isAtMouth: boolean): number {
  const angleRad = normalizeAngle(yawRad);
  if (isAtMouth) return clamp(angleRad * MOUTH_TURN.ratio, -MOUTH_TURN.maxRad, MOUTH_TURN.maxRad);
  return angleRad * Math.min(1, (angleRad / QUARTER_TURN_RAD) ** 2);
}

function getStackBottom(depthM: number, size: number): number {
  return Math.min(getScreenY(POST.heightM, depthM), getScreenY(0, depthM) - size * POST.minHeightRatio);
}

/** Returns how far a sign must be raised to show above `previous` when its own reading begins. */
function getLift(section: Section, mount: SignMount, previous: SignMount, view: View): number {
  const readingDepthM = getReadingDepth(section, mount);
  const previousDepthM =
    Math.min(readingDepthM, getReadingDepth(section, previous)) - (mount.atM - previous.atM);
  if (previousDepthM < MIN_HIDING_DEPTH_M) return 0;
  const previousSize = getSignSize(view, previousDepthM, getReadingDepth(section, previous));
  const previousTop =
    getStackBottom(previousDepthM, previousSize) -
    previousSize * (layOutStack(previous.faces).height + LIFT_GAP);
  const depthM = previousDepthM + mount.atM - previous.atM;
  return Math.max(0, getStackBottom(depthM, getSignSize(view, depthM, readingDepthM)) - previousTop);
}

export function createPost(section: Section, mount: SignMount, previous?: SignMount) {
  const stack = layOutStack(mount.faces);
  const readingDepthM = getReadingDepth(section, mount);
  const isAtMouth = isMouthSign(section, mount);
  const gapM = Math.max(MIN_SINKING_GAP_M, previous ? mount.atM - previous.atM : 0);
  const getFullLift = once((view: View) => (previous ? getLift(section, mount, previous, view) : 0));

  const getMetrics = (view: View, projection: Projection) => {
    const { rightM, depthM } = projection;
    const yawRad = getDisplayedYaw(projection, isAtMouth);
    const cos = Math.cos(yawRad);
    const size = getSignSize(view, depthM, readingDepthM) * (cos > 0 ? 1 : BACK_SIZE_RATIO);
    const halfHeight = (stack.height * size) / 2;
    const liftRatio = Math.min(
      readingDepthM / depthM,
      getRampRatio(depthM - gapM, SINKING.endDepthM, SINKING.startDepthM),
    );
    const centerY = getStackBottom(depthM, size) - getFullLift(view) * liftRatio - halfHeight;
    return { x: (FOCAL_LENGTH * rightM) / depthM, centerY, size, halfHeight, yawRad, cos };
  };

  const drawSupport: DrawSignalPart = (frame, projection, opacity) => {
    const { x, centerY, size } = getMetrics(frame.view, projection);
    const width = size * POST.widthRatio;
    const height = getScreenY(0, projection.depthM) - centerY;
    drawSpriteInBox(frame, ROAD_SPRITES.signPost, { x: x - width / 2, y: centerY, width, height }, opacity);
  };

  const drawFaces: DrawSignalPart = (frame, projection, opacity) => {
    const { canvas, view } = frame;
    const { x, centerY, size, halfHeight, yawRad, cos } = getMetrics(view, projection);
    canvas.save();
    canvas.translate(x, centerY);
    canvas.concat([cos, 0, 0, 0, 1, 0, -Math.sin(yawRad) / (TURN_VIEW_DISTANCE * stack.width * size), 0, 1]);
    drawFaceStack(frame, stack, { x: 0, y: halfHeight, size, opacity, isFrontVisible: cos > 0 });
    canvas.restore();
  };

  return { pose: mount.pose, readingDepthM, drawSupport, drawFaces };
}
