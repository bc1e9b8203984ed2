import sharp from 'sharp';

import { drawText } from '../signs/text';

const MASK_WIDTH_PX = 1024;
const MASK_HEIGHT_PX = 320;
const CAP_HEIGHT_PX = 160;

/** Whether the point lies on a letter of a text that is centred on the origin. */
type Lettering = (x: number, y: number) => boolean;

export async function createLettering(text: string, capHeight: number): Promise<Lettering> {
  const markup = drawText(text, {
    x: MASK_WIDTH_PX / 2,
    baselineY: (MASK_HEIGHT_PX + CAP_HEIGHT_PX) / 2,
    capHeight: CAP_HEIGHT_PX,
    color: 'white',
    family: 'normal',
    weight: 700,
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${MASK_WIDTH_PX}" height="${MASK_HEIGHT_PX}">${markup}</svg>`;
  const mask = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();

  return (x, y) => {
    const column = Math.round(MASK_WIDTH_PX / 2 + (x / capHeight) * CAP_HEIGHT_PX);
    const row = Math.round(MASK_HEIGHT_PX / 2 - (y / capHeight) * CAP_HEIGHT_PX);
    return column >= 0 && column < MASK_WIDTH_PX && mask[row * MASK_WIDTH_PX + column] > 127;
  };
}
