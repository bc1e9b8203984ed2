import sumBy from 'lodash/sumBy';

import type { RoadConditions } from '../types';

interface Stage extends Omit<RoadConditions, 'speedMin'> {
  lengthM: number;
}

const OPENING_STAGES: Stage[] = [
  { setting: 'city', lanes: 3, speedMax: 40, lengthM: 900 },
  { setting: 'suburb', lanes: 2, speedMax: 50, lengthM: 1100 },
  { setting: 'rural', lanes: 1, speedMax: 60, lengthM: 1200 },
  { setting: 'mountain', lanes: 1, speedMax: 70, lengthM: 1200 },
  { setting: 'expressway', lanes: 2, speedMax: 100, lengthM: 2000 },
];
const FULL_SPEED: Stage = { setting: 'expressway', lanes: 3, speedMax: 120, lengthM: 3000 };
// Most signs never stand on an expressway, so the road keeps leaving it.
const REPEATED_STAGES: Stage[] = [
  FULL_SPEED,
  { setting: 'suburb', lanes: 2, speedMax: 50, lengthM: 1800 },
  { setting: 'city', lanes: 3, speedMax: 50, lengthM: 1200 },
  FULL_SPEED,
  { setting: 'rural', lanes: 2, speedMax: 80, lengthM: 1800 },
  { setting: 'mountain', lanes: 1, speedMax: 70, lengthM: 900 },
];
const OPENING_M = sumBy(OPENING_STAGES, 'lengthM');
const CYCLE_M = sumBy(REPEATED_STAGES, 'lengthM');

export function getStage(atM: number): Stage {
  const stages = atM < OPENING_M ? OPENING_STAGES : REPEATED_STAGES;
  let remainingM = atM < OPENING_M ? atM : (atM - OPENING_M) % CYCLE_M;
  let index = 0;
  while (remainingM >= stages[index].lengthM) remainingM -= stages[index++].lengthM;
  return stages[index];
}
