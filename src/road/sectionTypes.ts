// The physical road. A name that ends in `atM`, `startM`, `endM`, `lineM` or `clearM` is a route distance;
// every pose is relative to the start of its section.
import type { Setting } from '../content/types';
import type { Arc, Path, Pose } from './geometry';
import type { Landmark } from './landmarks';

/**
 * Lateral offsets are measured to the right from the reference line, the left edge of lane 0.
 * From left to right: shoulder, oncoming lanes, median, lanes 0 to `lanes - 1`, shoulder.
 */
export interface CrossSection {
  lanes: number;
  oncomingLanes: number;
  medianM: number;
  /** Width of an expressway's emergency lane. */
  shoulderM: number;
}

export interface SignFace {
  signId: string;
  /** Selects the image for a posted value, such as `60` on P.127. */
  variant?: string;
  /** On a gantry, the lane that this face hangs above, or else the road's middle. Faces that share one stack. */
  lane?: number;
}

export interface SpeedLimit {
  maxKmh: number;
  minKmh: number | null;
  /** Replaces `maxKmh`, by lane index. */
  laneMaxKmh?: number[];
  /** The sign that imposes the maximum. */
  sign: SignFace;
}

export interface RoadProfile extends CrossSection {
  setting: Setting;
  limit: SpeedLimit;
}

/** A piece of carriageway along its reference line. Its shape changes linearly from `from` to `to`. */
export interface Strip extends Arc {
  from: CrossSection;
  to: CrossSection;
  /** Lateral offset of the reference line at the start. It falls linearly to 0 at the end. */
  startOffsetM?: number;
  /** No road continues from its end. */
  isDeadEnd?: boolean;
  hasSolidCenterLine: boolean;
  hasSolidLaneLines: boolean;
}

export type ExitDirection = 'straight' | 'left' | 'right' | 'uturn';

/** One way through a section. Every exit has the section's length, so route distances hold for all of them. */
export interface SectionExit {
  direction: ExitDirection;
  path: Path;
  /** Lateral offset of `path`: a turn follows the middle of the lane that it is made from. */
  pathLateralM: number;
  /** Where the next section starts. */
  end: Pose;
  /** Where this exit has left the junction. */
  clearM: number;
  /** Set where the arm's cross-section is not the section's. */
  armCrossSection?: CrossSection;
}

interface JunctionArm {
  /** Points away from the centre. The approach is the arm at pi. */
  yawRad: number;
  /** Distance from the centre at which the arm's strip ends. */
  mouthRadiusM: number;
}

export interface Junction {
  kind: 'crossroads' | 'roundabout' | 'medianOpening' | 'fork';
  /** The stop line, where the selected exit becomes final. */
  lineM: number;
  /** The middle of the whole carriageway, where the arms' axes meet. */
  center: Pose;
  /** In clockwise order. Every arm has the section's width. A fork has strips only. */
  arms: JunctionArm[];
  hasTrafficLight: boolean;
  /** Painted arrows, by lane index. */
  laneArrows: ExitDirection[][] | null;
}

export interface SignMount {
  kind: 'post' | 'gantry';
  atM: number;
  /** The foot of a post, or the reference line under a gantry. It points the way that its traffic drives. */
  pose: Pose;
  /** From top to bottom: a sign, then its plates. */
  faces: SignFace[];
  /** Set where only a driver who takes this exit meets the sign. */
  exit?: ExitDirection;
}

/** A line across the player's lanes; a `crosswalk` spans the whole carriageway. */
export interface Marking {
  kind: 'stopLine' | 'yieldLine' | 'crosswalk' | 'finishLine';
  /** On the reference line, at the middle of the marking. */
  pose: Pose;
}

export interface Section {
  startM: number;
  lengthM: number;
  /** The profile at the start; `endCrossSection` differs on a taper. */
  profile: RoadProfile;
  endCrossSection: CrossSection;
  /** Lanes that join on the left at the start, which renumber the lanes of arriving vehicles. */
  laneShift: number;
  /** The first strip starts at the section's origin. */
  strips: Strip[];
  exits: SectionExit[];
  junction: Junction | null;
  signs: SignMount[];
  markings: Marking[];
  landmark: Landmark | null;
  /** Lanes that roadworks close for the whole section. */
  closedLanes: number[];
  next: Section | null;
}
