import { drawPath, transformMarkup, type Point } from './svg';
import type { Markup } from './types';

// The shaft extends under the head, so that antialiasing leaves no seam between them.
const SHAFT_OVERLAP = 1;

interface ArrowheadStyle {
  color: string;
  headWidth: number;
  headLength: number;
  /** Distance from the line between the barbs to the middle of the base. 0 gives a triangle. */
  notchDepth?: number;
}

export interface ArrowStyle extends ArrowheadStyle {
  shaftWidth: number;
  /** Radius of the centre line at each bend. */
  cornerRadius?: number;
}

function getDirectionRad([fromX, fromY]: Point, [toX, toY]: Point): number {
  return Math.atan2(toY - fromY, toX - fromX);
}

function movePoint([x, y]: Point, directionRad: number, distance: number): Point {
  return [x + distance * Math.cos(directionRad), y + distance * Math.sin(directionRad)];
}

function createBendCommands([previous, corner, next]: readonly Point[], radius: number): string {
  const entryRad = getDirectionRad(previous, corner);
  const exitRad = getDirectionRad(corner, next);
  const tangentLength = radius * Math.abs(Math.tan((exitRad - entryRad) / 2));
  const sweepFlag = Math.sin(exitRad - entryRad) > 0 ? 1 : 0;
  const arcStart = movePoint(corner, entryRad, -tangentLength);
  const arcEnd = movePoint(corner, exitRad, tangentLength);
  return `L${arcStart} A${radius} ${radius} 0 0 ${sweepFlag} ${arcEnd}`;
}

/** `directionDeg` is clockwise from the positive x axis: 0 points right, -90 points up. */
export function drawArrowhead([x, y]: Point, directionDeg: number, style: ArrowheadStyle): Markup {
  const { color, headWidth, headLength, notchDepth = 0 } = style;
  const outline = `M0 0 L${-headLength} ${headWidth / 2} L${notchDepth - headLength} 0 L${-headLength} ${-headWidth / 2} Z`;
  return transformMarkup(drawPath(outline, { fill: color }), { x, y, rotationDeg: directionDeg });
}

/** `points` is the centre line: the tail, any number of corners, then the tip. */
export function drawArrow(points: readonly Point[], style: ArrowStyle): Markup {
  const { color, shaftWidth, headLength, notchDepth = 0, cornerRadius = 0 } = style;
  const [lastCorner, tip] = points.slice(-2);
  const directionRad = getDirectionRad(lastCorner, tip);
  const bends = points.slice(2).map((_, index) => createBendCommands(points.slice(index), cornerRadius));
  const shaftEnd = movePoint(tip, directionRad, notchDepth + SHAFT_OVERLAP - headLength);
  return (
    drawPath(`M${points[0]} ${bends.join(' ')} L${shaftEnd}`, { stroke: color, strokeWidth: shaftWidth }) +
    drawArrowhead(tip, (directionRad * 180) / Math.PI, style)
  );
}

export function drawStraightArrow(tail: Point, tip: Point, style: ArrowStyle): Markup {
  return drawArrow([tail, tip], style);
}
