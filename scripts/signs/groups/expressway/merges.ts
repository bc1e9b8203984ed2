import { COLORS } from '../../palette';
import { drawPath, transformMarkup } from '../../svg';
import type { ArtworkCatalog, Markup } from '../../types';
import { drawLines } from '../guidance/lettering';
import { createBoard, drawBarbedArrow } from './board';

function drawMergeDiagram(): Markup {
  const asphalt = drawPath('M40 37H161V81L234 151V231L161 161V233H40Z', { fill: COLORS.asphalt });
  const edgeLines = drawPath('M37 37h6V233H37ZM158 37h6V79l70 68v8L158 82ZM158 233V154l76 73v8l-70-67v65Z', {
    fill: COLORS.white,
  });
  const laneLine = drawPath('M100.5 42V233', {
    stroke: COLORS.white,
    strokeWidth: 4,
    strokeDasharray: '16 9',
  });
  const throughArrows = [71, 130].map((x) =>
    drawBarbedArrow({ tail: [x, 231], tip: [x, 155], shaftWidth: 17 }),
  );
  const mergeArrow = drawBarbedArrow({
    tail: [225, 184],
    tip: [171, 130],
    shaftWidth: 15.5,
    color: COLORS.yellow,
  });
  const caption = drawLines([
    { text: 'NHẬP LÀN', x: 134, baselineY: 299, capHeight: 33, width: 195 },
    { text: 'MERGE LANE', x: 134, baselineY: 348, capHeight: 25, width: 196 },
  ]);
  return [asphalt, edgeLines, laneLine, ...throughArrows, mergeArrow, caption].join('');
}

export const MERGE_ARTWORK: ArtworkCatalog = {
  ie467a: () => createBoard({ width: 270, borderWidth: 2.5 }, [drawMergeDiagram()]),
  ie467b: () =>
    createBoard({ width: 211, borderWidth: 2.5, dividerYs: [301] }, [
      transformMarkup(drawMergeDiagram(), { y: 2, scale: 0.783 }),
      drawLines([{ text: '250 m', x: 106, baselineY: 356, capHeight: 31, width: 101 }]),
    ]),
};
