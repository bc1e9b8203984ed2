import { COLORS } from './palette';
import { drawCircle, drawRectangle, transformMarkup, type Point } from './svg';
import type { Artwork, Markup } from './types';

const DISC_RADIUS = 192;
const DISC_DIAMETER = 2 * DISC_RADIUS;
const DISC_CENTER: Point = [DISC_RADIUS, DISC_RADIUS];

export interface RingOptions {
  color?: string;
  backgroundColor?: string;
  ringWidth?: number;
}

export interface PanelOptions {
  width: number;
  height: number;
  color: string;
  borderColor: string;
  borderWidth: number;
  /** Width of the margin of `color` outside the border. */
  borderInset?: number;
  cornerRadius?: number;
}

export function createRoundArtwork(layers: Markup[]): Artwork {
  return { width: DISC_DIAMETER, height: DISC_DIAMETER, layers };
}

export function drawDisc(color: string): Markup {
  return drawCircle(DISC_CENTER, DISC_RADIUS, { fill: color });
}

/** Defaults to the red ring and white face of a prohibitory sign. */
export function drawRing(options: RingOptions = {}): Markup {
  const { color = COLORS.red, backgroundColor = COLORS.white, ringWidth = 55 } = options;
  const style = { fill: backgroundColor, stroke: color, strokeWidth: ringWidth };
  return drawCircle(DISC_CENTER, DISC_RADIUS - ringWidth / 2, style);
}

/** Rotates `content`, drawn around the origin, clockwise and moves it to the centre of a round sign. */
export function centerOnDisc(content: Markup | Markup[], rotationDeg: number): Markup {
  return transformMarkup(content, { x: DISC_RADIUS, y: DISC_RADIUS, rotationDeg });
}

/** Mirrors `content` about the vertical axis of a round sign. */
export function mirrorOnDisc(content: Markup): Markup {
  return transformMarkup(content, { x: DISC_DIAMETER, isMirrored: true });
}

/** Draws a whole round sign at a reduced size, as part of a larger panel. */
export function embedRoundArtwork({ layers }: Artwork, [x, y]: Point, radius: number): Markup {
  return transformMarkup(layers, { x: x - radius, y: y - radius, scale: radius / DISC_RADIUS });
}

export function drawPanel(options: PanelOptions): Markup {
  const { width, height, color, borderColor, borderWidth, borderInset = 0, cornerRadius = 0 } = options;
  const drawInsetRectangle = (inset: number, fill: string) =>
    drawRectangle(
      {
        x: inset,
        y: inset,
        width: width - 2 * inset,
        height: height - 2 * inset,
        radius: Math.max(0, cornerRadius - inset),
      },
      { fill },
    );
  return [
    borderInset > 0 ? drawInsetRectangle(0, color) : '',
    drawInsetRectangle(borderInset, borderColor),
    drawInsetRectangle(borderInset + borderWidth, color),
  ].join('');
}

export function createPanelArtwork(panel: PanelOptions, content: Markup[]): Artwork {
  return { width: panel.width, height: panel.height, layers: [drawPanel(panel), ...content] };
}
