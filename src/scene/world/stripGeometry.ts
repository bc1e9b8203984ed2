import { getLeftEdge, getRightEdge } from '../../road/crossSection';
import type { Arc, Pose } from '../../road/geometry';
import type { CrossSection, Strip } from '../../road/sectionTypes';
import type { Side } from '../../simulation/types';
import { getRelativePose } from '../camera';
import { getRampRatio, interpolate, normalizeAngle } from '../interpolation';

export const SIDES: Side[] = ['left', 'right'];

/** Returns the sign of a lateral offset towards `side`. */
export function getSideSign(side: Side): number {
  return side === 'left' ? -1 : 1;
}

export function getStripCrossSection({ from, to, lengthM }: Strip, alongM: number): CrossSection {
  if (from === to) return from;
  const ratio = getRampRatio(alongM, 0, lengthM);
  return {
    lanes: interpolate(from.lanes, to.lanes, ratio),
    oncomingLanes: interpolate(from.oncomingLanes, to.oncomingLanes, ratio),
    medianM: interpolate(from.medianM, to.medianM, ratio),
    shoulderM: interpolate(from.shoulderM, to.shoulderM, ratio),
  };
}

/** Returns the lateral offset of the reference line from the strip's arc. */
export function getReferenceOffset({ startOffsetM, lengthM }: Strip, alongM: number): number {
  return startOffsetM ? startOffsetM * getRampRatio(alongM, lengthM, 0) : 0;
}

export function getStripEdge(strip: Strip, side: Side, alongM: number): number {
  const crossSection = getStripCrossSection(strip, alongM);
  return (
    getReferenceOffset(strip, alongM) +
    (side === 'left' ? getLeftEdge(crossSection) : getRightEdge(crossSection))
  );
}

/** The inverse of `getArcPose`. */
export function getArcCoordinates(arc: Arc, pose: Pose): { alongM: number; lateralM: number } {
  const { x, z } = getRelativePose(arc.start, pose);
  const { curvature, lengthM } = arc;
  if (curvature === 0) return { alongM: z, lateralM: x };
  const middleRad = (curvature * lengthM) / 2;
  const angleRad = middleRad + normalizeAngle(Math.atan2(z * curvature, 1 - x * curvature) - middleRad);
  return {
    alongM: angleRad / curvature,
    lateralM: (1 - Math.hypot(z * curvature, 1 - x * curvature)) / curvature,
  };
}
