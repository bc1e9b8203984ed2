import { pickNumber } from '../../../content/random';
import { LANE_WIDTH_M } from '../../../road/crossSection';
import type { Oval } from '../../graphics/shapes';
import { getEvenPositions } from '../../world/course';
import type { Stretch } from '../../world/types';
import { getLaneCenters } from '../parts/lanes';

// Leaves room for a rim.
const EXTENT_RATIO = 1.25;

interface Scatter {
  spacingM: number;
  minRadiusM: number;
  maxRadiusM: number;
  /** The ratio of length to width, which offsets the foreshortening. */
  elongation: number;
}

/** Returns one oval for each `spacingM` of each lane, relative to the start of `stretch`. None overlap. */
export function scatterInLanes(
  stretch: Stretch,
  { spacingM, minRadiusM, maxRadiusM, elongation }: Scatter,
): Required<Oval>[] {
  const { random, section } = stretch;
  const pickOffset = (cellM: number, radiusM: number) =>
    pickNumber(random, -1, 1) * Math.max(0, cellM / 2 - radiusM * EXTENT_RATIO);
  const positionsM = getEvenPositions(stretch, spacingM);
  return getLaneCenters(section.profile).flatMap((centerM) =>
    positionsM.map((alongM) => {
      const radius = pickNumber(random, minRadiusM, maxRadiusM);
      const radiusY = radius * elongation;
      return {
        x: centerM + pickOffset(LANE_WIDTH_M, radius),
        y: alongM + pickOffset(stretch.lengthM / positionsM.length, radiusY),
        radius,
        radiusY,
      };
    }),
  );
}
