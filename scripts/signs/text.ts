import { readFileSync } from 'node:fs';

import memoize from 'lodash/memoize';
import { parse } from 'opentype.js';

import { COLORS } from './palette';
import { drawPath, transformMarkup } from './svg';
import type { Markup } from './types';

const FAMILIES = {
  normal: { packageName: 'barlow', filePrefix: 'Barlow' },
  semiCondensed: { packageName: 'barlow-semi-condensed', filePrefix: 'BarlowSemiCondensed' },
  condensed: { packageName: 'barlow-condensed', filePrefix: 'BarlowCondensed' },
};
const WEIGHT_NAMES = { 500: '500Medium', 600: '600SemiBold', 700: '700Bold' };
const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };
const CAP_HEIGHT_PER_EM = 0.7;

export interface TextOptions {
  x: number;
  baselineY: number;
  capHeight: number;
  color: string;
  /** Stretches the glyph outlines horizontally to exactly this width. */
  width?: number;
  anchor?: keyof typeof ANCHOR_RATIOS;
  family?: keyof typeof FAMILIES;
  weight?: keyof typeof WEIGHT_NAMES;
  letterSpacingEm?: number;
}

const loadFont = memoize((modulePath: string) =>
  parse(new Uint8Array(readFileSync(require.resolve(modulePath))).buffer),
);

/** Draws `text` as outlines, so that rendering needs no system font. */
export function drawText(text: string, options: TextOptions): Markup {
  const { anchor = 'middle', family = 'semiCondensed', weight = 600, letterSpacingEm = 0 } = options;
  const { packageName, filePrefix } = FAMILIES[family];
  const weightName = WEIGHT_NAMES[weight];
  const font = loadFont(`@expo-google-fonts/${packageName}/${weightName}/${filePrefix}_${weightName}.ttf`);
  const outline = font.getPath(text, 0, 0, options.capHeight / CAP_HEIGHT_PER_EM, {
    letterSpacing: letterSpacingEm,
  });
  const { x1, x2 } = outline.getBoundingBox();
  const width = options.width ?? x2 - x1;
  const scale = width / (x2 - x1);
  const glyphs = transformMarkup(drawPath(outline.toPathData(2), { fill: options.color }), {
    x: options.x - width * ANCHOR_RATIOS[anchor] - x1 * scale,
    y: options.baselineY,
    scale,
    scaleY: 1,
  });
  return `<g aria-label="${text}">${glyphs}</g>`;
}

/** Returns the text of every `drawText` call in `markup`, concatenated. */
export function extractText(markup: Markup): string {
  return [...markup.matchAll(/aria-label="([^"]*)"/g)].map((match) => match[1]).join('');
}

/** Draws `text` in the narrow, widely spaced lettering of values and units, black by default. */
export function drawCondensedText(
  text: string,
  options: Omit<TextOptions, 'color'> & { color?: string },
): Markup {
  return drawText(text, { color: COLORS.black, family: 'condensed', letterSpacingEm: 0.04, ...options });
}
