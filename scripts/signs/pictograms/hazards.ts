import { drawCircle, drawPath } from '../svg';
import type { Markup, PictogramColors } from '../types';

/** Box: 22 x 90. */
export function drawExclamationMark({ color }: PictogramColors): Markup {
  const stem = drawPath('M0 11A11 11 0 0 1 22 11L16.2 62A5.2 5.2 0 0 1 5.8 62Z', { fill: color });
  const dot = drawCircle([11, 82], 8, { fill: color });
  return stem + dot;
}

/** The mast is on the left. Box: 136 x 125. */
export function drawWindsock({ color, backgroundColor }: PictogramColors): Markup {
  const mast = drawPath('M0 7H12.5V124.5H0Z', { fill: color });
  const sock = drawPath('M12 10L47.5 0L130 59C142 69 134 86 120 83L37 52Q31 50 29 47L12 26Z', {
    fill: color,
  });
  const harnessGap = drawPath('M12.5 18L27 14Q22 19 22 26.5Z', { fill: backgroundColor });
  const stripes = drawPath(
    'M54 15L74.5 28.5Q61 36 62.5 54L39 45Q36 23 54 15ZM87.5 37.5L103 47Q94 54 94.5 67L78 60.5Q77 44 87.5 37.5Z',
    { fill: backgroundColor },
  );
  const outlet = drawCircle([120, 68], 8.2, { fill: backgroundColor });
  return [mast, sock, harnessGap, stripes, outlet].join('');
}

/** Two buckled road layers. Box: 166 x 70. */
export function drawWeakRoadbed({ color }: PictogramColors): Markup {
  const upperLayer = drawPath(
    'M0 14L37 1.5L46 19L88.5 5.5L103 19L137 0L166 14V39.5L137 25L103 44L88.5 31L46 44L37 27L0 39.5Z',
    { fill: color },
  );
  const lowerLayer = drawPath(
    'M0 52L37 39L46 56.5L88.5 43L103 56.5L137 37.5L166 52V65L137 50.5L103 69.5L88.5 56L46 69.5L37 52L0 65Z',
    { fill: color },
  );
  return upperLayer + lowerLayer;
}
