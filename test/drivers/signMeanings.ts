// What each sign of QCVN 41:2024 demands of a private car. It is deliberately independent of the scenarios.
import type { ExitDirection, SignFace } from '../../src/road/sectionTypes';
import type { Direction } from '../../src/road/types';
import type { Side } from '../../src/simulation/types';

/** Everything that signs have put in force at one point of the road. */
export interface Regulations {
  isBuiltUp: boolean;
  /** By lane index; a single value holds for every lane. */
  postedMaxKmh: number[] | null;
  /** P.127 ends at the next junction (26.8), unlike the limit of a zone or a gantry. */
  endsAtJunction: boolean;
  bannedLanes: number[];
  /** At the next junction. */
  bannedExits: ExitDirection[];
  /** The side on which the next obstacle must be passed. */
  passingSide: Side | null;
  kerbBan: 'stopping' | 'parking' | null;
  bansOvertaking: boolean;
  minGapM: number;
  yieldsToOncoming: boolean;
}

interface SignContext {
  regulations: Regulations;
  /** The sign at the top of the post, which its plates qualify. */
  parentId: string;
  isNight: boolean;
  condition: Direction['condition'];
}

type Meaning = Partial<Regulations> | ((face: SignFace, context: SignContext) => Partial<Regulations>);

export const NO_REGULATIONS: Omit<Regulations, 'isBuiltUp'> = {
  postedMaxKmh: null,
  endsAtJunction: false,
  bannedLanes: [],
  bannedExits: [],
  passingSide: null,
  kerbBan: null,
  bansOvertaking: false,
  minGapM: 0,
  yieldsToOncoming: false,
};

/** Signs that close the road behind them to a car. */
export const CLOSED_ROAD_SIGN_IDS =
  'p101 p102 p103a p105 r304 r305 r403c r403e r403f r403g r403h r403k'.split(' ');
/** Signs that stand beyond the junction that they govern. */
export const FAR_SIDE_SIGN_IDS = ['r301b', 'r301c', 'r301h'];

function isWithinHours(condition: Direction['condition'], ...ranges: [number, number][]): boolean {
  if (!condition || !('hour' in condition)) return true;
  return ranges.some(([fromHour, toHour]) => condition.hour >= fromHour && condition.hour < toHour);
}

/** Returns false where a plate exempts a private car from the sign above it. */
export function isBindingPlate({ signId }: SignFace, condition: Direction['condition']): boolean {
  if (signId === 's508a') return isWithinHours(condition, [7.5, 10.5]);
  if (signId === 's508b') return isWithinHours(condition, [7.5, 10.5], [16, 18.5]);
  // S.505a shows a lorry.
  return signId !== 's505a';
}

function limitSpeed(printedKmh: number, endsAtJunction = false): Meaning {
  return ({ variant }) => ({ postedMaxKmh: [Number(variant ?? printedKmh)], endsAtJunction });
}

function banExits(...exits: ExitDirection[]): Meaning {
  return (_, { regulations }) => ({ bannedExits: [...regulations.bannedExits, ...exits] });
}

function closeSideRoads(...exits: ExitDirection[]): Meaning {
  return (_, { regulations, parentId }) =>
    CLOSED_ROAD_SIGN_IDS.includes(parentId) ? { bannedExits: [...regulations.bannedExits, ...exits] } : {};
}

function banParkingOnDays(remainder: number): Meaning {
  return (_, { condition }) => {
    const isOtherDay = condition && 'dayOfMonth' in condition && condition.dayOfMonth % 2 !== remainder;
    return { kerbBan: isOtherDay ? null : 'parking' };
  };
}

const banLane: Meaning = ({ lane }, { regulations }) =>
  lane === undefined ? {} : { bannedLanes: [...regulations.bannedLanes, lane] };

const openLane: Meaning = ({ lane }, { regulations }) => ({
  bannedLanes: regulations.bannedLanes.filter((bannedLane) => bannedLane !== lane),
});

export const SIGN_MEANINGS: Partial<Record<string, Meaning>> = {
  p127: limitSpeed(50, true),
  p127a: ({ variant = '70' }, { isNight }) =>
    isNight ? { postedMaxKmh: [Number(variant)], endsAtJunction: false } : {},
  p127b: ({ variant = '806050' }) => ({
    postedMaxKmh: variant.split(/(?<=0)/).map(Number),
    endsAtJunction: false,
  }),
  p127c: { postedMaxKmh: [60, 50, 50], endsAtJunction: false, bannedLanes: [2] },
  re9d: limitSpeed(50),
  ie452: limitSpeed(100),
  dp127: { postedMaxKmh: null, bannedLanes: [] },
  dp134: { postedMaxKmh: null },
  re10d: { postedMaxKmh: null },
  dp135: { postedMaxKmh: null, bansOvertaking: false, kerbBan: null, minGapM: 0 },
  r420: { isBuiltUp: true },
  r421: { isBuiltUp: false },

  p103b: banExits('right'),
  p103c: banExits('left'),
  p123a: banExits('left'),
  p123b: banExits('right'),
  p124a: banExits('uturn'),
  p124b: banExits('uturn'),
  p124c: banExits('left', 'uturn'),
  p124d: banExits('right', 'uturn'),
  p124e: banExits('left', 'uturn'),
  p124f: banExits('right', 'uturn'),
  p136: banExits('straight'),
  p137: banExits('left', 'right'),
  p138: banExits('straight', 'left'),
  p139: banExits('straight', 'right'),
  r301a: banExits('left', 'right', 'uturn'),
  r301b: banExits('straight', 'left', 'uturn'),
  r301c: banExits('straight', 'right'),
  r301d: banExits('straight', 'left', 'uturn'),
  r301e: banExits('straight', 'right'),
  r301f: banExits('left', 'uturn'),
  r301g: banExits('right'),
  r301h: banExits('straight'),
  // The one-way cross street runs to the right, or to the left.
  i407b: banExits('left'),
  i407c: banExits('right'),
  s503a: closeSideRoads('right'),
  s503b: closeSideRoads('left', 'right'),
  s503c: closeSideRoads('left'),

  r302a: { passingSide: 'right' },
  r302b: { passingSide: 'left' },
  r403c: banLane,
  r403e: banLane,
  r403f: banLane,
  r403g: banLane,
  r403h: banLane,
  r403k: banLane,
  r404c: openLane,
  r404e: openLane,
  r404f: openLane,
  r404g: openLane,
  r404h: openLane,
  r404k: openLane,
  r412a: banLane,
  r412b: openLane,
  r412c: banLane,
  r412d: banLane,
  r412e: banLane,
  r412f: openLane,
  r412g: banLane,
  r412h: banLane,
  r412i: openLane,
  r412k: openLane,
  r412l: openLane,
  r412m: openLane,
  r412o: openLane,
  r412p: openLane,
  r415: { bannedLanes: [2] },

  p130: { kerbBan: 'stopping' },
  p131a: { kerbBan: 'parking' },
  p131b: banParkingOnDays(1),
  p131c: banParkingOnDays(0),
  re9a: { kerbBan: 'parking' },
  re9b: (_, { condition }) => ({ kerbBan: isWithinHours(condition, [6, 18]) ? 'parking' : null }),
  re9c: { kerbBan: null },
  re10a: { kerbBan: null },
  re10b: { kerbBan: null },
  i408: { kerbBan: null },
  i408a: { kerbBan: null },
  s503d: { kerbBan: null },

  p125: { bansOvertaking: true },
  dp133: { bansOvertaking: false },
  p121: ({ variant = '8' }) => ({ minGapM: Number(variant) }),
  p132: { yieldsToOncoming: true },
  i406: { yieldsToOncoming: false },
};
