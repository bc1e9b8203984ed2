import type { SheetArtwork, SpriteArtwork } from '../types';
import { createFigure } from './capsules';
import { createPerson, PERSON_FOOTPRINT } from './person';

const ORANGE = '#ff7a2e';
const WHITE = '#fffaf0';

const cone: SpriteArtwork = {
  bounds: { x: -0.34, y: -0.1, width: 0.68, height: 1.02 },
  pixelsPerM: 130,
  paint: (painter) =>
    painter.paintReflective(() => {
      painter.fillPath('M-0.31 -0.08H0.31L0.26 0.12H-0.26Z', '#3a3d4d');
      painter.fillPath('M-0.22 0.04Q0 -0.06 0.22 0.04L0.05 0.88H-0.05Z', ORANGE);
      painter.paintEmissive(() =>
        painter.fillPath('M-0.15 0.38Q0 0.33 0.15 0.38L0.11 0.59Q0 0.55 -0.11 0.59Z', WHITE),
      );
      painter.fillPath('M0.08 0L0.22 0.04L0.05 0.88H0.02Z', '#40203028');
    }),
};

const barrier: SpriteArtwork = {
  bounds: { x: -1.5, y: 0, width: 3, height: 1.8 },
  pixelsPerM: 90,
  paint(painter) {
    for (const x of [-1.1, 1.1]) {
      painter.fillRect({ x: x - 0.05, y: 0, width: 0.1, height: 1.35 }, '#566274');
      painter.fillRect({ x: x - 0.22, y: 0, width: 0.44, height: 0.1 }, '#3a3d4d');
      painter.fillGlow({ x, y: 1.42, radius: 0.36 }, '#ffc233c0');
      painter.paintEmissive(() => painter.fillOval({ x, y: 1.42, radius: 0.12 }, '#ffc233'));
    }
    painter.paintEmissive(() => {
      for (const y of [0.4, 0.92]) {
        painter.fillRect({ x: -1.4, y, width: 2.8, height: 0.32 }, WHITE);
        for (let x = -1.38; x < 1; x += 0.56) painter.fillPath(`M${x} ${y}h0.3l0.22 0.32h-0.3Z`, '#e0302a');
      }
    });
  },
};

const soilHeap: SpriteArtwork = {
  bounds: { x: -1, y: -0.2, width: 2, height: 1.7 },
  pixelsPerM: 70,
  paint(painter) {
    painter.fillLine({ from: [0.3, 0.4], to: [0.62, 1.42], width: 0.06, isRounded: true }, '#6d4c40');
    painter.fillPath('M-0.95 0L-0.5 0.55L-0.05 0.85L0.45 0.55L0.95 0L0.1 -0.16Z', '#b98a5e');
    painter.fillPath('M-0.95 0L-0.5 0.55L-0.05 0.85L0.1 -0.16Z', '#dcb383');
  },
};

export const ROADWORKS_ARTWORK = {
  cone,
  barrier,
  soilHeap,
  roadWorker: createFigure(createPerson({ shirt: ORANGE, hat: 'hardHat' }), {
    azimuthDeg: 160,
    pixelsPerM: 80,
    footprint: PERSON_FOOTPRINT,
  }),
} satisfies SheetArtwork;
