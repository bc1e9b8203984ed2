import times from 'lodash/times';

import type { Setting } from '../../content/types';
import type { Section } from '../../road/sectionTypes';
import type { VehicleKind } from '../../road/types';

interface TrafficMix {
  forwardCount: number;
  oncomingCount: number;
  /** Each kind is repeated in proportion to its share. */
  kinds: VehicleKind[];
}

function repeatKinds(shares: Partial<Record<VehicleKind, number>>): VehicleKind[] {
  return Object.entries(shares).flatMap(([kind, share]) => times(share, () => kind as VehicleKind));
}

export const TRAFFIC_MIXES: Record<Setting, TrafficMix> = {
  city: { forwardCount: 11, oncomingCount: 5, kinds: repeatKinds({ motorbike: 18, car: 6, bus: 1 }) },
  suburb: { forwardCount: 6, oncomingCount: 5, kinds: repeatKinds({ motorbike: 6, car: 3, lorry: 1 }) },
  rural: { forwardCount: 3, oncomingCount: 3, kinds: repeatKinds({ motorbike: 3, car: 2, lorry: 1 }) },
  mountain: {
    forwardCount: 2,
    oncomingCount: 2,
    kinds: repeatKinds({ motorbike: 2, car: 2, lorry: 1, coach: 1 }),
  },
  expressway: { forwardCount: 4, oncomingCount: 4, kinds: repeatKinds({ car: 3, lorry: 1, coach: 1 }) },
};

const BANNING_SIGN_IDS: Record<VehicleKind, string[]> = {
  car: [],
  motorbike: ['p104', 'r403a', 'r403d'],
  lorry: ['p106a', 'p106b', 'p107', 'r403d'],
  coach: ['p107', 'p107a', 'r403d'],
  bus: ['p107', 'r403d'],
};

export function isHeavy(kind: VehicleKind): boolean {
  return kind !== 'car' && kind !== 'motorbike';
}

export function isClosedToKind({ profile, signs }: Section, kind: VehicleKind): boolean {
  if (kind === 'motorbike' && profile.setting === 'expressway') return true;
  return signs.some(({ faces }) => BANNING_SIGN_IDS[kind].includes(faces[0].signId));
}
