import { addAnnouncedJunction, getRequestedTurn } from '../../layout/junctionApproach';
import type { Layout } from '../../layout/layout';
import { postSign } from '../../layout/signs';
import type { SignFace } from '../../sectionTypes';
import { ANY_EXIT, OFF_EXPRESSWAY, type Scenario } from '../scenario';

/** Posts `faces` at `lineM` and requires a stop there, on the authority of the top face. */
export function requireStop(
  layout: Layout,
  { lineM, faces, fineRuleId }: { lineM: number; faces: SignFace[]; fineRuleId: string },
): void {
  postSign(layout, faces, { atM: lineM });
  layout.checks.push({ kind: 'stopLine', atM: lineM, offence: { fineRuleId, sign: faces[0] } });
}

export const stopSign: Scenario = {
  eventType: 'junction',
  // The sign stands at its line, so a higher speed leaves too little time to stop after reading it.
  fit: { settings: OFF_EXPRESSWAY, lanes: [1, 2, 3], maxKmh: 50 },
  signs: { r122: {} },
  actions: ANY_EXIT,
  build(layout, request) {
    const { lineM } = addAnnouncedJunction(layout, {
      line: 'stopLine',
      maneuver: getRequestedTurn(request),
      voiceText: request.voiceText,
    }).junction;
    requireStop(layout, { lineM, faces: [{ signId: 'r122' }], fineRuleId: 'notStoppingAtStopSign' });
    return lineM;
  },
};
