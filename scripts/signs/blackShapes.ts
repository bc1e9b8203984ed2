import { COLORS } from './palette';
import { drawPath } from './svg';
import type { Markup } from './types';

export function drawBlackShape(pathData: string): Markup {
  return drawPath(pathData, { fill: COLORS.black });
}

export function drawBlackLine(pathData: string, strokeWidth: number): Markup {
  return drawPath(pathData, { stroke: COLORS.black, strokeWidth });
}
