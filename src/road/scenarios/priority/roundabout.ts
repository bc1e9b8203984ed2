import { addAnnouncedJunction, getRequestedTurn } from '../../layout/junctionApproach';
import { createFaces, postSign } from '../../layout/signs';
import { ANY_EXIT, LOWLAND, type Scenario } from '../scenario';
import { addPriorityTraffic } from './priorityTraffic';

const SIGN = { signId: 'r303' };

/** A signed roundabout with three exits, where traffic from the left goes first. */
export const roundabout: Scenario = {
  eventType: 'roundabout',
  fit: { settings: LOWLAND, lanes: [1], maxKmh: 60 },
  signs: { r303: {}, w206: {} },
  actions: ANY_EXIT,
  build(layout, request) {
    const section = addAnnouncedJunction(layout, {
      kind: 'roundabout',
      faces: request.signId === 'w206' ? createFaces('w206') : [],
      line: 'yieldLine',
      maneuver: getRequestedTurn(request) ?? 'straight',
      voiceText: request.voiceText,
    });
    const { lineM } = section.junction;
    postSign(layout, [SIGN], { atM: lineM });
    const offence = { fineRuleId: 'failingToYieldAtRoundabout', sign: SIGN };
    addPriorityTraffic(layout, section, { variant: request.variant, fromSide: 'left', offence });
    return lineM;
  },
};
