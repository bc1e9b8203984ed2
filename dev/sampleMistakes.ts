import dayjs from 'dayjs';

import type { ScenarioRequest } from '../src/content/levelTypes';
import { createRequest } from '../src/road/scenarios/scenario';
import type { SituationSpec } from '../src/road/types';
import type { Storage } from '../src/storage/openStorage';
import type { MistakeRecord } from '../src/storage/types';

export function createCitySituation(request: ScenarioRequest): SituationSpec {
  return { setting: 'city', lanes: 3, speedMax: 50, speedMin: null, isNight: false, seed: 1, request };
}

export const SPEEDING = {
  fineRuleId: 'speedingFrom10To20',
  signId: 'p127',
  signVariant: '50',
  speedKmh: 66,
  limitKmh: 50,
  situation: createCitySituation(createRequest('speedLimit', { value: 50 })),
};
export const RED_LIGHT = {
  fineRuleId: 'runningRedLight',
  signId: null,
  signVariant: null,
  speedKmh: 38,
  limitKmh: null,
  situation: createCitySituation(createRequest('trafficLight', { variant: 'red' })),
};
const MISSED_STOP = {
  fineRuleId: 'notStoppingAtStopSign',
  signId: 'r122',
  signVariant: null,
  speedKmh: 21,
  limitKmh: null,
  situation: createCitySituation(createRequest('stopSign')),
};
const WRONG_LANE = {
  fineRuleId: 'wrongLane',
  signId: 'r415',
  signVariant: null,
  speedKmh: 44,
  limitKmh: null,
  situation: createCitySituation(createRequest('laneBoard', { signId: 'r415' })),
};

/** Each level's cover, which stands in for the snapshot, shows the offence's sign or light. */
const SAMPLES = [
  { offence: SPEEDING, mode: 'level', levelId: 1, hoursAgo: 0, understood: false },
  { offence: RED_LIGHT, mode: 'level', levelId: 3, hoursAgo: 1, understood: false },
  { offence: MISSED_STOP, mode: 'practice', levelId: null, hoursAgo: 26, understood: false },
  { offence: WRONG_LANE, mode: 'level', levelId: 2, hoursAgo: 75, understood: true },
  { offence: RED_LIGHT, mode: 'endless', levelId: null, hoursAgo: 120, understood: true },
] as const;

export async function addSampleMistakes(storage: Storage, nowMs: number): Promise<void> {
  for (const [index, { offence, hoursAgo, ...fields }] of SAMPLES.entries()) {
    const createdAt = dayjs(nowMs).subtract(hoursAgo, 'hour').valueOf();
    const id = `sample-${index}`;
    const mistake: MistakeRecord = { ...offence, ...fields, id, runId: id, snapshotPath: null, createdAt };
    await storage.addMistake(mistake);
  }
}
