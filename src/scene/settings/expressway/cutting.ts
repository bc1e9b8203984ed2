import type { Side } from '../../../simulation/types';
import { getRampRatio } from '../../interpolation';
import { getSpanInfluence, type RouteSpan } from '../../world/routeSpans';
import { getSideSign } from '../../world/stripGeometry';
import { getWave, type Relief, RIM_M } from '../mountain/relief';

/** A hill rises in each trough of a wave of `spacingM`: `staggerM` earlier on the right, and later on the left. */
const CUTTING = { spacingM: 1450, staggerM: 35, nearWave: -0.75, startWave: -0.89, fullWave: -0.985 };
const TUNNEL_RANGE = { fullM: 0, noneM: 75 };
const FLAT_RANGE = { fullM: 20, noneM: 100 };

function needsFlatLand({ setting, hasSideRoads, landmark }: RouteSpan): boolean {
  return setting !== 'expressway' || hasSideRoads || (landmark !== null && landmark !== 'tunnel');
}

export function isNearCutting(atM: number): boolean {
  return getWave(atM, CUTTING.spacingM) < CUTTING.nearWave;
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
