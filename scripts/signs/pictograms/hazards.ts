import range from 'lodash/range';

import { drawCircle, drawPath, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';

/** Box: 22 × 90. */
export function drawExclamationMark({ color }: PictogramColors): Markup {
  const stem = drawPath('M0 11A11 11 0 0 1 22 11L16.2 62A5.2 5.2 0 0 1 5.8 62Z', { fill: color });
  const dot = drawCircle([11, 82], 8, { fill: color });
  return stem + dot;
}

/** The mast is on the left. Box: 136 × 125. */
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

/** Two buckled road layers. Box: 166 × 70. */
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

/** A cable end above a lightning bolt. Box: 49 × 166. */
export function drawLiveCable({ color }: PictogramColors): Markup {
  const cable = drawPath('M15.7 0H36.3V41L26 62L15.7 41Z', { fill: color });
  const bolt = drawPath('M26 62L18.5 100.5L49 106L10.5 166L25.5 116L0 113.5Z', { fill: color });
  return cable + bolt;
}

/** A road on a ledge, with the rock face on the left. Box: 249 × 207. */
export function drawCliffRoad({ color }: PictogramColors): Markup {
  const cliff = drawPath(
    `M0 207L119.5 0L142 12V32C139 46 132 55 133 68C133 85 139 95 139 109Q139 122 136.5 131H188
     C186 147 191 152 197 163C209 170 205 178 209 184Q219 200 234 196L249 207Z`,
    { fill: color },
  );
  const guardPost = drawPath('M178 116H182.5V132H178Z', { fill: color });
  return cliff + guardPost;
}

/** Rocks falling from a slope on the left. Box: 261 × 195. */
export function drawRockfall({ color }: PictogramColors): Markup {
  const slope = `M0 195L110 5L109 26L122 28L118 45L141 49L139.5 65L121 76L135 90L128 108L135 113L152 116.5
    L162 127L175 137L178.5 162L199 188H261V195Z`;
  const rocks = [
    'M122 0L132 8L127 15L120.5 9Z',
    'M153 62L164.5 67L163 71L169 78L168 83L159 89L152 83L151 78L144.5 72Z',
    'M156 102L161 101.5L163 107L159 109.5L155 107Z',
    'M182 103H191L199 109L201.5 121L195 123L191 131L186 129.5L181 132L175 128L174 120L180 112Z',
    'M195 156L211 159L215.5 167V174H208L204 169L200 171.5L193.5 161Z',
    'M222 159L227 155.5L233.5 157L227 165L222.5 163Z',
  ];
  return drawPath([slope, ...rocks].join(''), { fill: color });
}

/** Box: 120 × 120. */
export function drawSnowflake({ color }: PictogramColors): Markup {
  const arm = drawPath(
    'M-5.5 0V-37L-16 -41L-19 -48L-12 -50L-5.5 -47V-54L0 -60L5.5 -54V-47L12 -50L19 -48L16 -41L5.5 -37V0Z',
    { fill: color },
  );
  const arms = range(0, 360, 60).map((rotationDeg) => transformMarkup(arm, { x: 60, y: 60, rotationDeg }));
  return arms.join('') + drawCircle([60, 60], 14, { fill: color });
}
