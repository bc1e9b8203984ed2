import type { ExitDirection } from '../../src/road/sectionTypes';
import {
  CLOSED_ROAD_SIGN_IDS,
  FAR_SIDE_SIGN_IDS,
  isBindingPlate,
  NO_REGULATIONS,
  type Regulations,
  SIGN_MEANINGS,
} from './signMeanings';
import type { JunctionView, SectionView, SignView, WorldView } from './types';

/** The regulations at the car, then each change that it can see ahead, in order. */
export type Timeline = { fromM: number; regulations: Regulations }[];

interface Change {
  atM: number;
  apply: (regulations: Regulations) => Regulations;
}

function applySign(before: Regulations, { faces }: SignView, { isNight, direction }: WorldView): Regulations {
  const condition = direction?.condition;
  if (!faces.every((face) => isBindingPlate(face, condition))) return before;
  return faces.reduce((regulations, face) => {
    const meaning = SIGN_MEANINGS[face.signId];
    const context = { regulations, parentId: faces[0].signId, isNight, condition };
    return { ...regulations, ...(typeof meaning === 'function' ? meaning(face, context) : meaning) };
  }, before);
}

function applyJunction(regulations: Regulations, { kind }: JunctionView): Regulations {
  if (kind === 'fork' || kind === 'medianOpening') return { ...regulations, bannedExits: [] };
  const { isBuiltUp, endsAtJunction, postedMaxKmh } = regulations;
  return { ...NO_REGULATIONS, isBuiltUp, postedMaxKmh: endsAtJunction ? null : postedMaxKmh };
}

function getSignChanges(sign: SignView, world: WorldView): Change[] {
  const { atM, faces, arm } = sign;
  if (arm && FAR_SIDE_SIGN_IDS.includes(faces[0].signId)) return [];
  const start: Change = { atM, apply: (regulations) => applySign(regulations, sign, world) };
  const extent = faces[0].signId === 'p121' && faces.find(({ signId }) => signId === 's501');
  if (!extent) return [start];
  return [
    start,
    { atM: atM + Number(extent.variant), apply: (regulations) => ({ ...regulations, minGapM: 0 }) },
  ];
}

function getSectionChanges({ junction, closedLanes, landmark, endM }: SectionView): Change[] {
  // A sign that stands on the line still governs its junction.
  if (junction)
    return [{ atM: junction.lineM + 1, apply: (regulations) => applyJunction(regulations, junction) }];
  if (landmark === 'tollStation')
    return [{ atM: endM, apply: (regulations) => ({ ...regulations, bannedLanes: [] }) }];
  if (closedLanes.length === 0) return [];
  return [{ atM: endM, apply: (regulations) => ({ ...regulations, passingSide: null }) }];
}

function extendTimeline(current: Timeline[number], world: WorldView): Timeline {
  const changes: Change[] = [];
  for (const sign of world.signs) changes.push(...getSignChanges(sign, world));
  for (const section of world.sections) changes.push(...getSectionChanges(section));
  const timeline = [current];
  for (const { atM, apply } of changes.sort((first, second) => first.atM - second.atM)) {
    if (atM > current.fromM) timeline.push({ fromM: atM, regulations: apply(getRegulations(timeline, atM)) });
  }
  return timeline;
}

/** Signs and sections enter a view in order, so their counts identify them. */
function hasSameRoad(first: WorldView, second: WorldView): boolean {
  return (
    first.sections[0] === second.sections[0] &&
    first.sections.length === second.sections.length &&
    first.signs.length === second.signs.length &&
    first.direction === second.direction
  );
}

/** Only at the start does the scenery stand in for R.420. */
function createFirstEntry({ sections }: WorldView): Timeline[number] {
  const isBuiltUp = ['city', 'suburb'].includes(sections[0].setting);
  return { fromM: -Infinity, regulations: { ...NO_REGULATIONS, isBuiltUp } };
}

/** Returns a function that remembers the signs behind `frontM` and reads those ahead of it. */
export function createSignMemory(): (world: WorldView, frontM: number) => Timeline {
  let timeline: Timeline = [];
  let previousWorld: WorldView | null = null;
  return (world, frontM) => {
    if (!previousWorld || !hasSameRoad(previousWorld, world))
      timeline = extendTimeline(timeline[0] ?? createFirstEntry(world), world);
    previousWorld = world;
    while (timeline.length > 1 && timeline[1].fromM < frontM) timeline = timeline.slice(1);
    return timeline;
  };
}

export function getRegulations(timeline: Timeline, atM: number): Regulations {
  return (timeline.findLast(({ fromM }) => fromM <= atM) ?? timeline[0]).regulations;
}

/** Without a posted limit, Circular 38/2024, Article 6 applies. On an expressway only a sign raises it. */
export function getSpeedMax(regulations: Regulations, { from, setting }: SectionView, lane: number): number {
  const { postedMaxKmh, isBuiltUp } = regulations;
  if (postedMaxKmh) return postedMaxKmh[lane] ?? postedMaxKmh[0];
  const isDivided = from.medianM > 0 || (from.oncomingLanes === 0 && from.lanes > 1);
  return (isBuiltUp ? 50 : 80) + (isDivided && setting !== 'expressway' ? 10 : 0);
}

export function getPermittedExits(timeline: Timeline, world: WorldView, junction: JunctionView) {
  let regulations = getRegulations(timeline, junction.lineM);
  const closedExits: ExitDirection[] = [];
  for (const sign of world.signs) {
    if (sign.arm?.lineM !== junction.lineM) continue;
    const { signId } = sign.faces[0];
    if (CLOSED_ROAD_SIGN_IDS.includes(signId)) closedExits.push(sign.arm.direction);
    if (FAR_SIDE_SIGN_IDS.includes(signId)) regulations = applySign(regulations, sign, world);
  }
  return junction.exits.filter(
    (exit) => !regulations.bannedExits.includes(exit) && !closedExits.includes(exit),
  );
}
