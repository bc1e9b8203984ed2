import { addRunOut, addTimedRoad } from '../../layout/carriageway';
import { addSign, createFaces } from '../../layout/signs';
import { getSignRow, type Scenario, type SignRow } from '../scenario';

const WARNING_SEC = 2;
const TUNNEL_SEC = 8;

const WITH_TUNNEL_RULES = { faces: createFaces('re11a'), endId: 're11b' };
const SIGNS: Record<string, SignRow & { endId?: string }> = {
  w240: {},
  re11a: WITH_TUNNEL_RULES,
  re11b: WITH_TUNNEL_RULES,
};

/** A tunnel with solid lines, in which the simulation bans stopping. */
export const tunnel: Scenario = {
  eventType: 'tunnel',
  fit: { settings: ['mountain', 'expressway'], lanes: [1, 2], maxKmh: 80 },
  signs: SIGNS,
  actions: ['keepLane'],
  build(layout, { signId }) {
    const { faces, endId } = getSignRow(SIGNS, signId);
    addSign(layout, faces);
    addTimedRoad(layout, WARNING_SEC, { hasSolidCenterLine: true });
    const portalM = addTimedRoad(layout, TUNNEL_SEC, { landmark: 'tunnel', hasSolidLaneLines: true }).startM;
    if (endId) addSign(layout, createFaces(endId));
    addRunOut(layout);
    return portalM;
  },
};
