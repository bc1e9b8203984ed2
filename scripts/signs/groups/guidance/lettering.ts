import { COLORS } from '../../palette';
import { drawText, type TextOptions } from '../../text';
import type { Markup } from '../../types';

export interface TextLine extends Pick<TextOptions, 'x' | 'baselineY' | 'capHeight' | 'width'> {
  text: string;
}

type TextStyle = Partial<Pick<TextOptions, 'color' | 'family' | 'weight'>>;

/** Each line is centred on its `x`. The default colour is white. */
export function drawLines(lines: TextLine[], style: TextStyle = {}): Markup {
  return lines
    .map(({ text, ...layout }) =>
      drawText(text, { color: COLORS.white, family: 'normal', ...layout, ...style }),
    )
    .join('');
}

export function drawCondensedLines(lines: TextLine[], style: TextStyle = {}): Markup {
  return drawLines(lines, { family: 'condensed', ...style });
}
