import type { ScenarioRequest } from '../content/levelTypes';
import { getCheckEnd } from './checks';
import { getSectionEnd } from './placement';
import { appendScenario, appendSituation, createProfile, createRoadFromProfile, finishRoad } from './road';
import { RETRY_START_M } from './scenarios/route/start';
import { createRequest } from './scenarios/scenario';
import type { Section } from './sectionTypes';
import { buildSituation } from './situation';
import { hasPostedMaximum, isDefaultLimit } from './speedLimits';
import type { Road, ScriptedVehicle, Situation, SituationSpec } from './types';
import { toMps } from './units';

// A retry has its own start and finish, so a mistake in one of these is retried on plain road.
const BOUNDARY_SCENARIOS = ['start', 'finish'];
const FAST_LEADER_KMH = 70;
// The time lost in accelerating from 0 to 100 km/h.
const ACCELERATION_DELAY_SEC = 5;

function buildSpec({ request, seed, isNight, ...conditions }: SituationSpec, startM: number): Situation {
  const profile = createProfile(conditions);
  return buildSituation({ request, startM, profile, seed, isNight, asksEverySign: false });
}

function createRetryRequest(spec: SituationSpec): ScenarioRequest {
  if (BOUNDARY_SCENARIOS.includes(spec.request.scenario)) return createRequest('openRoad');
  const request = { ...spec.request, quiz: false };
  const hasTwoPlaces = buildSpec(spec, 0).directions.some(({ places }) => places.length > 1);
  // With the allowed place first, the driver would pass without facing the ban.
  return hasTwoPlaces && spec.offenceOffsetM !== undefined ? { ...request, variant: 'bannedFirst' } : request;
}

/** Returns true for plain road that leads to a sign, under a limit that needs no end sign. */
function isSignApproach(section: Section): boolean {
  const { junction, landmark, signs, profile } = section;
  return (
    !junction &&
    !landmark &&
    signs.some(({ atM }) => atM === getSectionEnd(section)) &&
    (isDefaultLimit(profile.limit) || hasPostedMaximum(profile.limit))
  );
}

/** Returns true where a direction or a sign before `atM` concerns the road after it. */
function dependsOnEarlierRoad({ sections, checks, directions }: Situation, atM: number): boolean {
  const passedSignIds = sections
    .flatMap(({ signs }) => signs)
    .filter((mount) => mount.atM <= atM)
    .flatMap(({ faces }) => faces.map(({ signId }) => signId));
  const pendingSigns = checks
    .filter((check) => getCheckEnd(check) > atM)
    .flatMap((check) => ('offence' in check && check.offence.sign) || []);
  return (
    pendingSigns.some(({ signId }) => passedSignIds.includes(signId)) ||
    directions.some((direction) => direction.atM < atM && direction.places.some(({ endM }) => endM > atM))
  );
}

/** Returns the length of the situation before the last approach from which its offence can be met. */
function getSkippedLength(spec: SituationSpec): number {
  const { offenceOffsetM = 0 } = spec;
  const situation = buildSpec(spec, 0);
  const approach = situation.sections.findLast(
    (section) =>
      getSectionEnd(section) <= offenceOffsetM &&
      isSignApproach(section) &&
      !dependsOnEarlierRoad(situation, section.startM),
  );
  return approach?.startM ?? 0;
}

function trimSituation(situation: Situation, startM: number): Situation {
  const { sections, checks, crossings, vehicles, directions } = situation;
  return {
    ...situation,
    startM,
    sections: sections.filter((section) => section.startM >= startM),
    checks: checks.filter(({ atM }) => atM >= startM),
    crossings: crossings.filter(({ lineM }) => lineM >= startM),
    vehicles: vehicles.filter(({ atM }) => atM >= startM),
    directions: directions.filter(({ atM }) => atM >= startM),
  };
}

/** A fast leader starts further back, or the car would never make up the time that it loses in accelerating. */
function shiftFastLeader(vehicle: ScriptedVehicle): ScriptedVehicle {
  const { lane, speedKmh, atM } = vehicle;
  if (lane < 0 || speedKmh < FAST_LEADER_KMH) return vehicle;
  return { ...vehicle, atM: atM - toMps(speedKmh) * ACCELERATION_DELAY_SEC };
}

export function createRetryRoad(savedSpec: SituationSpec): Road {
  // A spec that was saved without `limitSign` gains it by being rebuilt.
  const { limitSign } = buildSpec(savedSpec, 0).spec;
  const spec = { ...savedSpec, limitSign, request: createRetryRequest(savedSpec) };
  const situation = trimSituation(buildSpec(spec, RETRY_START_M - getSkippedLength(spec)), RETRY_START_M);
  const road = createRoadFromProfile(situation.sections[0].profile, { isNight: spec.isNight });
  appendScenario(road, createRequest('retryStart'), spec.seed);
  appendSituation(road, { ...situation, vehicles: situation.vehicles.map(shiftFastLeader) });
  finishRoad(road);
  return road;
}
