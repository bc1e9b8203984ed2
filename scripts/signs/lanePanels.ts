import { createPanelArtwork } from './frames';
import { COLORS } from './palette';
import { drawBicycle } from './pictograms/bicycles';
import { drawCarFront } from './pictograms/cars';
import { drawMotorbike } from './pictograms/motorbikes';
import { drawAutoRickshaw } from './pictograms/threeWheelers';
import { drawPath, transformMarkup } from './svg';
import type { Artwork, Markup } from './types';

export function createLanePanel(size: { width: number; height: number }, content: Markup[]): Artwork {
  const border = { borderColor: COLORS.white, borderWidth: 2.5, borderInset: 1.5 };
  return createPanelArtwork({ ...size, ...border, color: COLORS.blue }, content);
}

/** Draws the two dashed lines that divide a 384-unit panel into three lanes. */
export function drawLaneDividers(panelHeight: number, strokeDasharray: string): Markup {
  const lines = [128, 256].map((x) => `M${x} 4 V${panelHeight - 4}`);
  return drawPath(lines.join(' '), { stroke: COLORS.white, strokeWidth: 7, strokeDasharray });
}

/** Box: 384 × 222. The vehicle classes that each of three lanes admits. */
export function drawLaneVehicles(): Markup {
  const colors = { color: COLORS.white };
  return [
    transformMarkup(drawCarFront(colors), { x: 16, y: 77, scale: 0.445 }),
    transformMarkup(drawCarFront(colors), { x: 144, y: 36, scale: 0.445 }),
    transformMarkup(drawMotorbike(colors), { x: 149, y: 148, scale: 0.44 }),
    transformMarkup(drawMotorbike(colors), { x: 277, y: 20, scale: 0.44 }),
    transformMarkup(drawAutoRickshaw(colors), { x: 272, y: 100, scale: 0.41 }),
    transformMarkup(drawBicycle(colors), { x: 277, y: 161, scale: 0.373 }),
  ].join('');
}
