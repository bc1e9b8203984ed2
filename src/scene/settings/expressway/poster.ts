import { EXPRESSWAY_SPRITES } from '../../assets.generated';
import { createPanel } from '../../props/spriteProps';
import type { Stretch } from '../../world/types';
import { findRepetition, getRouteDistance } from '../repetition';
import { createCuttingSampler } from './cutting';

const POSTER = { firstM: 70, spacingM: 190, setbackM: 7.5, elevationM: 7 };
const SIDE_SEQUENCE = ['right', 'right', 'left'] as const;
// A poster that stands this far behind a sign appears beside it, and competes with it.
const SIGN_DISTANCES_M = [0, 28, 56];

export function addPoster(stretch: Stretch): void {
  const repetition = findRepetition(stretch, POSTER);
  if (!repetition) return;
  const { index, alongM } = repetition;
  const side = SIDE_SEQUENCE[index % SIDE_SEQUENCE.length];
  const pose = stretch.roadsides[side].getPose(alongM, POSTER.setbackM);
  const { hillRatio } = createCuttingSampler(stretch.routeSpans, side)(getRouteDistance(stretch, alongM));
  const middleM = stretch.getEdge('right', alongM) / 2;
  const isBehindSign = SIGN_DISTANCES_M.some((distanceM) =>
    stretch.isNearSign(stretch.getPose(alongM - distanceM, middleM)),
  );
  if (hillRatio > 0 || isBehindSign || stretch.getClearance(pose) < POSTER.setbackM - 1) return;
  const { posters, posterMast } = EXPRESSWAY_SPRITES;
  stretch.addProp(createPanel(posterMast, pose));
  stretch.addProp(
    createPanel(posters[index % posters.length], pose, { elevationM: POSTER.elevationM, hasTwoFronts: true }),
  );
}
