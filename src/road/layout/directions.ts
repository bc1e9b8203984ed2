import type { Direction, Maneuver } from '../types';
import type { Layout } from './layout';

const SPOKEN_DISTANCE_STEP_M = 50;

const MANEUVER_PHRASES: Record<Maneuver, string> = {
  straight: 'đi thẳng',
  left: 'rẽ trái',
  right: 'rẽ phải',
  uturn: 'quay đầu',
  permitted: 'đi theo hướng được phép',
  stop: 'dừng xe',
  park: 'đỗ xe',
  overtake: 'vượt xe phía trước',
  merge: 'nhập làn vào đường cao tốc',
};
const JUNCTION_PHRASES: Record<NonNullable<Direction['junctionKind']>, Partial<Record<Maneuver, string>>> = {
  roundabout: {
    right: 'vào vòng xuyến, ra lối thứ nhất',
    straight: 'vào vòng xuyến, ra lối thứ hai',
    left: 'vào vòng xuyến, ra lối thứ ba',
  },
  fork: { right: 'đi theo lối ra bên phải' },
};

type DirectionOptions = Omit<Direction, 'atM' | 'voiceText'> & { atM?: number; voiceText?: string | null };

function describeCondition(condition: Direction['condition']): string {
  if (!condition) return '';
  return 'hour' in condition
    ? `Bây giờ là ${condition.hour} giờ. `
    : `Hôm nay là ngày ${condition.dayOfMonth}. `;
}

export function getSpokenDistance({ atM, places }: Pick<Direction, 'atM' | 'places'>): number {
  return Math.max(1, Math.round((places[0].atM - atM) / SPOKEN_DISTANCE_STEP_M)) * SPOKEN_DISTANCE_STEP_M;
}

function createVoiceText(direction: Omit<Direction, 'voiceText'>): string {
  const { maneuver, junctionKind, places } = direction;
  const phrase = (junctionKind && JUNCTION_PHRASES[junctionKind][maneuver]) ?? MANEUVER_PHRASES[maneuver];
  return places.length > 1
    ? `Hãy ${phrase} ở nơi được phép`
    : `Sau ${getSpokenDistance(direction)} mét, ${phrase}`;
}

/** Adds a direction that is spoken at the start of the situation, or at `atM`. */
export function addDirection(
  layout: Layout,
  { atM = layout.startM, voiceText, ...rest }: DirectionOptions,
): void {
  const direction = { atM, ...rest };
  layout.directions.push({
    ...direction,
    voiceText: describeCondition(direction.condition) + (voiceText ?? createVoiceText(direction)),
  });
}
