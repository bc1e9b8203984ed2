import { hasLayBy, isSingleLane, LAY_BY } from '../../../simulation/traffic/pullOver';
import { interpolate } from '../../interpolation';
import { shiftCourse } from '../../world/course';
import { createRoadside } from '../../world/stretch';
import type { Roadside } from '../../world/types';

const EXTRA_SETBACK_M = 2.2;

/** Returns `roadside`, moved outwards where traffic may stop on the verge. */
export function bypassLayBy(roadside: Roadside): Roadside {
  const { section, stretch, side, lengthM } = roadside;
  if (!stretch || side === 'left' || !hasLayBy(section) || !isSingleLane(section)) return roadside;
  // Neighbouring stretches agree at their common end, so canals and fences stay continuous.
  const [startOffsetM, endOffsetM] = [stretch.index, stretch.index + 1].map((index) =>
    index > 0 && (index - 1) * lengthM < LAY_BY.toM ? EXTRA_SETBACK_M : 0,
  );
  const edge = shiftCourse(roadside, (alongM) => interpolate(startOffsetM, endOffsetM, alongM / lengthM));
  return createRoadside(roadside, edge, { side, stretch, priorStrips: [] });
}
