// What happens on the road. Every distance is a route distance.
import type { ScenarioRequest } from '../content/levelTypes';
import type { Setting } from '../content/types';
import type { Path } from './geometry';
import type { ExitDirection, RoadProfile, Section, SignFace } from './sectionTypes';

export interface Offence {
  fineRuleId: string;
  sign: SignFace | null;
}

/** `turnsRed` shows green, then yellow while a comfortable stop is still possible. */
export type LightPlan = 'green' | 'red' | 'turnsRed';

interface Zone {
  atM: number;
  endM: number;
  offence: Offence;
}

/** Something that a rule judges. Checks that share `atM` are one event and record at most one violation. */
export type Check =
  | { kind: 'trafficLight'; atM: number; plan: LightPlan }
  | { kind: 'stopLine'; atM: number; offence: Offence }
  | { kind: 'junctionExit'; atM: number; offences: Partial<Record<ExitDirection, Offence>> }
  | { kind: 'laneArrow'; atM: number; offence: Offence }
  | { kind: 'requiredLane'; atM: number; lane: number; offence: Offence }
  | { kind: 'tollSpeed'; atM: number }
  /** `yield` and `railSignal` judge the crossing whose `lineM` is `atM`. */
  | { kind: 'yield'; atM: number; offence: Offence }
  | { kind: 'railSignal'; atM: number; offence: Offence }
  /** A single-track stretch on which oncoming traffic has priority. */
  | ({ kind: 'narrowPassage' } & Zone)
  | ({ kind: 'reservedLanes'; lanes: number[]; vehicleKinds: VehicleKind[] } & Zone)
  | ({ kind: 'noStopping' } & Zone)
  | ({ kind: 'noParking' } & Zone)
  | ({ kind: 'noOvertaking' } & Zone)
  | ({ kind: 'minimumGap'; gapM: number } & Zone);

export type CheckOfKind<Kind extends Check['kind']> = Extract<Check, { kind: Kind }>;

export type VehicleKind = 'car' | 'motorbike' | 'bus' | 'coach' | 'lorry';
export type RoadUserKind = VehicleKind | 'pedestrian' | 'locomotive' | 'carriage';

/** A column of road users that crosses the player's path, timed to meet the player's car. */
export interface Crossing {
  lineM: number;
  /** Where a vehicle that ignores the line is stopped short of the column. */
  obstacleM: number;
  clearM: number;
  /** Relative to the section that holds `lineM`. The column's head starts at its start. */
  path: Path;
  /** Distance along `path` at which it meets each lane, by lane index. */
  conflictDistancesM: number[];
  conflictingExits: ExitDirection[];
  members: RoadUserKind[];
  spacingM: number;
  speedKmh: number;
  /** The exit whose kerb lane the members drive on in, from the end of `path`. */
  joinedExit?: ExitDirection;
}

/** A vehicle that a scenario needs. It waits until the player's car is within `triggerGapM`. */
export interface ScriptedVehicle {
  kind: VehicleKind;
  atM: number;
  /** -1 is the oncoming lane. */
  lane: number;
  speedKmh: number;
  triggerGapM: number;
  /** Where it stops holding `speedKmh` and becomes ordinary traffic. */
  releaseM?: number;
}

/** `permitted` asks for any exit that the signs allow. */
export type Maneuver = ExitDirection | 'permitted' | 'stop' | 'park' | 'overtake' | 'merge';

export interface Direction {
  /** Where it is spoken. */
  atM: number;
  maneuver: Maneuver;
  /** Selects the wording: a roundabout counts its exits, and a fork leaves an expressway. */
  junctionKind?: 'roundabout' | 'fork';
  /** A junction is a place from its line to its line. With two places, the signs allow one. */
  places: { atM: number; endM: number }[];
  /** The date or the time of day that a sign depends on. */
  condition?: { dayOfMonth: number } | { hour: number };
  voiceText: string;
}

export interface RoadConditions {
  setting: Setting;
  lanes: number;
  speedMax: number;
  speedMin: number | null;
  /** The sign that imposes `speedMax`. Without it, that is the area's sign for a statutory limit, or else P.127. */
  limitSign?: SignFace;
}

/** Everything that rebuilds one situation. A mistake stores it, so it is part of the saved data format. */
export interface SituationSpec extends RoadConditions {
  request: ScenarioRequest;
  isNight: boolean;
  seed: number;
  /** From the situation's start to a mistake's offence. Without it, a retry drives the whole situation. */
  offenceOffsetM?: number;
}

/** One scenario, laid out on the route. Situations follow each other without gaps. */
export interface Situation {
  spec: SituationSpec;
  startM: number;
  /** The decisive point, which a level's event names as `atM`. */
  anchorM: number;
  /** From here to `endM` nothing is judged, so that questions can be asked. */
  questionM: number;
  endM: number;
  sections: Section[];
  checks: Check[];
  crossings: Crossing[];
  vehicles: ScriptedVehicle[];
  directions: Direction[];
  askedSignIds: string[];
  /** False where ordinary traffic must not be added. */
  hasTraffic: boolean;
  endProfile: RoadProfile;
}

export interface Road {
  isNight: boolean;
  /** Practice asks about supporting signs too. */
  asksEverySign: boolean;
  /** The simulation removes the situations that it has left behind. */
  situations: Situation[];
  /** Null on an endless road. */
  finishM: number | null;
  /** Appends at least one situation. Present while the road is still being generated. */
  extend: (() => void) | null;
}

export type RunRequest =
  | { mode: 'level'; levelId: number }
  /** `signIds` is the pool, least seen first. */
  | { mode: 'practice'; signIds: string[]; durationMin: number }
  | { mode: 'endless' }
  | { mode: 'retry'; mistakeId: string; situation: SituationSpec };
