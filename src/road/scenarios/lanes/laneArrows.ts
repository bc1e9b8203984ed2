import { pickItem } from '../../../content/random';
import { addAnnouncedJunction, getRequestedTurn } from '../../layout/junctionApproach';
import type { ExitDirection } from '../../sectionTypes';
import { ANY_EXIT, BUILT_UP, type Scenario } from '../scenario';

const PLANS: { variant?: string; laneArrows: ExitDirection[][] }[] = [
  { laneArrows: [['straight', 'left'], ['straight'], ['right']] },
  { variant: 'ssr', laneArrows: [['straight'], ['straight'], ['right']] },
  { variant: 'lss', laneArrows: [['left'], ['straight'], ['straight']] },
  { variant: 'lsr', laneArrows: [['left'], ['straight'], ['right']] },
];

/** R.411 and painted arrows before crossroads. The variant names the arrows: `ssr`, `lss` or `lsr`. */
export const laneArrows: Scenario = {
  eventType: 'junction',
  fit: { settings: BUILT_UP, lanes: [3], maxKmh: 60 },
  signs: { r411: {} },
  actions: ANY_EXIT,
  build(layout, request) {
    const maneuver = getRequestedTurn(request) ?? 'straight';
    const plans = PLANS.filter((plan) => plan.laneArrows.flat().includes(maneuver));
    const requestedPlan = request.variant && plans.find(({ variant }) => variant === request.variant);
    const plan = requestedPlan || pickItem(layout.random, plans);
    const sign = { signId: 'r411', variant: plan.variant };
    const { lineM } = addAnnouncedJunction(layout, {
      faces: [sign],
      mountKind: 'gantry',
      laneArrows: plan.laneArrows,
      hasCrosswalks: true,
      maneuver,
      voiceText: request.voiceText,
    }).junction;
    const offence = { fineRuleId: 'disobeyingLaneDirectionArrow', sign };
    layout.checks.push({ kind: 'laneArrow', atM: lineM, offence });
    return lineM;
  },
};
