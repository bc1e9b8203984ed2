import { COLORS } from '../../palette';
import { drawPath } from '../../svg';
import type { Artwork, ArtworkCatalog } from '../../types';
import { drawCondensedLines, drawLines, type TextLine } from './lettering';
import { createBluePanel, createBlueSquare } from './panels';

function createWorksAhead(distance: Pick<TextLine, 'text' | 'x' | 'width'>): Artwork {
  return createBluePanel({ width: 296, border: 'hairline' }, [
    drawCondensedLines([
      { text: 'PHÍA TRƯỚC', x: 151, baselineY: 78, capHeight: 38, width: 198 },
      { text: 'AHEAD', x: 146, baselineY: 143, capHeight: 38, width: 110 },
      { ...distance, baselineY: 205, capHeight: 38 },
      { text: 'CÔNG TRƯỜNG', x: 146, baselineY: 269, capHeight: 38, width: 240 },
      { text: 'WORKS', x: 139, baselineY: 345, capHeight: 38, width: 122 },
    ]),
  ]);
}

export const NOTICE_ARTWORK: ArtworkCatalog = {
  i440: () =>
    createBluePanel({ height: 143, border: 'medium' }, [
      drawCondensedLines([
        { text: 'ĐOẠN ĐƯỜNG THI CÔNG', x: 190, baselineY: 67, capHeight: 33, width: 341 },
        { text: 'Từ km +', x: 101, baselineY: 111, capHeight: 24, width: 90 },
        { text: 'đến km +', x: 223, baselineY: 111, capHeight: 24, width: 101 },
        { text: 'QL', x: 308, baselineY: 111, capHeight: 24, width: 25 },
      ]),
    ]),
  i441a: () => createWorksAhead({ text: '500 m', x: 152, width: 97 }),
  i441b: () => createWorksAhead({ text: '100 m', x: 152, width: 96 }),
  i441c: () => createWorksAhead({ text: '50 m', x: 144, width: 82 }),
  i442: () =>
    createBlueSquare([
      drawPath('M192 35 320 257H64Z', { fill: COLORS.yellow }),
      drawLines([{ text: 'CHỢ-MARKET', x: 195, baselineY: 320, capHeight: 32, width: 262 }]),
    ]),
  i443: () =>
    createBluePanel({ border: 'inset' }, [drawPath('M192 80 320 304H64Z', { fill: COLORS.yellow })]),
};
