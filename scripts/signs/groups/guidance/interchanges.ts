import { COLORS } from '../../palette';
import { drawPath } from '../../svg';
import type { Artwork, ArtworkCatalog } from '../../types';
import { drawLines, type TextLine } from './lettering';
import { createBluePanel, drawWhiteLine } from './panels';

interface InterchangeOptions {
  mainRoad: { x: number; topY: number };
  crossRoadPath: string;
  rampPath: string;
  rightDestination: Pick<TextLine, 'text' | 'x' | 'width'>;
}

function createInterchange({
  mainRoad,
  crossRoadPath,
  rampPath,
  rightDestination,
}: InterchangeOptions): Artwork {
  const mainRoadPath = `M${mainRoad.x} ${mainRoad.topY}l9.5 10V203h-19V${mainRoad.topY + 10}Z`;
  const overpassGap = drawPath(mainRoadPath, { stroke: COLORS.blue, strokeWidth: 3 });
  return createBluePanel({ height: 215, border: 'hairline' }, [
    drawPath(crossRoadPath, { fill: COLORS.white }),
    overpassGap,
    drawWhiteLine(rampPath, 8),
    drawPath(mainRoadPath, { fill: COLORS.white }),
    drawLines([
      { text: 'QUỐC LỘ 1', x: 166, baselineY: 67, capHeight: 38, width: 225 },
      { text: 'HÀ NỘI', x: 78, baselineY: 122, capHeight: 28, width: 115 },
      { ...rightDestination, baselineY: 122, capHeight: 28 },
    ]),
  ]);
}

export const INTERCHANGE_ARTWORK: ArtworkCatalog = {
  i447a: () =>
    createInterchange({
      mainRoad: { x: 160, topY: 75 },
      crossRoadPath: 'M20 138l5-5H160v10H25Z',
      rampPath: 'M165 113A16.5 16.5 0 1 1 178 139H168M165 185C195 150 235 140 277 155',
      rightDestination: { text: 'HÒA LẠC', x: 287, width: 149 },
    }),
  i447b: () =>
    createInterchange({
      mainRoad: { x: 160, topY: 84 },
      crossRoadPath: 'M29 145l5-5H351l5 5-5 5H34Z',
      rampPath: 'M166 179Q190 150 228 145',
      rightDestination: { text: 'QUỐC LỘ 6', x: 267, width: 176 },
    }),
  i447c: () =>
    createInterchange({
      mainRoad: { x: 174, topY: 84 },
      crossRoadPath: 'M17 145l5-5H360l5 5-5 5H22Z',
      rampPath: 'M180 180Q205 151 245 145M132 145C146 137 144 120 156 120Q163 120 169 127',
      rightDestination: { text: 'QUỐC LỘ 6', x: 276, width: 176 },
    }),
  i447d: () =>
    createInterchange({
      mainRoad: { x: 158, topY: 84 },
      crossRoadPath: 'M35 144l5-5H315l5 5-5 5H40Z',
      rampPath: 'M163 122A14.5 14.5 0 1 1 175 144',
      rightDestination: { text: 'QUỐC LỘ 6', x: 285, width: 171 },
    }),
};
