import { addDirection } from '../../layout/directions';
import { addJunction, type JunctionOptions, MEDIAN_OPENING_ARMS } from '../../layout/junction';
import { getJunctionPlace } from '../../layout/junctionApproach';
import { endMedian, startMedian } from '../lanes/dividedRoad';
import { BUILT_UP, type Scenario } from '../scenario';
import { getBannedExits, postExitBan, U_TURN_SIGNS } from './exitBans';
import { addJunctionPair } from './junctionPair';

const OPENING: JunctionOptions = { kind: 'medianOpening', arms: MEDIAN_OPENING_ARMS };

const addOpening: Scenario['build'] = (layout, { signId, voiceText }) => {
  const section = addJunction(layout, OPENING);
  postExitBan(layout, section, signId);
  addDirection(layout, { maneuver: 'uturn', places: [getJunctionPlace(section)], voiceText });
  return section.junction.lineM;
};

const addOpeningPair: Scenario['build'] = (layout, request) =>
  addJunctionPair(layout, request, {
    ...OPENING,
    maneuver: 'uturn',
    signJunction: (section, signId) => postExitBan(layout, section, signId),
  });

/** A U-turn through a median. A sign that bans it comes with a second opening that allows it. */
export const uTurn: Scenario = {
  eventType: 'uturn',
  fit: { settings: BUILT_UP, lanes: [2], maxKmh: 60 },
  signs: U_TURN_SIGNS,
  build(layout, request) {
    const isBanned = getBannedExits(request.signId).includes('uturn');
    startMedian(layout);
    const lineM = isBanned ? addOpeningPair(layout, request) : addOpening(layout, request);
    endMedian(layout);
    return lineM;
  },
};
