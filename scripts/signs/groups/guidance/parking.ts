import { COLORS } from '../../palette';
import { drawCarFront } from '../../pictograms/cars';
import { drawWheelchair } from '../../pictograms/medical';
import { drawParkingSymbol } from '../../pictograms/services';
import { drawPath, transformMarkup } from '../../svg';
import type { ArtworkCatalog } from '../../types';
import { WHITE_ON_BLUE, createBluePanel, createBlueSquare } from './panels';

export const PARKING_ARTWORK: ArtworkCatalog = {
  i408: () => createBlueSquare([transformMarkup(drawParkingSymbol(WHITE_ON_BLUE), { x: 128, y: 90 })]),
  i408a: () =>
    createBluePanel({ width: 271, border: 'medium' }, [
      transformMarkup(drawParkingSymbol(WHITE_ON_BLUE), { x: 106, y: 43, scale: 0.69, scaleY: 0.6 }),
      transformMarkup(drawCarFront(WHITE_ON_BLUE), {
        x: 41,
        y: 215,
        scale: 0.8,
        scaleY: 0.685,
        rotationDeg: -3.3,
      }),
      drawPath('M32 345H132V337H253V355H32Z', { fill: COLORS.white }),
    ]),
  i446: () => createBlueSquare([drawWheelchair(WHITE_ON_BLUE)]),
};
