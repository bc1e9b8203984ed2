import { pickItem } from '../../../content/random';
import { addAnnouncedJunction, getRequestedTurn, type Turn } from '../../layout/junctionApproach';
import { createDistancePlate, createFaces, postSign } from '../../layout/signs';
import { isBuiltUp } from '../../speedLimits';
import { ANY_EXIT, getSignRow, OFF_EXPRESSWAY, type Scenario, type SignRow } from '../scenario';
import { addPriorityTraffic } from './priorityTraffic';

const ANNOUNCEMENT_M = 50;

const SIGNS: Record<string, SignRow & { prioritySides: Turn[] }> = {
  w208: { prioritySides: ['left', 'right'] },
  s506b: { faces: createFaces('w208', 's506b'), prioritySides: ['left'] },
};

/** W.208: the player's road meets a priority road. */
export const minorRoad: Scenario = {
  eventType: 'yield',
  fit: { settings: OFF_EXPRESSWAY, lanes: [1, 2], maxKmh: 60 },
  signs: SIGNS,
  actions: ANY_EXIT,
  build(layout, request) {
    const { faces, prioritySides } = getSignRow(SIGNS, request.signId);
    const maneuver = getRequestedTurn(request);
    const section = addAnnouncedJunction(layout, {
      line: 'yieldLine',
      maneuver,
      voiceText: request.voiceText,
    });
    const { lineM } = section.junction;
    // QCVN 41, 30.3: outside a built-up area the sign is also posted ahead, with its distance.
    if (!isBuiltUp(layout.profile.setting)) {
      postSign(layout, [faces[0], createDistancePlate(ANNOUNCEMENT_M)], { atM: lineM - ANNOUNCEMENT_M });
    }
    postSign(layout, faces, { atM: lineM });
    addPriorityTraffic(layout, section, {
      variant: request.variant,
      // A right turn does not meet traffic from the right.
      fromSide: maneuver === 'right' ? 'left' : pickItem(layout.random, prioritySides),
      offence: { fineRuleId: 'failingToYieldToPriorityRoad', sign: faces[0] },
    });
    return lineM;
  },
};
