import kebabCase from 'lodash/kebabCase';

import type { Markup } from './types';

interface Style {
  fill?: string;
  fillRule?: 'evenodd' | 'nonzero';
  stroke?: string;
  strokeWidth?: number;
  strokeLinecap?: 'butt' | 'round' | 'square';
  strokeLinejoin?: 'miter' | 'round' | 'bevel';
  strokeDasharray?: string;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Scales and mirrors about the origin, rotates about it, then moves it to (`x`, `y`). */
export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Defaults to `scale`. */
  scaleY?: number;
  rotationDeg?: number;
  isMirrored?: boolean;
}

export type Point = readonly [x: number, y: number];

function createElement(name: string, attributes: object): Markup {
  const pairs = Object.entries({ fill: 'none', ...attributes })
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${kebabCase(key)}="${value}"`);
  return `<${name} ${pairs.join(' ')}/>`;
}

export function drawPath(pathData: string, style: Style): Markup {
  return createElement('path', { d: pathData, ...style });
}

export function drawPolygon(points: readonly Point[], style: Style): Markup {
  return createElement('polygon', { points: points.join(' '), ...style });
}

export function drawRectangle({ radius, ...box }: Box & { radius?: number }, style: Style): Markup {
  return createElement('rect', { ...box, rx: radius, ...style });
}

export function drawCircle([cx, cy]: Point, radius: number, style: Style): Markup {
  return createElement('circle', { cx, cy, r: radius, ...style });
}

export function transformMarkup(content: Markup | Markup[], placement: Placement): Markup {
  const { x = 0, y = 0, scale = 1, scaleY = scale, rotationDeg = 0, isMirrored = false } = placement;
  const transform = `translate(${x} ${y}) rotate(${rotationDeg}) scale(${isMirrored ? -scale : scale} ${scaleY})`;
  return `<g transform="${transform}">${[content].flat().join('')}</g>`;
}

/** Strokes `pathData` with round caps and joins. */
export function drawRoundStroke(pathData: string, strokeWidth: number, color: string): Markup {
  return drawPath(pathData, { stroke: color, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' });
}
