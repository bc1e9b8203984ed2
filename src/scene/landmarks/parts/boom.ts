import { type Pose, toRadians } from '../../../road/geometry';
import type { Side } from '../../../simulation/types';
import type { Painter } from '../../graphics/painter';
import { createModelProp } from '../../props/model';
import { placeArtwork } from '../../props/plane';
import type { Prop } from '../../props/prop';
import { getSideSign } from '../../world/stripGeometry';
import { LANDMARK_COLORS } from './palette';
import { fillStripes, RED_STRIPES } from './stripes';

const PIVOT_HEIGHT_M = 1.15;
const OPEN_ANGLE_RAD = toRadians(87);

interface BoomOptions {
  /** Under the pivot, pointing along the road. */
  pose: Pose;
  /** The direction of the tip while the boom is closed. */
  tipSide: Side;
  lengthM: number;
  thicknessM: number;
  sortBiasM?: number;
  maxDepthM?: number;
}

function paintBoom(painter: Painter, { lengthM, thicknessM }: BoomOptions): void {
  painter.paintEmissive(() =>
    fillStripes(painter, { x: 0, y: -thicknessM / 2, width: lengthM, height: thicknessM }, RED_STRIPES),
  );
  painter.paintTransformed({ scale: thicknessM }, () =>
    painter.paintReflective(() => {
      painter.fillRect({ x: -2, y: -0.75, width: 2.8, height: 1.5 }, LANDMARK_COLORS.black);
      painter.fillRect({ x: -0.25, y: -0.25, width: 0.5, height: 0.5 }, LANDMARK_COLORS.concrete);
    }),
  );
}

/** Returns a function that poses a barrier's arm, from closed at `openRatio` 0 to upright at 1. */
export function createBoom(options: BoomOptions): (openRatio: number) => Prop {
  const { pose, tipSide, lengthM, sortBiasM, maxDepthM } = options;
  const artwork = { shade: 0, paint: (painter: Painter) => paintBoom(painter, options) };
  const sideSign = getSideSign(tipSide);
  const createProp = (openRatio: number) => {
    const sin = Math.sin(openRatio * OPEN_ANGLE_RAD);
    const cos = Math.cos(openRatio * OPEN_ANGLE_RAD);
    const plane = placeArtwork(artwork, {
      origin: [0, PIVOT_HEIGHT_M, 0],
      xAxis: [sideSign * cos, sin, 0],
      yAxis: [-sideSign * sin, cos, 0],
      isTwoSided: true,
      maxDepthM,
    });
    return createModelProp({ widthM: 2 * lengthM, lengthM: 0, planes: [plane], sortBiasM }, pose);
  };
  let latest = { openRatio: 0, prop: createProp(0) };
  return (openRatio) => {
    if (openRatio !== latest.openRatio) latest = { openRatio, prop: createProp(openRatio) };
    return latest.prop;
  };
}
