import { addRoad, getApproachLength } from '../../layout/carriageway';
import { addDirection } from '../../layout/directions';
import { getDirectionDistance, getJunctionPlace } from '../../layout/junctionApproach';
import { addFork, FORK_APPROACH } from '../../layout/ramps';
import { postSign } from '../../layout/signs';
import { getSignRow, type Scenario, type SignRow } from '../scenario';

interface ExitSign extends SignRow {
  /** From the sign to the fork. */
  distanceM: number;
  /** The voice sends no car to a weigh station. */
  isForLorries?: boolean;
}

const ANNOUNCEMENT_M = 300;
// QCVN 41, 47.7.2 and 47.10.2.
const BEFORE_EXIT = { distanceM: 150 };
const AT_EXIT = { distanceM: 15 };

function announceExit(signId: string): ExitSign {
  return { faces: [{ signId, variant: String(ANNOUNCEMENT_M) }], distanceM: ANNOUNCEMENT_M };
}

const SIGNS: Record<string, ExitSign> = {
  ie456a: announceExit('ie456a'),
  ie456b: BEFORE_EXIT,
  ie456c: AT_EXIT,
  ie457a: announceExit('ie457a'),
  ie457b: AT_EXIT,
  ie459a: announceExit('ie459a'),
  ie459b: BEFORE_EXIT,
  ie461a: announceExit('ie461a'),
  ie461b: BEFORE_EXIT,
  ie461c: AT_EXIT,
  ie461d: AT_EXIT,
  ie463a: { ...announceExit('ie463a'), isForLorries: true },
  ie463b: { ...BEFORE_EXIT, isForLorries: true },
  ie463c: { ...AT_EXIT, isForLorries: true },
  ie464b: AT_EXIT,
  ie466: BEFORE_EXIT,
  ie474: AT_EXIT,
};

/** An exit ramp, which `turnRight` directs the driver onto. It leads to another expressway. */
export const expresswayExit: Scenario = {
  eventType: 'junction',
  fit: { settings: ['expressway'], lanes: [2, 3] },
  signs: SIGNS,
  actions: ['none', 'turnRight'],
  build(layout, { signId, requiredAction, voiceText }) {
    const { faces, distanceM, isForLorries } = getSignRow(SIGNS, signId);
    const isDirected = requiredAction === 'turnRight' && !isForLorries;
    const signedM = getApproachLength(layout) + Math.max(distanceM, FORK_APPROACH.lengthM);
    const toLineM = Math.max(signedM, isDirected ? getDirectionDistance(layout) : 0);
    addRoad(layout, { lengthM: toLineM - FORK_APPROACH.lengthM });
    const section = addFork(layout);
    const { lineM } = section.junction;
    postSign(layout, faces, { atM: lineM - distanceM });
    if (isDirected) {
      addDirection(layout, {
        maneuver: 'right',
        junctionKind: 'fork',
        places: [getJunctionPlace(section)],
        voiceText,
      });
    }
    return lineM;
  },
};
