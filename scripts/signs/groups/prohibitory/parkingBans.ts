import { mirrorOnDisc } from '../../frames';
import { COLORS } from '../../palette';
import { drawPath } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createRingSign, drawSlash } from './parts';

export function createParkingBan(...content: Markup[]): Artwork {
  return createRingSign([...content, drawSlash()], { backgroundColor: COLORS.blue });
}

/** One bar stands for odd days of the month, two for even days. */
function drawDayBar(centerX: number): Markup {
  return drawPath(`M${centerX} 77 V307`, { stroke: COLORS.white, strokeWidth: 38 });
}

export const PARKING_BAN_ARTWORK: ArtworkCatalog = {
  p130: () => createParkingBan(mirrorOnDisc(drawSlash())),
  p131a: () => createParkingBan(),
  p131b: () => createParkingBan(drawDayBar(192)),
  p131c: () => createParkingBan(drawDayBar(154), drawDayBar(230)),
};
