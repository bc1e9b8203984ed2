import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Box } from '../../graphics/shapes';
import { getEvenPositions } from '../../world/course';
import { LANDMARK_COLORS } from './palette';

interface StripePattern {
  baseColor: Color;
  stripeColor: Color;
  stripeM: number;
}

export const RED_STRIPES: StripePattern = {
  baseColor: LANDMARK_COLORS.white,
  stripeColor: LANDMARK_COLORS.red,
  stripeM: 0.45,
};
export const HAZARD_STRIPES: StripePattern = {
  baseColor: LANDMARK_COLORS.gold,
  stripeColor: LANDMARK_COLORS.black,
  stripeM: 0.45,
};

/** Fills `box` with stripes that alternate along its longer side. */
export function fillStripes(
  painter: Painter,
  box: Box,
  { baseColor, stripeColor, stripeM }: StripePattern,
): void {
  painter.fillRect(box, baseColor);
  for (const centerM of getEvenPositions({ lengthM: Math.max(box.width, box.height) }, 2 * stripeM)) {
    const offsetM = centerM - stripeM / 2;
    const extent =
      box.width > box.height
        ? { x: box.x + offsetM, width: stripeM }
        : { y: box.y + offsetM, height: stripeM };
    painter.fillRect({ ...box, ...extent }, stripeColor);
  }
}
