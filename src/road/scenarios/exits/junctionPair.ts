import type { ScenarioRequest } from '../../../content/levelTypes';
import { addRoad } from '../../layout/carriageway';
import { addDirection } from '../../layout/directions';
import { addJunction, type JunctionOptions, type JunctionSection } from '../../layout/junction';
import { getJunctionPlace } from '../../layout/junctionApproach';
import type { Layout } from '../../layout/layout';
import type { ExitDirection } from '../../sectionTypes';
import { getLimitFaces } from '../../speedLimits';
import { orderPlaces } from '../scenario';

// Without it, the P.127 that is repeated after the first junction hides the second one's sign.
const SIGHT_GAP_M = 32;

interface JunctionPairOptions extends JunctionOptions {
  maneuver: ExitDirection;
  signJunction(section: JunctionSection, signId: string): void;
}

/**
 * Adds two junctions, one under the request's sign and one under its decoy or no sign, and directs `maneuver`
 * at whichever allows it. Returns the first line.
 */
export function addJunctionPair(
  layout: Layout,
  request: ScenarioRequest,
  { maneuver, signJunction, ...options }: JunctionPairOptions,
): number {
  const { signId, decoySignId = null, voiceText } = request;
  const places = orderPlaces(layout, request, { banned: signId, allowed: decoySignId }).map(
    (placeSignId, index) => {
      if (index > 0 && getLimitFaces(layout.profile.limit).length > 0)
        addRoad(layout, { lengthM: SIGHT_GAP_M });
      const section = addJunction(layout, options);
      if (placeSignId) signJunction(section, placeSignId);
      return getJunctionPlace(section);
    },
  );
  const bans = layout.checks.filter((check) => check.kind === 'junctionExit' && maneuver in check.offences);
  if (bans.length !== 1) {
    throw new RangeError(
      `one of signId and decoySignId must ban ${maneuver}, received ${signId} and ${decoySignId}`,
    );
  }
  addDirection(layout, { maneuver, places, voiceText });
  return places[0].atM;
}
