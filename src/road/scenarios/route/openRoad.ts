import { pickItem } from '../../../content/random';
import type { Setting } from '../../../content/types';
import { addRoad } from '../../layout/carriageway';
import type { Scenario } from '../scenario';

const DEFAULT_LENGTH_M = 150;
const STRAIGHT = { maxLengthM: Infinity, degreesPerM: 0 };
const BENDS: Record<Setting, { maxLengthM: number; degreesPerM: number }> = {
  city: STRAIGHT,
  suburb: { maxLengthM: 120, degreesPerM: 0.12 },
  rural: { maxLengthM: 150, degreesPerM: 0.14 },
  mountain: { maxLengthM: 60, degreesPerM: 0.55 },
  expressway: { maxLengthM: 250, degreesPerM: 0.07 },
};

/** `value` metres of plain road, which bends to alternate sides. The variant `clear` is an empty straight. */
export const openRoad: Scenario = {
  eventType: 'sign',
  fit: {},
  signs: {},
  build(layout, { value = DEFAULT_LENGTH_M, variant }) {
    const isClear = variant === 'clear';
    layout.hasTraffic = !isClear;
    const { maxLengthM, degreesPerM } = isClear ? STRAIGHT : BENDS[layout.profile.setting];
    let side = pickItem(layout.random, [-1, 1]);
    for (let bendCount = Math.max(1, Math.ceil(value / maxLengthM)); bendCount > 0; bendCount--) {
      const lengthM = Math.round((layout.startM + value - layout.endM) / bendCount);
      addRoad(layout, { lengthM, turnDeg: side * degreesPerM * lengthM });
      side = -side;
    }
    return layout.startM;
  },
};
