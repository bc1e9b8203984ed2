import type { SpriteArtwork } from '../../types';
import { type Capsule, createFigure } from '../capsules';
import { createPerson, PERSON_FOOTPRINT } from '../person';

const RED_SCARF: Capsule[] = [-1, 1].map((sign) => ({
  from: [sign * 0.12, 1.45, 0.14],
  to: [0, 1.16, 0.22],
  diameterM: 0.09,
  color: '#e0251f',
}));

export const SCHOOL_GATE: SpriteArtwork = {
  bounds: { x: -3.4, y: 0, width: 6.8, height: 5.2 },
  pixelsPerM: 34,
  paint: (painter) =>
    painter.paintReflective(() => {
      for (const x of [-3, 2.3]) {
        painter.fillRect({ x, y: 0, width: 0.7, height: 4.4 }, '#ffcb57');
        painter.fillRect({ x: x - 0.06, y: 0, width: 0.82, height: 0.6 }, '#c8553c');
      }
      painter.fillRect({ x: -2.85, y: 2.9, width: 5.7, height: 1.55 }, '#fff6e4');
      painter.fillPath('M-3.4 4.4H3.4L2.7 5.15H-2.7Z', '#dc6a42');
      painter.paintEmissive(() => {
        painter.fillRect({ x: -2.75, y: 3, width: 5.5, height: 1.35 }, '#1f62b8');
        painter.fillLabel({ text: 'TRƯỜNG TIỂU HỌC', y: 3.85, capHeight: 0.42, maxWidth: 5.1 }, '#ffffff');
        painter.fillLabel({ text: 'HOA SEN', y: 3.28, capHeight: 0.3 }, '#ffe680');
      });
    }),
};

export const PUPILS = [
  { backpack: '#f2709c', azimuthDeg: -140 },
  { backpack: '#ffb02e', azimuthDeg: 150 },
  { backpack: '#3f8fd0', azimuthDeg: 40 },
].map(({ backpack, azimuthDeg }) =>
  createFigure([...createPerson({ shirt: '#ffffff', backpack }, 1), ...RED_SCARF], {
    azimuthDeg,
    pixelsPerM: 60,
    scale: 0.8,
    footprint: PERSON_FOOTPRINT,
  }),
);
