import { drawPath, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';

/** Top view with the nose up. Box: 148 × 194. */
export function drawAeroplane({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const fuselage = drawPath('M0 0C6 9 9 18 9 30L10.5 164L0 180L-10.5 164L-9 30C-9 18 -6 9 0 0Z', style);
  const wings = drawPath(
    'M9 74C28 88 60 91 74 103L72.5 122L10 110H-10L-72.5 122L-74 103C-60 91 -28 88 -9 74Z',
    style,
  );
  const tailplane = drawPath('M10 161L37 175L38 192L6 182H-6L-38 192L-37 175L-10 161Z', style);
  return transformMarkup([fuselage, wings, tailplane], { x: 74 });
}
