import { pickNumber, type Random } from '../../content/random';
import type { Painter } from '../graphics/painter';
import { type Band, type Course, fillBand, toGroundPoint } from '../world/course';

export const WATER_COLORS = { deep: '#4fb4c4', shallow: '#86d2d2', ripple: '#e6fbf888' };

const AREA_PER_RIPPLE_M2 = 16;
const MAX_RIPPLE_COUNT = 70;

/** Scatters glints over `band`. At night they catch the moon. */
export function paintRipples(painter: Painter, random: Random, course: Course, band: Band): void {
  const { fromOffsetM, toOffsetM, startM = 0, endM = course.lengthM } = band;
  const widthM = toOffsetM - fromOffsetM;
  const count = Math.min(MAX_RIPPLE_COUNT, (widthM * (endM - startM)) / AREA_PER_RIPPLE_M2);
  painter.paintReflective(() => {
    for (let index = 0; index < count; index++) {
      const radiusM = Math.min(2.2, widthM / 5) * pickNumber(random, 0.4, 1);
      const alongM = pickNumber(random, startM + 0.5, endM - 0.5);
      const offsetM = pickNumber(random, fromOffsetM + radiusM, toOffsetM - radiusM);
      const corners = [
        course.getPose(alongM, offsetM - radiusM),
        course.getPose(alongM + 0.22, offsetM),
        course.getPose(alongM, offsetM + radiusM),
        course.getPose(alongM - 0.22, offsetM),
      ];
      painter.fillArea(corners.map(toGroundPoint), WATER_COLORS.ripple);
    }
  });
}

export function paintWater(painter: Painter, random: Random, course: Course, band: Band): void {
  fillBand(painter, course, band, WATER_COLORS.deep);
  paintRipples(painter, random, course, band);
}
