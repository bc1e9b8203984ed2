import type { Setting } from './types';

export type RoadEventType =
  | 'sign'
  | 'light'
  | 'junction'
  | 'roundabout'
  | 'uturn'
  | 'yield'
  | 'stopZone'
  | 'noStopZone'
  | 'rail'
  | 'toll'
  | 'tunnel';
export type RequiredAction = 'stop' | 'slow' | 'keepLane' | 'turnLeft' | 'turnRight' | 'none';
export type LevelFlag = 'night' | 'tunnel' | 'railway' | 'toll';
export type ControlHint = 'accelerator' | 'decelerator' | 'brake' | 'lane' | 'turn';

/** What a level or a generator asks of one scenario. */
export interface ScenarioRequest {
  scenario: string;
  signId: string | null;
  /** Counted from 0 at the centre line. */
  requiredLane: number | null;
  requiredAction: RequiredAction;
  quiz: boolean;
  /** Replaces the scenario's own spoken direction. */
  voiceText: string | null;
  /** A speed, a lane count or a length, as the scenario documents. */
  value?: number;
  /** Selects one of the scenario's cases. Where absent, the seed selects. */
  variant?: string;
  /** The similar sign that does not bind, for a scenario with two places. */
  decoySignId?: string;
  hint?: ControlHint;
}

export interface RoadEvent extends ScenarioRequest {
  /** Route distance of the scenario's decisive point: its sign, stop line or obstacle. */
  atM: number;
  type: RoadEventType;
}

export interface Segment {
  /** From here its values are in force. The signs and tapers that lead to them come before it. */
  startM: number;
  /** Where it differs from the level's. */
  setting?: Setting;
  lanes: number;
  speedMax: number;
  speedMin: number | null;
  events: RoadEvent[];
}

export interface Level {
  id: number;
  titleVi: string;
  titleEn: string;
  themeVi: string;
  themeEn: string;
  setting: Setting;
  flags: LevelFlag[];
  timeLimitSec: number;
  lengthM: number;
  segments: Segment[];
}
