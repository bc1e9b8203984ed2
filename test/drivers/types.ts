// A view holds only what the screen shows. It has no check, no offence and no speed limit.
import type { Setting } from '../../src/content/types';
import type {
  CrossSection,
  ExitDirection,
  Junction,
  Section,
  SignFace,
  Strip,
} from '../../src/road/sectionTypes';
import type { Direction, RoadUserKind } from '../../src/road/types';
import type { SteeringAction } from '../../src/simulation/steering';
import type { Side, TrafficLight } from '../../src/simulation/types';

export interface JunctionView extends Pick<Junction, 'kind' | 'lineM' | 'laneArrows'> {
  exits: ExitDirection[];
  farSideM: number;
}

export interface SectionView
  extends
    Pick<Section, 'startM' | 'laneShift' | 'closedLanes' | 'landmark'>,
    Pick<Strip, 'hasSolidCenterLine' | 'hasSolidLaneLines'> {
  endM: number;
  setting: Setting;
  from: CrossSection;
  to: CrossSection;
  junction: JunctionView | null;
  /** Painted stop and yield lines, and the mouth of a junction. */
  linesM: number[];
}

export interface SignView {
  atM: number;
  faces: SignFace[];
  /** Set where the sign stands beyond a junction's line, on one of its arms. */
  arm: { lineM: number; direction: ExitDirection } | null;
}

export interface VehicleView {
  distanceM: number;
  halfLengthM: number;
  /** The lane that it is in and the one that it indicates. */
  lanes: number[];
  /** Negative for oncoming traffic. */
  velocityKmh: number;
  isOncoming: boolean;
}

/** A pedestrian, a vehicle or part of a train that faces across the road. */
export interface CrossingUserView {
  kind: RoadUserKind;
  atM: number;
  lateralM: number;
  heading: Side;
}

export interface WorldView {
  isNight: boolean;
  sections: SectionView[];
  signs: SignView[];
  lights: Pick<TrafficLight, 'lineM' | 'color'>[];
  /** The lines of the railway crossings whose signal is on. */
  railSignalsM: number[];
  vehicles: VehicleView[];
  crossingUsers: CrossingUserView[];
  direction: Direction | null;
}

export interface CarView {
  distanceM: number;
  frontM: number;
  speedKmh: number;
  lane: number;
  isChangingLane: boolean;
  turn: ExitDirection | null;
  buttons: Record<Side, SteeringAction>;
  canPark: boolean;
}

export interface DriverView {
  car: CarView;
  world: WorldView;
  /** The options of the question that is waiting for an answer. */
  quizOptionSignIds: string[] | null;
}

export interface Controls {
  pedal: 'accelerator' | 'decelerator' | 'brake' | null;
  press: Side | 'park' | null;
  answerSignId: string | null;
}

export const DECISIONS_PER_SEC = 10;

/** Called `DECISIONS_PER_SEC` times a second. It remembers what it has seen, so it serves one run. */
export type Driver = (view: DriverView) => Controls;
