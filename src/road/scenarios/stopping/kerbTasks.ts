import { BUILT_UP, type RoadFit, type Scenario } from '../scenario';
import { addKerbTask, PARKING_SIGNS, STOPPING_SIGNS } from './kerbZones';

// A second lane lets traffic pass the standing car.
const FIT: RoadFit = { settings: BUILT_UP, lanes: [2, 3], maxKmh: 50 };

/** A short stop at the kerb, which P.130 bans and P.131 does not. */
export const stopTask: Scenario = {
  eventType: 'noStopZone',
  fit: FIT,
  signs: STOPPING_SIGNS,
  build: (layout, request) => addKerbTask(layout, request, 'stop'),
};

/** Parking at the kerb. The direction states the date or the hour that a sign depends on. */
export const parkTask: Scenario = {
  eventType: 'stopZone',
  fit: FIT,
  signs: PARKING_SIGNS,
  build: (layout, request) => addKerbTask(layout, request, 'park'),
};
