import { drawBlackShape } from '../../blackShapes';
import { COLORS } from '../../palette';
import { drawLorrySide } from '../../pictograms/lorries';
import { drawPantographTram } from '../../pictograms/railVehicles';
import { transformMarkup } from '../../svg';
import { drawText } from '../../text';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { CONDENSED_BLACK_TEXT, createPlate } from './plate';

const color = COLORS.black;
const AXLE_ROWS = [
  { nameVi: 'TRỤC ĐƠN', widthVi: 196, nameEn: 'SINGLE AXLE', widthEn: 172, tonnage: '10' },
  { nameVi: 'TRỤC KÉP', widthVi: 192, nameEn: 'TANDEM AXLE', widthEn: 187, tonnage: '00' },
  { nameVi: 'TRỤC BA', widthVi: 168, nameEn: 'TRI- AXLE', widthEn: 129, tonnage: '00' },
];
const AXLE_ROW_HEIGHT = 95;

/** The origin is the left end of the baseline of `tonnage`. */
function drawTonnage(tonnage: string): Markup {
  return (
    drawText(tonnage, { ...CONDENSED_BLACK_TEXT, x: 29.5, width: 59, baselineY: 0, capHeight: 63 }) +
    drawText('t', { ...CONDENSED_BLACK_TEXT, x: 80, width: 13, baselineY: -44, capHeight: 39, weight: 500 })
  );
}

// The limits apply whatever the axle count, so the standard draws these vehicles without wheels.
function createBridgeLoadPlate(): Artwork {
  const lorry = drawBlackShape('M32 0V-3H35V-21H43.5Q45 -32 52 -38H64.5V-45H136V-4H64.5V0Z');
  const tractorUnit = drawBlackShape('M32 0V-3H35V-21H43.5Q45 -32 52 -38H64.5V-2H96L98.5 0Z');
  const semiTrailer = drawBlackShape('M67 -38H224.5V0H103L97.5 -5H67Z');
  const trailer = drawBlackShape('M139 -45H237V-4H135V-7H139Z');
  const rows = [lorry, tractorUnit + semiTrailer, lorry + trailer].map((vehicle, index) =>
    transformMarkup([vehicle, transformMarkup(drawTonnage('00'), { x: 255.5 })], { y: 96 + index * 128 }),
  );
  return createPlate({ height: 384, borderWidth: 7 }, ...rows);
}

function createAxleLoadPlate(): Artwork {
  const rows = AXLE_ROWS.map(({ nameVi, widthVi, nameEn, widthEn, tonnage }, index) => {
    const cells = [
      drawText(nameVi, { color, anchor: 'start', x: 33, width: widthVi, baselineY: 66, capHeight: 32 }),
      drawText(nameEn, {
        color,
        anchor: 'start',
        x: 43.5,
        width: widthEn,
        baselineY: 98,
        capHeight: 21,
        weight: 500,
      }),
      transformMarkup(drawTonnage(tonnage), { x: 255.5, y: 97.5 }),
    ];
    return transformMarkup(cells, { y: index * AXLE_ROW_HEIGHT });
  });
  return createPlate({ height: 298, borderWidth: 4 }, ...rows);
}

function createExceptionPlate(): Artwork {
  const textStyle = { color, family: 'normal', weight: 700, capHeight: 28 } as const;
  return createPlate(
    { height: 212, borderWidth: 7 },
    transformMarkup(drawPantographTram({ color }), { x: 66, y: 10 }),
    drawText('NGOẠI LỆ', { ...textStyle, x: 190, width: 208, baselineY: 147.5 }),
    drawText('Except', { ...textStyle, x: 190.5, width: 139, baselineY: 186.5 }),
  );
}

export const VEHICLE_ARTWORK: ArtworkCatalog = {
  s505a: () => createPlate({ height: 231 }, transformMarkup(drawLorrySide({ color }), { x: 77, y: 58 })),
  s505b: createBridgeLoadPlate,
  s505c: createAxleLoadPlate,
  sh6: createExceptionPlate,
};
