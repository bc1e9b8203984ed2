import uniq from 'lodash/uniq';

import type { ScenarioRequest } from '../content/levelTypes';
import { createRandom } from '../content/random';
import { getSign } from '../content/signs';
import { addRoad } from './layout/carriageway';
import { getTravelDistance, type Layout } from './layout/layout';
import { getScenario } from './scenarios';
import type { RoadProfile, SignMount } from './sectionTypes';
import type { Road, Situation } from './types';

// A question and its explanation last up to 3.6 s of game time; later ones are usually answered sooner.
const FIRST_QUESTION_SEC = 4;
const FURTHER_QUESTION_SEC = 1.5;
// The camera trails the car, so a sign leaves the screen only after the car has passed it.
const SIGN_OUT_OF_VIEW_M = 8;

interface SituationOptions extends Pick<Road, 'isNight' | 'asksEverySign'> {
  request: ScenarioRequest;
  startM: number;
  profile: RoadProfile;
  seed: number;
}

/** A sign and its plates are one question: about the requested plate, or else about the sign. */
function getMountQuestions({ faces }: SignMount, requestedSignId: string | null): string[] {
  const signIds: string[] = [];
  for (const { signId } of faces) {
    const isPlate = signIds.length > 0 && getSign(signId).group === 'auxiliary';
    if (!isPlate) signIds.push(signId);
    else if (signId === requestedSignId) signIds[signIds.length - 1] = signId;
  }
  return signIds;
}

function getAskedSignIds(layout: Layout, { request, asksEverySign }: SituationOptions): string[] {
  if (!asksEverySign) return request.quiz && request.signId ? [request.signId] : [];
  const mounts = layout.sections.flatMap((section) => section.signs);
  return uniq(mounts.flatMap((mount) => getMountQuestions(mount, request.signId)));
}

export function buildSituation(options: SituationOptions): Situation {
  const { request, startM, profile, seed, isNight } = options;
  const layout: Layout = {
    startM,
    endM: startM,
    profile,
    isNight,
    random: createRandom(seed),
    sections: [],
    checks: [],
    crossings: [],
    vehicles: [],
    directions: [],
    hasTraffic: true,
  };
  const anchorM = getScenario(request.scenario).build(layout, request);
  const askedSignIds = getAskedSignIds(layout, options);
  const questionM = layout.endM + (askedSignIds.length > 0 ? SIGN_OUT_OF_VIEW_M : 0);
  if (askedSignIds.length > 0) {
    const durationSec = FIRST_QUESTION_SEC + FURTHER_QUESTION_SEC * (askedSignIds.length - 1);
    addRoad(layout, { lengthM: SIGN_OUT_OF_VIEW_M + getTravelDistance(layout, durationSec) });
  }
  const { setting, lanes } = profile;
  const { endM, sections, checks, crossings, vehicles, directions, hasTraffic } = layout;
  const { maxKmh: speedMax, minKmh: speedMin, sign: limitSign } = sections[0].profile.limit;
  return {
    spec: { request, setting, lanes, speedMax, speedMin, limitSign, isNight, seed },
    startM,
    anchorM,
    questionM,
    endM,
    sections,
    checks,
    crossings,
    vehicles,
    directions,
    askedSignIds,
    hasTraffic,
    endProfile: layout.profile,
  };
}
