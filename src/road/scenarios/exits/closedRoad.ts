import { pickItem } from '../../../content/random';
import { T_JUNCTION_ARMS } from '../../layout/junction';
import {
  addAnnouncedJunction,
  addJunctionLead,
  getRequestedTurn,
  TURNS,
} from '../../layout/junctionApproach';
import { BUILT_UP, getSignRow, OFF_EXPRESSWAY, type Scenario } from '../scenario';
import { addJunctionPair } from './junctionPair';
import { CLOSED_TO_CARS, signSideRoad } from './sideRoadSigns';

/** Two crossroads. The side road of the directed turn is closed to cars at one. */
export const closedRoad: Scenario = {
  eventType: 'junction',
  fit: { settings: BUILT_UP, lanes: [1, 2, 3], maxKmh: 50 },
  signs: CLOSED_TO_CARS,
  actions: ['turnLeft', 'turnRight'],
  build(layout, request) {
    const { side } = getSignRow(CLOSED_TO_CARS, request.signId);
    const turn = side && side !== 'both' ? side : (getRequestedTurn(request) ?? 'right');
    addJunctionLead(layout, { isDirected: true });
    return addJunctionPair(layout, request, {
      maneuver: turn,
      signJunction: (section, signId) => signSideRoad(layout, section, { signId, turn }),
    });
  },
};

/** A T-junction with one arm closed to cars: the one that the variant names, `left` or `right`. */
export const closedArm: Scenario = {
  eventType: 'junction',
  fit: { settings: OFF_EXPRESSWAY, lanes: [1], maxKmh: 50 },
  signs: {},
  build(layout, { signId, variant, voiceText }) {
    const turn = TURNS.find((name) => name === variant) ?? pickItem(layout.random, TURNS);
    const section = addAnnouncedJunction(layout, { arms: T_JUNCTION_ARMS, maneuver: 'permitted', voiceText });
    signSideRoad(layout, section, { signId, turn });
    return section.junction.lineM;
  },
};
