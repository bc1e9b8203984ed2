import { drawText, type TextOptions } from './text';
import type { Markup } from './types';

export type TextSpan = readonly [text: string, leftX: number, rightX: number];

/** Draws one line with each span fitted between its own edges, where a sign's spacing differs from the font's. */
export function drawTextSpans(
  spans: readonly TextSpan[],
  options: Omit<TextOptions, 'x' | 'width' | 'anchor'>,
): Markup {
  return spans
    .map(([text, leftX, rightX]) =>
      drawText(text, { ...options, x: leftX, width: rightX - leftX, anchor: 'start' }),
    )
    .join('');
}
