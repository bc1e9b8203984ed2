import { pickItem } from '../../../content/random';
import { RURAL_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Sprite } from '../../graphics/sprite';
import { addDetail, type LotPosition } from '../../settings/lot';
import { getSideSign, SIDES } from '../../world/stripGeometry';
import type { LandmarkSite } from '../../world/types';
import { getSpan } from '../parts/span';
import type { TrackLayout } from './track';

/** Only low plants grow before the track, so that nothing hides a train. */
// prettier-ignore
const PLANTINGS: { sprites: Sprite[]; positions: LotPosition[] }[] = [
  { sprites: TREES_SPRITES.shrubs, positions: [[-19, 3.6], [-13.5, 3.3], [-9, 4.6], [-7, 8], [-15, 7.5]] },
  { sprites: RURAL_SPRITES.bananaPlants, positions: [[13, 9], [17, 4.2]] },
];

/** Plants the corridor that the setting leaves empty. */
export function plantVerges(site: LandmarkSite, { yawRad }: TrackLayout): void {
  const { halfWidthM } = getSpan(site);
  for (const side of SIDES) {
    for (const { sprites, positions } of PLANTINGS) {
      for (const [alongM, setbackM] of positions) {
        const trackM = -getSideSign(side) * (halfWidthM + setbackM) * Math.tan(yawRad);
        addDetail(site.roadsides[side], pickItem(site.random, sprites), [trackM + alongM, setbackM]);
      }
    }
  }
}
