import { drawStraightArrow } from '../../arrows';
import { COLORS } from '../../palette';
import { drawPath } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createBlueSquare } from './panels';

function drawDiamond(radius: number, fill: string): Markup {
  return drawPath(`M192 ${192 - radius}L${192 + radius} 192L192 ${192 + radius}L${192 - radius} 192Z`, {
    fill,
  });
}

function createPriorityRoad(overlay: Markup[] = []): Artwork {
  const diamonds = [
    drawDiamond(192, COLORS.black),
    drawDiamond(176, COLORS.white),
    drawDiamond(115, COLORS.black),
    drawDiamond(100, COLORS.yellow),
  ];
  return { width: 384, height: 384, layers: [...diamonds, ...overlay] };
}

function createNarrowRoadPriority(): Artwork {
  const arrowSize = { shaftWidth: 48, headWidth: 96, headLength: 48 };
  return createBlueSquare([
    drawStraightArrow([128, 64], [128, 320], { ...arrowSize, color: COLORS.red }),
    drawStraightArrow([256, 320], [256, 64], { ...arrowSize, color: COLORS.white }),
  ]);
}

export const PRIORITY_ARTWORK: ArtworkCatalog = {
  i401: () => createPriorityRoad(),
  i402: () => createPriorityRoad([drawPath('M101 283 283 101', { stroke: COLORS.black, strokeWidth: 54 })]),
  i406: createNarrowRoadPriority,
};
