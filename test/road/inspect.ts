import type { ScenarioRequest } from '../../src/content/levelTypes';
import { SIGNS } from '../../src/content/signs';
import { appendScenario, createRoad, getLastSituation } from '../../src/road/road';
import { createRunRoad } from '../../src/road/runRoad';
import { createRequest } from '../../src/road/scenarios/scenario';
import type { Section, SignMount } from '../../src/road/sectionTypes';
import type {
  Direction,
  Offence,
  Road,
  RoadConditions,
  Situation,
  SituationSpec,
} from '../../src/road/types';
import { listSignSpecs } from './signSpecs';

export const CITY: RoadConditions = { setting: 'city', lanes: 2, speedMax: 50, speedMin: null };

export function buildSpec({ request, seed, isNight, ...conditions }: SituationSpec): Situation {
  return appendScenario(createRoad(conditions, { isNight }), request, seed);
}

export function buildScenario(
  scenario: string,
  fields: Partial<ScenarioRequest> = {},
  spec: Partial<SituationSpec> = {},
): Situation {
  return buildSpec({ ...CITY, isNight: false, seed: 1, ...spec, request: createRequest(scenario, fields) });
}

export function buildSign(signId: string): Situation {
  return buildSpec(listSignSpecs(signId)[0]);
}

/** Returns every sign's situation on every road that it can be generated on. */
export function buildEverySign(): Situation[] {
  return SIGNS.flatMap(({ id }) => listSignSpecs(id).map(buildSpec));
}

export function generateEndlessRoad(lengthM: number, seed = 1): Road {
  const road = createRunRoad({ mode: 'endless' }, seed);
  while (getLastSituation(road).endM < lengthM) road.extend?.();
  return road;
}

export function getSections(...situations: Situation[]): Section[] {
  return situations.flatMap((situation) => situation.sections);
}

export function getMounts(...situations: Situation[]): SignMount[] {
  return getSections(...situations)
    .flatMap((section) => section.signs)
    .sort((first, second) => first.atM - second.atM);
}

/** Returns the posted sign ids in driving order. */
export function getSignIds(...situations: Situation[]): string[] {
  return getMounts(...situations).flatMap(({ faces }) => faces.map((face) => face.signId));
}

/** Returns each mount as text, such as `p127_80 r306_60`, in driving order. */
export function describeMounts(...situations: Situation[]): string[] {
  return getMounts(...situations).map(({ faces }) =>
    faces.map(({ signId, variant }) => (variant ? `${signId}_${variant}` : signId)).join(' '),
  );
}

export function getOffences({ checks }: Situation): Offence[] {
  return checks.flatMap((check) => {
    if (check.kind === 'junctionExit') return Object.values(check.offences);
    return 'offence' in check ? [check.offence] : [];
  });
}

/** Returns the signs that a violation in `situation` can name. */
export function getEnforcedSignIds(situation: Situation): string[] {
  const limitSignIds = situation.sections.flatMap(({ profile: { limit } }) =>
    limit.minKmh === null ? [limit.sign.signId] : [limit.sign.signId, 'r306'],
  );
  return [...limitSignIds, ...getOffences(situation).flatMap(({ sign }) => sign?.signId ?? [])];
}

/** Returns each point at which the maximum changes, with the section that leads to it. */
export function getLimitChanges({ sections, endProfile }: Situation) {
  return sections
    .map((section, index) => ({
      section,
      from: section.profile.limit,
      to: (sections[index + 1]?.profile ?? endProfile).limit,
    }))
    .filter(({ from, to }) => from.maxKmh !== to.maxKmh || from.laneMaxKmh !== to.laneMaxKmh);
}

export function isLawfulPlace({ checks }: Situation, { maneuver }: Direction, atM: number): boolean {
  return !checks
    .filter((check) => check.atM === atM)
    .some(
      (check) =>
        (check.kind === 'junctionExit' && maneuver in check.offences) ||
        (check.kind === 'noStopping' && maneuver === 'stop') ||
        (check.kind === 'noParking' && maneuver === 'park') ||
        (check.kind === 'noOvertaking' && maneuver === 'overtake'),
    );
}

/** Returns a label for each of `situations` for which `isValid` is false, so that a failure names them. */
export function findInvalid(situations: Situation[], isValid: (situation: Situation) => boolean): string[] {
  return situations
    .filter((situation) => !isValid(situation))
    .map(
      ({ spec }) =>
        `${spec.request.scenario} ${spec.request.signId}: ${spec.setting}, ${spec.lanes} lanes, ${spec.speedMax}`,
    );
}
