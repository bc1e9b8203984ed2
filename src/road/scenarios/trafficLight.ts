import { pickItem } from '../../content/random';
import { addCrossTraffic } from '../layout/crossings';
import { addJunction } from '../layout/junction';
import { postSign } from '../layout/signs';
import type { LightPlan } from '../types';
import { addJunctionLead, directTurn } from './directedExit';
import type { Scenario } from './scenario';

const PLANS: LightPlan[] = ['green', 'red', 'turnsRed'];
const WARNING_DISTANCE_M = 85;

/** Crossroads with lights. The variant is a `LightPlan`. */
export const trafficLight: Scenario = {
  eventType: 'light',
  build(layout, request) {
    const plan = PLANS.find((name) => name === request.variant) ?? pickItem(layout.random, PLANS);
    addJunctionLead(layout);
    const section = addJunction(layout, { hasTrafficLight: true, line: 'stopLine', hasCrosswalks: true });
    const { lineM } = section.junction;
    if (request.signId) postSign(layout, [{ signId: request.signId }], { atM: lineM - WARNING_DISTANCE_M });
    if (plan === 'red') addCrossTraffic(layout, section, { fromSide: 'left', vehicleCount: 4 });
    layout.checks.push({ kind: 'trafficLight', atM: lineM, plan });
    directTurn(layout, request, lineM);
    return lineM;
  },
};
