import { addJunction } from '../layout/junction';
import { postSign } from '../layout/signs';
import { addJunctionLead, directTurn } from './directedExit';
import type { Scenario } from './scenario';

const SIGN = { signId: 'r122' };

export const stopSign: Scenario = {
  eventType: 'junction',
  build(layout, request) {
    addJunctionLead(layout);
    const { lineM } = addJunction(layout, { line: 'stopLine' }).junction;
    postSign(layout, [SIGN], { atM: lineM });
    layout.checks.push({
      kind: 'stopLine',
      atM: lineM,
      offence: { fineRuleId: 'notStoppingAtStopSign', sign: SIGN },
    });
    directTurn(layout, request, lineM);
    return lineM;
  },
};
