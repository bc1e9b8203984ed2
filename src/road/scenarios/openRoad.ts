import { addRoad } from '../layout/carriageway';
import type { Scenario } from './scenario';

const DEFAULT_LENGTH_M = 150;

/** `value` metres of straight road. The variant `clear` keeps traffic off it. */
export const openRoad: Scenario = {
  eventType: 'sign',
  build(layout, { value = DEFAULT_LENGTH_M, variant }) {
    layout.hasTraffic = variant !== 'clear';
    addRoad(layout, { lengthM: value });
    return layout.startM;
  },
};
