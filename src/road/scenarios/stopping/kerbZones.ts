import type { ScenarioRequest } from '../../../content/levelTypes';
import { pickItem } from '../../../content/random';
import { addRoad, addRunOut } from '../../layout/carriageway';
import { addDirection } from '../../layout/directions';
import { getDirectionDistance } from '../../layout/junctionApproach';
import type { Layout } from '../../layout/layout';
import { createFaces, postSign } from '../../layout/signs';
import type { SignFace } from '../../sectionTypes';
import type { Direction } from '../../types';
import { getSignRow, orderPlaces, type SignRow } from '../scenario';

const ZONE_M = 72;
// Keeps one zone's end sign from hiding the next zone's sign.
const GAP_M = 45;

type Task = 'stop' | 'park';

interface KerbZone extends SignRow {
  bans: Task[];
  /** Posted halfway along the zone. */
  reminderFaces?: SignFace[];
  endFaces?: SignFace[];
  /** The dates or hours at which the ban holds. */
  conditions?: NonNullable<Direction['condition']>[];
}

/** S.503d under the same sign marks the end of a ban (QCVN 41, B.30). */
function createBan(signId: string, ...plateIds: string[]): KerbZone {
  return {
    bans: signId === 'p130' ? ['stop', 'park'] : ['park'],
    faces: createFaces(signId, ...plateIds),
    endFaces: createFaces(signId, 's503d'),
  };
}

function createArea(startId: string, endId: string, bans: Task[]): KerbZone {
  return { bans, faces: createFaces(startId), endFaces: createFaces(endId) };
}

const createDates = (...days: number[]) => days.map((dayOfMonth) => ({ dayOfMonth }));
const createHours = (...hours: number[]) => hours.map((hour) => ({ hour }));

const NO_PARKING_AREA = createArea('re9a', 're10a', ['park']);
const DAYTIME_BAN_AREA = { ...createArea('re9b', 're10b', ['park']), conditions: createHours(8, 11, 15) };
const PARKING_AREA = createArea('re9c', 're10c', []);

export const STOPPING_SIGNS: Record<string, KerbZone> = {
  p130: { ...createBan('p130'), decoySignId: 'p131a' },
  s503d: createBan('p130'),
  s503e: { ...createBan('p130'), reminderFaces: createFaces('p130', 's503e') },
  s503f: createBan('p130', 's503f'),
  s508b: { ...createBan('p130', 's508b'), conditions: createHours(8, 17, 18) },
};

export const PARKING_SIGNS: Record<string, KerbZone> = {
  p131a: createBan('p131a'),
  p131b: { ...createBan('p131b'), conditions: createDates(7, 15, 23), decoySignId: 'p131c' },
  p131c: { ...createBan('p131c'), conditions: createDates(8, 16, 24), decoySignId: 'p131b' },
  re9a: NO_PARKING_AREA,
  re10a: NO_PARKING_AREA,
  re9b: DAYTIME_BAN_AREA,
  re10b: DAYTIME_BAN_AREA,
  re9c: PARKING_AREA,
  re10c: PARKING_AREA,
  i408: { bans: [] },
  i408a: { bans: [] },
  s508a: { ...createBan('p131a', 's508a'), conditions: createHours(8, 9, 10) },
  s509b: createBan('p131a', 's509b'),
};

const KERB_ZONES = { ...STOPPING_SIGNS, ...PARKING_SIGNS };
const DEFAULT_BAN_IDS = { stop: 'p130', park: 'p131a' };
const BAN_CHECKS = {
  stop: { kind: 'noStopping', fineRuleId: 'stoppingAtNoStoppingSign' },
  park: { kind: 'noParking', fineRuleId: 'parkingAtNoParkingSign' },
} as const;

function getBansInForce({ bans, conditions }: KerbZone, condition: Direction['condition']): Task[] {
  return !conditions || !condition || conditions.includes(condition) ? bans : [];
}

function addZone(layout: Layout, signId: string | null, condition: Direction['condition']) {
  const zone = getSignRow(KERB_ZONES, signId);
  postSign(layout, zone.faces);
  const { startM } = addRoad(layout, {
    lengthM: ZONE_M,
    landmark: zone.bans.length === 0 ? 'parkingBay' : undefined,
  });
  const place = { atM: startM, endM: layout.endM };
  if (zone.reminderFaces) postSign(layout, zone.reminderFaces, { atM: startM + ZONE_M / 2 });
  if (zone.endFaces) postSign(layout, zone.endFaces);
  for (const task of getBansInForce(zone, condition)) {
    const { kind, fineRuleId } = BAN_CHECKS[task];
    layout.checks.push({ kind, ...place, offence: { fineRuleId, sign: zone.faces[0] } });
  }
  return place;
}

/** Directs `task` along two kerb zones, of which the signs allow it in one, and returns the first one's start. */
export function addKerbTask(layout: Layout, request: ScenarioRequest, task: Task): number {
  const { signId, decoySignId, voiceText } = request;
  const signIds = getSignRow(KERB_ZONES, signId).bans.includes(task)
    ? { banned: signId, allowed: decoySignId ?? 'i408' }
    : { banned: decoySignId ?? DEFAULT_BAN_IDS[task], allowed: signId };
  const { conditions } = getSignRow(KERB_ZONES, signIds.banned);
  const condition = conditions && pickItem(layout.random, conditions);
  if (getBansInForce(getSignRow(KERB_ZONES, signIds.allowed), condition).includes(task)) {
    throw new RangeError(`decoySignId must allow the task ${task}, received ${decoySignId}`);
  }

  addRoad(layout, { lengthM: getDirectionDistance(layout) });
  const places = orderPlaces(layout, request, signIds).map((zoneSignId, index) => {
    if (index > 0) addRoad(layout, { lengthM: GAP_M });
    return addZone(layout, zoneSignId, condition);
  });
  addRunOut(layout);
  addDirection(layout, { maneuver: task, places, condition, voiceText });
  return places[0].atM;
}
