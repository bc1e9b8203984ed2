import type { ScenarioRequest } from '../../../content/levelTypes';
import { pickItem } from '../../../content/random';
import { addCrossTraffic } from '../../layout/crossings';
import { addAnnouncedJunction, getRequestedTurn } from '../../layout/junctionApproach';
import type { Layout } from '../../layout/layout';
import { addQueue } from '../../layout/vehicles';
import type { LightPlan } from '../../types';
import { ANY_EXIT, BUILT_UP, getOptionalFaces, type Scenario } from '../scenario';

const STOPPING_PLANS: LightPlan[] = ['red', 'turnsRed'];
const PLANS: LightPlan[] = ['green', ...STOPPING_PLANS];
const SIGNS = { w209: {}, w241: {} };

function pickPlan({ random }: Layout, { variant, requiredAction }: ScenarioRequest): LightPlan {
  const requestedPlan = PLANS.find((plan) => plan === variant);
  return requestedPlan ?? pickItem(random, requiredAction === 'stop' ? STOPPING_PLANS : PLANS);
}

/** Crossroads with lights. The variant is a `LightPlan`. Behind W.241 a queue waits at a red light. */
export const trafficLight: Scenario = {
  eventType: 'light',
  fit: { settings: BUILT_UP, maxKmh: 60 },
  signs: SIGNS,
  actions: ANY_EXIT,
  build(layout, request) {
    const hasQueue = request.signId === 'w241';
    const plan = hasQueue ? 'red' : pickPlan(layout, request);
    const section = addAnnouncedJunction(layout, {
      faces: getOptionalFaces(SIGNS, request.signId),
      hasTrafficLight: true,
      line: 'stopLine',
      hasCrosswalks: true,
      maneuver: getRequestedTurn(request),
      voiceText: request.voiceText,
    });
    const { lineM } = section.junction;
    if (plan === 'red') addCrossTraffic(layout, section, { fromSide: 'left', vehicleCount: 4 });
    if (hasQueue) addQueue(layout, lineM);
    layout.checks.push({ kind: 'trafficLight', atM: lineM, plan });
    return lineM;
  },
};
