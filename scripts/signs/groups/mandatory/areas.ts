import { createPanelArtwork } from '../../frames';
import { COLORS } from '../../palette';
import { drawSkyline, drawTunnelPortal } from '../../pictograms/roadPlaces';
import { drawPath, drawRectangle, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createPortraitPanel, drawInWhite, drawPortraitSlash } from './parts';

function createBuiltUpArea(...overlays: Markup[]): Artwork {
  const border = { borderColor: COLORS.white, borderWidth: 3.5, borderInset: 1.5 };
  return createPanelArtwork({ width: 384, height: 320, color: COLORS.blue, ...border }, [
    drawInWhite(drawSkyline, { x: 16, y: 48 }),
    ...overlays,
  ]);
}

function createTunnel(...overlays: Markup[]): Artwork {
  return createPortraitPanel(
    drawRectangle({ x: 24, y: 24, width: 240, height: 240 }, { fill: COLORS.white }),
    transformMarkup(drawTunnelPortal({ color: COLORS.black }), { x: 59, y: 70 }),
    ...overlays,
  );
}

export const AREA_ARTWORK: ArtworkCatalog = {
  r420: () => createBuiltUpArea(),
  r421: () => createBuiltUpArea(drawPath('M364 5 H379 V19 L20 315 H5 V301 Z', { fill: COLORS.red })),
  re11a: () => createTunnel(),
  re11b: () => createTunnel(drawPortraitSlash()),
};
