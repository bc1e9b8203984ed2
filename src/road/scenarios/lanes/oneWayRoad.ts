import { addApproach, addTaper } from '../../layout/carriageway';
import { addJunction } from '../../layout/junction';
import { addSign, createFaces, postSign } from '../../layout/signs';
import { BUILT_UP, type Scenario } from '../scenario';

/** A one-way stretch. It ends with W.204, or with W.234 at a two-way cross street. */
export const oneWayRoad: Scenario = {
  eventType: 'sign',
  fit: { settings: BUILT_UP, lanes: [1] },
  signs: { i407a: {}, w204: {}, w234: {} },
  build(layout, { signId }) {
    layout.hasTraffic = false;
    addApproach(layout);
    addTaper(layout, { oncomingLanes: 0 });
    postSign(layout, createFaces('i407a'));
    const signM = layout.endM;
    addSign(layout, createFaces(signId === 'w234' ? signId : 'w204'));
    addTaper(layout, { oncomingLanes: 1 });
    if (signId === 'w234') addJunction(layout);
    return signM;
  },
};
