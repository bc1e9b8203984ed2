import type { Frame } from '../frame';

const BLINK_PERIOD_SEC = 0.6;
const LIT_RATIO = 0.6;

export function isIndicatorLit({ timeSec }: Frame): boolean {
  return (timeSec / BLINK_PERIOD_SEC) % 1 < LIT_RATIO;
}
