import { CROSSROADS_ARMS, T_JUNCTION_ARMS } from '../../layout/junction';
import { addAnnouncedJunction } from '../../layout/junctionApproach';
import { LOWLAND, type Scenario } from '../scenario';
import { getBannedExits, postExitBan, STRAIGHT_BANS } from './exitBans';

/** One junction at which the driver picks any lawful exit. A sign that bans one turn gets a T-junction. */
export const permittedExit: Scenario = {
  eventType: 'junction',
  // The exit is known only once the sign is read, which leaves no time to change lane.
  fit: { settings: LOWLAND, lanes: [1], maxKmh: 50 },
  signs: STRAIGHT_BANS,
  build(layout, { signId, voiceText }) {
    const bans = getBannedExits(signId);
    const bansOneTurn = !bans.includes('straight') && bans.includes('left') !== bans.includes('right');
    const arms = bansOneTurn ? T_JUNCTION_ARMS : CROSSROADS_ARMS;
    const section = addAnnouncedJunction(layout, { arms, maneuver: 'permitted', voiceText });
    postExitBan(layout, section, signId);
    return section.junction.lineM;
  },
};
