import type { ScenarioRequest } from '../content/levelTypes';
import type { Setting } from '../content/types';
import { appendScenario, getLastSituation } from './road';
import { createRequest } from './scenarios/scenario';
import type { RoadProfile } from './sectionTypes';
import { getDefaultLimit, isBuiltUp } from './speedLimits';
import type { Road, RoadConditions } from './types';

const ENTRY_RAMP_LANE_COUNT = 1;
const EXPRESSWAY_END_LANE_COUNT = 2;

function createLaneRequest(lanes: number): ScenarioRequest {
  return createRequest('laneCount', { value: lanes });
}

function createAreaRequest(from: Setting, to: Setting): ScenarioRequest {
  if (isBuiltUp(from) === isBuiltUp(to)) return createRequest('settingChange', { variant: to });
  return createRequest(isBuiltUp(to) ? 'builtUpStart' : 'builtUpEnd', { variant: to });
}

function createSettingRequest(
  { setting, lanes, limit }: RoadProfile,
  target: RoadConditions,
): ScenarioRequest {
  if (setting === 'expressway') {
    const isNarrowed = lanes === EXPRESSWAY_END_LANE_COUNT;
    return isNarrowed ? createRequest('expresswayEnd') : createLaneRequest(EXPRESSWAY_END_LANE_COUNT);
  }
  if (limit.minKmh !== null) return createRequest('endOfMinimumSpeed');
  if (target.setting === 'expressway') {
    if (lanes > ENTRY_RAMP_LANE_COUNT) return createLaneRequest(ENTRY_RAMP_LANE_COUNT);
    return isBuiltUp(setting) ? createAreaRequest(setting, 'rural') : createRequest('expresswayEntry');
  }
  return lanes > target.lanes ? createLaneRequest(target.lanes) : createAreaRequest(setting, target.setting);
}

/** Returns the next scenario on the way from `profile` to `target`, or null where they agree. */
export function getTransitionRequest(profile: RoadProfile, target: RoadConditions): ScenarioRequest | null {
  const { setting, lanes, limit } = profile;
  if (setting !== target.setting) return createSettingRequest(profile, target);
  if (limit.minKmh !== null && target.speedMin === null) return createRequest('endOfMinimumSpeed');
  if (limit.maxKmh !== target.speedMax) {
    const isDefault =
      setting !== 'expressway' && target.speedMax === getDefaultLimit(setting, profile).maxKmh;
    return isDefault && target.speedMax > limit.maxKmh
      ? createRequest('endOfLimit')
      : createRequest('speedLimit', { value: target.speedMax });
  }
  if (target.speedMin !== null && limit.minKmh !== target.speedMin) {
    return createRequest('minimumSpeed', { value: target.speedMin });
  }
  return lanes === target.lanes ? null : createLaneRequest(target.lanes);
}

/** Appends the signed changes after which `target` is in force. */
export function appendTransition(road: Road, target: RoadConditions): void {
  const request = getTransitionRequest(getLastSituation(road).endProfile, target);
  if (!request) return;
  appendScenario(road, request, 0);
  appendTransition(road, target);
}
