import { addTaper, addTimedRoad } from '../../layout/carriageway';
import { addJoiningRamp } from '../../layout/ramps';
import { addSign } from '../../layout/signs';
import { getSignRow, type Scenario, type SignRow } from '../scenario';

const ACCELERATION_SEC = 3;

const SIGNS: Record<string, SignRow & { distanceM: number }> = {
  ie467a: { distanceM: 160 },
  ie467b: { distanceM: 250 },
  sg11a: { distanceM: 160 },
};

/** A ramp joins from the right, runs alongside as a third lane and ends. */
export const joiningLane: Scenario = {
  eventType: 'sign',
  fit: { settings: ['expressway'], lanes: [2] },
  signs: SIGNS,
  build(layout, { signId }) {
    const { faces, distanceM } = getSignRow(SIGNS, signId);
    const { lanes } = layout.profile;
    const signM = addSign(layout, faces);
    addJoiningRamp(layout, distanceM);
    addTimedRoad(layout, ACCELERATION_SEC);
    addTaper(layout, { lanes });
    return signM;
  },
};
