import clamp from 'lodash/clamp';

import { toRadians } from '../../road/geometry';
import type { Section, SignMount } from '../../road/sectionTypes';
import { ROAD_SPRITES } from '../assets.generated';
import type { Frame } from '../frame';
import { drawSpriteInBox } from '../graphics/sprite';
import { normalizeAngle } from '../interpolation';
import type { Projection } from '../props/prop';
import { FOCAL_LENGTH, getScreenY } from '../viewport';
import { drawFaceStack } from './faceStack';
import type { DrawSignalPart } from './signalProps';
import { getReadingDepth, getSignSize, isMouthSign, layOutStack } from './signLayout';

const POST = { heightM: 2.7, minHeightRatio: 0.9, widthRatio: 0.085 };
const MOUTH_TURN = { ratio: 0.45, maxRad: toRadians(40) };
// In sign sizes. A close viewpoint exaggerates the perspective that shows which way a sign is turned.
const TURN_VIEW_DISTANCE = 2.4;
const QUARTER_TURN_RAD = Math.PI / 2;

/** A sign is turned less than it really is, so that it stays readable around a bend or from the main road. */
function getDisplayedYaw({ yawRad }: Projection, isAtMouth: boolean): number {
  const angleRad = normalizeAngle(yawRad);
  if (isAtMouth) return clamp(angleRad * MOUTH_TURN.ratio, -MOUTH_TURN.maxRad, MOUTH_TURN.maxRad);
  return angleRad * Math.min(1, (angleRad / QUARTER_TURN_RAD) ** 2);
}

export function createPost(section: Section, mount: SignMount) {
  const stack = layOutStack(mount.faces);
  const readingDepthM = getReadingDepth(section, mount);
  const isAtMouth = isMouthSign(section, mount);

  const getMetrics = ({ view }: Frame, { rightM, depthM }: Projection) => {
    const size = getSignSize(view, depthM, readingDepthM);
    const groundY = getScreenY(0, depthM);
    const stackY = Math.min(getScreenY(POST.heightM, depthM), groundY - size * POST.minHeightRatio);
    return {
      size,
      x: (FOCAL_LENGTH * rightM) / depthM,
      groundY,
      centerY: stackY - (stack.height * size) / 2,
    };
  };

  const drawSupport: DrawSignalPart = (frame, projection, opacity) => {
    const { size, x, groundY, centerY } = getMetrics(frame, projection);
    const width = size * POST.widthRatio;
    drawSpriteInBox(
      frame,
      ROAD_SPRITES.signPost,
      { x: x - width / 2, y: centerY, width, height: groundY - centerY },
      opacity,
    );
  };

  const drawFaces: DrawSignalPart = (frame, projection, opacity) => {
    const { canvas } = frame;
    const { size, x, centerY } = getMetrics(frame, projection);
    const yawRad = getDisplayedYaw(projection, isAtMouth);
    const cos = Math.cos(yawRad);
    const perspective = -Math.sin(yawRad) / (TURN_VIEW_DISTANCE * stack.width * size);
    canvas.save();
    canvas.translate(x, centerY);
    canvas.concat([cos, 0, 0, 0, 1, 0, perspective, 0, 1]);
    drawFaceStack(frame, stack, {
      x: 0,
      y: (stack.height * size) / 2,
      size,
      opacity,
      isFrontVisible: cos > 0,
    });
    canvas.restore();
  };

  return { pose: mount.pose, readingDepthM, drawSupport, drawFaces };
}
