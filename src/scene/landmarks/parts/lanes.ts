import times from 'lodash/times';

import { getLaneCenter } from '../../../road/crossSection';
import type { CrossSection } from '../../../road/sectionTypes';

/** Returns the lateral offset of every lane's middle. Those of the oncoming lanes are negative. */
export function getLaneCenters({ lanes, oncomingLanes, medianM }: CrossSection): number[] {
  return [...times(oncomingLanes, (lane) => -medianM - getLaneCenter(lane)), ...times(lanes, getLaneCenter)];
}
