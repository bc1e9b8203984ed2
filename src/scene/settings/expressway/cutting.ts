import type { Side } from '../../../simulation/types';
import { getRampRatio } from '../../interpolation';
import { getSpanInfluence, type RouteSpan } from '../../world/routeSpans';
import { getSideSign } from '../../world/stripGeometry';
import { getWave, type Relief, RIM_M } from '../mountain/relief';

/** The hills of the two sides are `staggerM` before and after each multiple of `spacingM`. */
const CUTTING = { spacingM: 1450, staggerM: 35, startWave: -0.9, fullWave: -0.96 };
const TUNNEL_RANGE = { fullM: 0, noneM: 60 };
const FLAT_RANGE = { fullM: 30, noneM: 70 };

function needsFlatLand({ setting, hasSideRoads, landmark }: RouteSpan): boolean {
  return setting !== 'expressway' || hasSideRoads || (landmark !== null && landmark !== 'tunnel');
}

/** The expressway cuts through a hill at intervals, and on either side of a tunnel. */
export function createCuttingSampler(routeSpans: RouteSpan[], side: Side): (atM: number) => Relief {
  const tunnelSpans = routeSpans.filter(({ landmark }) => landmark === 'tunnel');
  const flatSpans = routeSpans.filter(needsFlatLand);
  return (atM) => {
    const wave = getWave(atM + getSideSign(side) * CUTTING.staggerM, CUTTING.spacingM);
    const ratio = Math.max(
      getRampRatio(wave, CUTTING.startWave, CUTTING.fullWave),
      getSpanInfluence(tunnelSpans, atM, TUNNEL_RANGE),
    );
    const hillRatio = ratio * (1 - getSpanInfluence(flatSpans, atM, FLAT_RANGE));
    return { hillRatio, rockRatio: hillRatio, terraceRatio: 0, rimM: RIM_M.meadow };
  };
}
