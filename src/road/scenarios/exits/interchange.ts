import { addRoad } from '../../layout/carriageway';
import { addJunction, RIGHT_SIDE_ROAD_ARMS } from '../../layout/junction';
import { addSign } from '../../layout/signs';
import { getSignRow, OUTSKIRTS, type Scenario, type SignRow } from '../scenario';

const OVERPASS_SECTION_M = 72;

const SIGNS: Record<string, SignRow & { hasRampBefore?: boolean; hasLoopAfter?: boolean }> = {
  r308a: { hasLoopAfter: true },
  r308b: { hasRampBefore: true },
  i447a: { hasRampBefore: true, hasLoopAfter: true },
  i447b: { hasRampBefore: true },
  i447c: { hasRampBefore: true },
  i447d: { hasRampBefore: true },
};

/** An overpass, with its link roads on the right where the sign shows them. */
export const interchange: Scenario = {
  eventType: 'junction',
  fit: { settings: OUTSKIRTS, lanes: [1, 2] },
  signs: SIGNS,
  build(layout, { signId }) {
    const { faces, hasRampBefore, hasLoopAfter } = getSignRow(SIGNS, signId);
    const signM = addSign(layout, faces);
    if (hasRampBefore) addJunction(layout, { arms: RIGHT_SIDE_ROAD_ARMS });
    addRoad(layout, { lengthM: OVERPASS_SECTION_M, landmark: 'overpass' });
    if (hasLoopAfter) addJunction(layout, { arms: RIGHT_SIDE_ROAD_ARMS });
    return signM;
  },
};
