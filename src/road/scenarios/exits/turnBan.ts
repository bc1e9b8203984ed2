import { addJunctionLead, getRequestedTurn } from '../../layout/junctionApproach';
import { BUILT_UP, type Scenario } from '../scenario';
import { getBannedExits, postExitBan, TURN_BANS } from './exitBans';
import { addJunctionPair } from './junctionPair';

/** Two crossroads, of which the signs allow the directed turn at one. */
export const turnBan: Scenario = {
  eventType: 'junction',
  fit: { settings: BUILT_UP, lanes: [1, 2, 3], maxKmh: 50 },
  signs: TURN_BANS,
  build(layout, request) {
    addJunctionLead(layout, { isDirected: true });
    return addJunctionPair(layout, request, {
      maneuver: getRequestedTurn(request) ?? getBannedExits(request.signId)[0],
      signJunction: (section, signId) => postExitBan(layout, section, signId),
    });
  },
};
