import { addApproach } from '../layout/carriageway';
import { addSpeedLimit } from '../layout/signs';
import type { Scenario } from './scenario';

/** P.127 at `value` km/h. */
export const speedLimit: Scenario = {
  eventType: 'sign',
  build(layout, { value = layout.profile.limit.maxKmh }) {
    addSpeedLimit(layout, value);
    const signM = layout.endM;
    addApproach(layout);
    return signM;
  },
};
