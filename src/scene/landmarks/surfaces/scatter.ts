import clamp from 'lodash/clamp';

import { pickNumber } from '../../../content/random';
import { LANE_WIDTH_M } from '../../../road/crossSection';
import type { Oval } from '../../graphics/shapes';
import { interpolate } from '../../interpolation';
import { getEvenPositions } from '../../world/course';
import type { Stretch } from '../../world/types';
import { getLaneCenters } from '../parts/lanes';

// Leaves room for a rim.
const EXTENT_RATIO = 1.25;

interface Scatter {
  spacingM: number;
  probability: number;
  minRadiusM: number;
  maxRadiusM: number;
  /** The ratio of length to width, which offsets the foreshortening. */
  elongation: number;
}

/** Returns at most one oval for each `spacingM` of each lane, relative to the start of `stretch`. */
export function scatterInLanes(stretch: Stretch, scatter: Scatter): Required<Oval>[] {
  const { spacingM, probability, minRadiusM, maxRadiusM, elongation } = scatter;
  const { random, section } = stretch;
  const pickOffset = (cellM: number, radiusM: number) =>
    pickNumber(random, -1, 1) * Math.max(0, cellM / 2 - radiusM * EXTENT_RATIO);
  const positionsM = getEvenPositions(stretch, spacingM);
  return getLaneCenters(section.profile).flatMap((centerM) =>
    positionsM
      .filter(() => random() < probability)
      .map((alongM) => {
        const radius = interpolate(minRadiusM, maxRadiusM, random() ** 2);
        const radiusY = radius * elongation;
        const reachM = radiusY * EXTENT_RATIO;
        // The next stretch's asphalt would cover whatever reached into it.
        const y = clamp(alongM + pickOffset(spacingM, radiusY), reachM, stretch.lengthM - reachM);
        return { x: centerM + pickOffset(LANE_WIDTH_M, radius), y, radius, radiusY };
      }),
  );
}
