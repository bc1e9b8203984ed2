import { createCrossSection } from '../../crossSection';
import { addRoad, getApproachLength } from '../../layout/carriageway';
import { addDirection } from '../../layout/directions';
import type { JunctionSection } from '../../layout/junction';
import { getDirectionDistance, getJunctionPlace } from '../../layout/junctionApproach';
import type { Layout } from '../../layout/layout';
import { addFork, FORK_APPROACH } from '../../layout/ramps';
import { mountSign, postSign } from '../../layout/signs';
import { getSectionEnd } from '../../placement';
import { createSpeedFace } from '../../speedLimits';
import { getSignRow, type Scenario, type SignRow } from '../scenario';
import { addCountryLimits } from './expresswayEnd';

interface ExitSign extends SignRow {
  /** From the sign to the fork. */
  distanceM: number;
  /**
   * Where the ramp leads, if not to another expressway. A `facility`, which is a rest area or a weigh station,
   * belongs to the expressway and is not built, so the voice sends no car there.
   */
  destination?: 'countryRoad' | 'facility';
}

const ANNOUNCEMENT_M = 300;
const ARM_SIGN_TO_END_M = 3;
// QCVN 41, 47.7.2 and 47.10.2.
const BEFORE_EXIT = { distanceM: 150 };
const AT_EXIT = { distanceM: 15 };
const TO_FACILITY = { destination: 'facility' } as const;
const TO_COUNTRY_ROAD: ExitSign = { ...AT_EXIT, destination: 'countryRoad', lanes: [2] };

function announceExit(signId: string): ExitSign {
  return { faces: [{ signId, variant: String(ANNOUNCEMENT_M) }], distanceM: ANNOUNCEMENT_M };
}

const SIGNS: Record<string, ExitSign> = {
  ie456a: { ...announceExit('ie456a'), ...TO_FACILITY },
  ie456b: { ...BEFORE_EXIT, ...TO_FACILITY },
  ie456c: { ...AT_EXIT, ...TO_FACILITY },
  ie457a: { ...announceExit('ie457a'), ...TO_FACILITY },
  ie457b: { ...AT_EXIT, ...TO_FACILITY },
  ie459a: announceExit('ie459a'),
  ie459b: BEFORE_EXIT,
  ie461a: announceExit('ie461a'),
  ie461b: BEFORE_EXIT,
  ie461c: TO_COUNTRY_ROAD,
  ie461d: TO_COUNTRY_ROAD,
  ie463a: { ...announceExit('ie463a'), ...TO_FACILITY },
  ie463b: { ...BEFORE_EXIT, ...TO_FACILITY },
  ie463c: { ...AT_EXIT, ...TO_FACILITY },
  ie464b: TO_COUNTRY_ROAD,
  ie466: BEFORE_EXIT,
  ie474: TO_COUNTRY_ROAD,
};

/** IE.453b ends the expressway on both arms, or IE.452 opens the next one at the end of the ramp. */
function addSignedFork(layout: Layout, isLeaving: boolean): JunctionSection {
  const { profile } = layout;
  const countryRoad = { ...createCrossSection('rural', profile.lanes), setting: 'rural' } as const;
  const section = addFork(layout, isLeaving ? countryRoad : {});
  const face = isLeaving ? { signId: 'ie453b' } : createSpeedFace('ie452', profile.limit.maxKmh);
  for (const exit of section.exits.filter(({ direction }) => isLeaving || direction === 'right')) {
    mountSign(section, exit, {
      atM: getSectionEnd(section) - ARM_SIGN_TO_END_M,
      faces: [face],
      exit: exit.direction,
    });
  }
  return section;
}

/** An exit ramp, which `turnRight` directs the driver onto. An exit to a country road is always directed. */
export const expresswayExit: Scenario = {
  eventType: 'junction',
  fit: { settings: ['expressway'], lanes: [2, 3] },
  signs: SIGNS,
  actions: ['none', 'turnRight'],
  build(layout, { signId, requiredAction, voiceText }) {
    const { faces, distanceM, destination } = getSignRow(SIGNS, signId);
    const isLeaving = destination === 'countryRoad';
    if (isLeaving) addCountryLimits(layout);
    const isDirected = isLeaving || (requiredAction === 'turnRight' && destination !== 'facility');
    const signedM = getApproachLength(layout) + Math.max(distanceM, FORK_APPROACH.lengthM);
    const toLineM = Math.max(signedM, isDirected ? getDirectionDistance(layout) : 0);
    addRoad(layout, { lengthM: toLineM - FORK_APPROACH.lengthM });
    const section = addSignedFork(layout, isLeaving);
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
