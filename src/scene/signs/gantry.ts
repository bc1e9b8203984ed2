import { getLeftEdge, getRightEdge, LANE_WIDTH_M } from '../../road/crossSection';
import { offsetPose } from '../../road/geometry';
import type { Section, SignMount } from '../../road/sectionTypes';
import { ROAD_SPRITES } from '../assets.generated';
import { STEEL_COLOR } from '../carriageway/palette';
import type { Frame } from '../frame';
import { drawSpriteInBox } from '../graphics/sprite';
import { isFacingCamera, type Projection } from '../props/prop';
import { concatYaw } from '../props/spriteProps';
import { FOCAL_LENGTH, getScreenY } from '../viewport';
import { drawFaceStack } from './faceStack';
import { type DrawSignalPart, fillScreenRect } from './signalProps';
import { getReadingDepth, getSignSize, layOutGantry } from './signLayout';

const CLEARANCE_M = 6.3;
const MIN_FACE_M = 2.3;
const LEG = { setbackM: 0.8, widthM: 0.34 };
/** In sign sizes. */
const TRUSS = { bottom: 0.16, height: 0.3 };
const STACK_GAP = 0.12;

export function createGantry(section: Section, mount: SignMount) {
  const crossSection = section.endCrossSection;
  const stacks = layOutGantry(mount.faces, crossSection.lanes);
  const readingDepthM = getReadingDepth(section, mount);
  const centerM = (crossSection.lanes * LANE_WIDTH_M) / 2;
  const leftLegM =
    crossSection.medianM > 0 ? -crossSection.medianM / 2 : getLeftEdge(crossSection) - LEG.setbackM;
  const legOffsetsM = [leftLegM - centerM, getRightEdge(crossSection) + LEG.setbackM - centerM];
  const stackPitch = Math.max(...stacks.map(({ width }) => width)) + STACK_GAP;

  const getMetrics = ({ view }: Frame, { rightM, depthM }: Projection) => {
    const unitsPerM = FOCAL_LENGTH / depthM;
    const size = Math.max(getSignSize(view, depthM, readingDepthM), MIN_FACE_M * unitsPerM);
    // In the distance the faces are wider than their lanes, so several of them spread out in lane order.
    const lanePitch = Math.max(LANE_WIDTH_M * unitsPerM, stacks.length > 1 ? stackPitch * size : 0);
    const stackXs = stacks.map(({ laneOffset }) => rightM * unitsPerM + laneOffset * lanePitch);
    return { unitsPerM, size, stackXs, stackY: getScreenY(CLEARANCE_M, depthM) };
  };

  const drawSupport: DrawSignalPart = (frame, projection, opacity) => {
    const { unitsPerM, size, stackXs, stackY } = getMetrics(frame, projection);
    const legXs = legOffsetsM.map((offsetM) => (projection.rightM + offsetM) * unitsPerM);
    const leftX = Math.min(...legXs, ...stackXs);
    const topY = stackY - (TRUSS.bottom + TRUSS.height) * size;
    const truss = {
      x: leftX,
      y: topY,
      width: Math.max(...legXs, ...stackXs) - leftX,
      height: TRUSS.height * size,
    };
    const width = LEG.widthM * unitsPerM;
    const height = getScreenY(0, projection.depthM) - topY;
    frame.canvas.save();
    concatYaw(frame, projection);
    drawSpriteInBox(frame, ROAD_SPRITES.truss, truss, opacity);
    for (const x of legXs)
      fillScreenRect(frame, { x: x - width / 2, y: topY, width, height }, STEEL_COLOR, opacity);
    frame.canvas.restore();
  };

  const drawFaces: DrawSignalPart = (frame, projection, opacity) => {
    const { size, stackXs, stackY } = getMetrics(frame, projection);
    const isFrontVisible = isFacingCamera(projection);
    frame.canvas.save();
    concatYaw(frame, projection);
    stacks.forEach((stack, index) =>
      drawFaceStack(frame, stack, { x: stackXs[index], y: stackY, size, opacity, isFrontVisible }),
    );
    frame.canvas.restore();
  };

  return { pose: offsetPose(mount.pose, centerM), readingDepthM, drawSupport, drawFaces };
}
