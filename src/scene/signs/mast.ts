import type { Pose } from '../../road/geometry';
import { STEEL_COLOR } from '../carriageway/palette';
import type { Frame } from '../frame';
import type { SpritePlacement } from '../graphics/sprite';
import type { Projection, Prop } from '../props/prop';
import { concatYaw } from '../props/spriteProps';
import { FOCAL_LENGTH, getScreenY } from '../viewport';
import { createSignalProps, type DrawSignalPart, fillScreenRect } from './signalProps';

// About that of a sign, so that the head does not move in front of a nearer one.
const READING_DEPTH_M = 74;
/** The head has `unitsPerM` at `depthM`, and changes size more slowly than its surroundings. */
const HEAD_SCALE = { unitsPerM: 14, depthM: 60, exponent: 0.45, maxUnitsPerM: 22 };
const MAST = { heightM: 7.3, setbackM: 0.7, widthM: 0.24, armThicknessM: 0.18 };

interface MastOptions {
  /** Under the head. */
  pose: Pose;
  /** From `pose` to the right edge of the asphalt. */
  edgeOffsetM: number;
  drawHead(frame: Frame, head: SpritePlacement): void;
}

function getHeadPlacement({ rightM, depthM }: Projection, opacity: number): SpritePlacement {
  const { unitsPerM, exponent, maxUnitsPerM } = HEAD_SCALE;
  return {
    x: (FOCAL_LENGTH * rightM) / depthM,
    y: getScreenY(MAST.heightM, depthM),
    unitsPerM: Math.min(maxUnitsPerM, unitsPerM * (HEAD_SCALE.depthM / depthM) ** exponent),
    opacity,
  };
}

/** Returns a signal head that hangs over the road from a mast on its right. */
export function createMastProps({ pose, edgeOffsetM, drawHead }: MastOptions): Prop[] {
  const armM = edgeOffsetM + MAST.setbackM;

  const drawSupport: DrawSignalPart = (frame, projection, opacity) => {
    const { x, y } = getHeadPlacement(projection, opacity);
    const unitsPerM = FOCAL_LENGTH / projection.depthM;
    const thickness = MAST.armThicknessM * unitsPerM;
    const arm = { x, y: y - thickness / 2, width: armM * unitsPerM, height: thickness };
    const mast = {
      x: x + arm.width,
      y: y - thickness,
      width: MAST.widthM * unitsPerM,
      height: MAST.heightM * unitsPerM + thickness,
    };
    frame.canvas.save();
    concatYaw(frame, projection);
    for (const box of [arm, mast]) fillScreenRect(frame, box, STEEL_COLOR, opacity);
    frame.canvas.restore();
  };

  const drawFaces: DrawSignalPart = (frame, projection, opacity) =>
    drawHead(frame, getHeadPlacement(projection, opacity));

  return createSignalProps({ pose, readingDepthM: READING_DEPTH_M, drawSupport, drawFaces });
}
