import { archBridge } from './archBridge';
import { bridge, narrowBridge } from './concreteBridges';
import { drawbridge } from './drawbridge';
import { ferryLanding } from './ferryLanding';
import { ford } from './ford';
import { temporaryBridge } from './temporaryBridge';

export const RIVER_SCENERY = {
  bridge,
  narrowBridge,
  temporaryBridge,
  drawbridge,
  archBridge,
  ford,
  ferryLanding,
};
