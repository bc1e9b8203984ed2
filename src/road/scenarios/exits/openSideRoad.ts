import { addAnnouncedJunction, getRequestedTurn } from '../../layout/junctionApproach';
import { LOWLAND, type Scenario } from '../scenario';
import { OPEN_TO_CARS, signSideRoad } from './sideRoadSigns';

/** A directed turn into a side road that is closed only to other vehicles. */
export const openSideRoad: Scenario = {
  eventType: 'junction',
  fit: { settings: LOWLAND, lanes: [1, 2, 3], maxKmh: 60 },
  signs: OPEN_TO_CARS,
  actions: ['turnLeft', 'turnRight'],
  build(layout, request) {
    const turn = getRequestedTurn(request) ?? 'right';
    const section = addAnnouncedJunction(layout, { maneuver: turn, voiceText: request.voiceText });
    signSideRoad(layout, section, { signId: request.signId, turn });
    // Ordinary traffic would ignore the ban.
    layout.hasTraffic = false;
    return section.junction.lineM;
  },
};
