import type { ScenarioRequest } from '../../content/levelTypes';
import type { SignFace, SignMount } from '../sectionTypes';
import type { Direction, Maneuver } from '../types';
import { addRoad, getApproachLength } from './carriageway';
import { addDirection } from './directions';
import { addJunction, type JunctionOptions, type JunctionSection, START_TO_LINE_M } from './junction';
import { getTravelDistance, type Layout } from './layout';
import { postSign } from './signs';

// A direction takes about 4 s at the slowest voice rate, and the turn is selected after it.
const DIRECTION_SEC = 7;
const LANE_CHANGE_SEC = 2;
const MIN_WARNING_DISTANCE_M = 50;
const WARNING_SEC = 3.5;

export const TURNS = ['left', 'right'] as const;
export type Turn = (typeof TURNS)[number];

export function getRequestedTurn({ requiredAction }: ScenarioRequest): Turn | undefined {
  if (requiredAction === 'turnLeft') return 'left';
  return requiredAction === 'turnRight' ? 'right' : undefined;
}

export function getJunctionPlace({ junction }: JunctionSection): Direction['places'][number] {
  return { atM: junction.lineM, endM: junction.lineM };
}

/** Returns the distance in which a driver hears a direction and reaches its lane from any other. */
export function getDirectionDistance(layout: Layout): number {
  return getTravelDistance(layout, DIRECTION_SEC + LANE_CHANGE_SEC * (layout.profile.lanes - 1));
}

/** Adds the road before a junction's own section: room for a warning and, if `isDirected`, a direction. */
export function addJunctionLead(
  layout: Layout,
  { kind = 'crossroads', isDirected }: Pick<JunctionOptions, 'kind'> & { isDirected: boolean },
): void {
  const warningM = Math.max(MIN_WARNING_DISTANCE_M, getTravelDistance(layout, WARNING_SEC));
  const toLineM = Math.max(
    getApproachLength(layout) + warningM,
    isDirected ? getDirectionDistance(layout) : 0,
  );
  addRoad(layout, { lengthM: toLineM - START_TO_LINE_M[kind] });
}

interface AnnouncedJunctionOptions extends JunctionOptions {
  /** Posted after the first approach. */
  faces?: SignFace[];
  mountKind?: SignMount['kind'];
  maneuver?: Maneuver;
  voiceText?: string | null;
}

/** Adds a junction with its lead, its advance sign and its direction. */
export function addAnnouncedJunction(
  layout: Layout,
  { faces = [], mountKind, maneuver, voiceText, ...options }: AnnouncedJunctionOptions,
): JunctionSection {
  const atM = layout.endM;
  addJunctionLead(layout, { kind: options.kind, isDirected: maneuver !== undefined });
  if (faces.length > 0) postSign(layout, faces, { atM: atM + getApproachLength(layout), kind: mountKind });
  const section = addJunction(layout, options);
  if (maneuver) {
    const junctionKind = options.kind === 'roundabout' ? options.kind : undefined;
    addDirection(layout, { atM, maneuver, junctionKind, places: [getJunctionPlace(section)], voiceText });
  }
  return section;
}
