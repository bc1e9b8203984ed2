import { addEnforcementRoad, addSpeedLimit, getReducedMaximum } from '../../layout/limits';
import type { Scenario } from '../scenario';

/** P.127 at `value` km/h. */
export const speedLimit: Scenario = {
  eventType: 'sign',
  fit: {},
  signs: { p127: {} },
  build(layout, { value = getReducedMaximum(layout) }) {
    const signM = addSpeedLimit(layout, value);
    addEnforcementRoad(layout);
    return signM;
  },
};
