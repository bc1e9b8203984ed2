import { drawCircle, drawPath, type Point } from '../svg';
import type { Markup, PictogramColors } from '../types';

interface WheelOptions {
  centerXs: number[];
  centerY: number;
  radius: number;
  /** Defaults to a solid wheel. */
  tyreWidth?: number;
}

/** Fills `outline` except for `openings`, which must lie inside it and not overlap each other. */
export function drawBody(outline: string, openings: string[], colors: PictogramColors): Markup {
  const { color, backgroundColor = 'none' } = colors;
  // The stroke extends the background under the body, so that no lower layer shows along their shared edge.
  return (
    drawPath(openings.join(' '), { fill: backgroundColor, stroke: backgroundColor, strokeWidth: 2 }) +
    drawPath([outline, ...openings].join(' '), { fill: color, fillRule: 'evenodd' })
  );
}

export function createCirclePath([x, y]: Point, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y} ${arc} ${x + radius} ${y} ${arc} ${x - radius} ${y} Z`;
}

export function drawWheels({ centerXs, centerY, radius, tyreWidth }: WheelOptions, color: string): Markup {
  const drawWheel = (x: number) =>
    tyreWidth === undefined
      ? drawCircle([x, centerY], radius, { fill: color })
      : drawCircle([x, centerY], radius - tyreWidth / 2, { stroke: color, strokeWidth: tyreWidth });
  return centerXs.map(drawWheel).join('');
}
