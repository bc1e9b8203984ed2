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
  merge: 'nhập làn cao tốc',
};
const FORK_PHRASE = 'đi theo lối ra bên phải';
const ROUNDABOUT_ORDINALS: Partial<Record<Maneuver, string>> = { right: 'nhất', straight: 'hai', left: 'ba' };

type DirectionOptions = Omit<Direction, 'atM' | 'voiceText'> & { atM?: number; voiceText?: string | null };

function describeCondition(condition: Direction['condition']): string {
  if (!condition) return '';
  return 'hour' in condition
    ? `Bây giờ là ${condition.hour} giờ. `
    : `Hôm nay là ngày ${condition.dayOfMonth}. `;
}

/** Rounded down, because the car drives on while it is spoken. */
export function getSpokenDistance({ atM, places }: Pick<Direction, 'atM' | 'places'>): number {
  return Math.max(1, Math.floor((places[0].atM - atM) / SPOKEN_DISTANCE_STEP_M)) * SPOKEN_DISTANCE_STEP_M;
}

function createVoiceText(direction: Omit<Direction, 'voiceText'>): string {
  const { maneuver, junctionKind, places } = direction;
  if (junctionKind === 'roundabout')
    return `Đến vòng xuyến, đi theo lối ra thứ ${ROUNDABOUT_ORDINALS[maneuver]}`;
  const phrase = junctionKind === 'fork' ? FORK_PHRASE : MANEUVER_PHRASES[maneuver];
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
