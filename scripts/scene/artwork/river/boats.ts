import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';
import { createFigure } from '../capsules';
import { FLAGPOLE } from '../flag';
import { createPerson, PERSON_FOOTPRINT } from '../person';
import { paintRedLantern } from '../rural/temple';

const WAKE_COLOR = '#ffffff55';
const WHITE = '#fffaf0';
const ROWER = createFigure(createPerson({ shirt: '#7a62c9', hat: 'conical' }), {
  azimuthDeg: -130,
  pixelsPerM: 1,
  footprint: PERSON_FOOTPRINT,
});

export const SAMPAN: SpriteArtwork = {
  bounds: { x: -3, y: -0.3, width: 6, height: 2.7 },
  pixelsPerM: 36,
  paint(painter, random) {
    painter.fillOval({ x: 0, y: 0, radius: 2.9, radiusY: 0.26 }, WAKE_COLOR);
    painter.paintTransformed({ x: 1.7, y: 0.3 }, () => ROWER.paint(painter, random));
    painter.paintReflective(() => {
      painter.fillPath('M-0.6 0.4V1Q-0.55 1.4 -0.2 1.4H0.8Q1.15 1.4 1.2 1V0.4Z', '#d9bf7c');
      for (const x of [-0.2, 0.28, 0.76]) painter.fillRect({ x, y: 0.4, width: 0.06, height: 1 }, '#a88a52');
      [-1.75, -1.45, -1.15, -0.85].forEach((x, index) =>
        painter.fillOval({ x, y: 0.66, radius: 0.2 }, index % 2 ? '#ffb02e' : '#6dbb58'),
      );
      painter.fillPath('M-2.9 0.95Q-2.3 0 -1.6 0H1.8Q2.4 0 2.8 0.8Q0 0.1 -2.9 0.95Z', '#8a5038');
      // The eye on the bow guards the boat.
      painter.fillPath('M-2.9 0.95L-2.42 0.35L-1.8 0.3V0.67Z', '#e2453a');
      painter.fillOval({ x: -2.2, y: 0.55, radius: 0.17, radiusY: 0.09 }, WHITE);
      painter.fillOval({ x: -2.24, y: 0.55, radius: 0.06 }, '#2c2634');
      painter.fillLine({ from: [1.2, 2], to: [2.3, -0.15], width: 0.06 }, '#d9bf7c');
    });
    if (painter.isNight) paintRedLantern(painter, [-0.85, 1.35]);
  },
};

function paintCabin(painter: ArtPainter, { x, y, widthM }: { x: number; y: number; widthM: number }): void {
  painter.fillRect({ x, y, width: widthM, height: 1.5 }, WHITE);
  painter.fillRect({ x: x - 0.35, y: y + 1.45, width: widthM + 0.7, height: 0.22 }, '#f5823a');
  for (let paneX = x + 0.25; paneX < x + widthM - 0.5; paneX += 0.95) {
    painter.paintEmissive(() =>
      painter.fillRect(
        { x: paneX, y: y + 0.6, width: 0.7, height: 0.62 },
        painter.isNight ? '#ffcf78' : '#3f6a8c',
      ),
    );
  }
}

export const FERRY: SpriteArtwork = {
  bounds: { x: -7, y: -0.5, width: 14, height: 8.6 },
  pixelsPerM: 19,
  paint: (painter, random) =>
    painter.paintReflective(() => {
      painter.fillOval({ x: 0, y: 0, radius: 6.9, radiusY: 0.45 }, WAKE_COLOR);
      painter.paintTransformed({ y: 4.8, scale: 0.7 }, () => FLAGPOLE.paint(painter, random));
      painter.fillPath('M-5.2 1.3V2L-4.4 2.1L-3.9 2.7H-2.5L-2 2.1L-1.6 2V1.3Z', '#ffc233');
      painter.fillPath('M-4.15 2.1L-3.8 2.55H-2.6L-2.25 2.1Z', '#3f6a8c');
      for (const x of [-0.7, 0.9, 3.5, 4.5])
        painter.paintTransformed({ x, y: 1.1, scale: 0.85 }, () => ROWER.paint(painter, random));
      for (const x of [-2.5, -0.1, 2.3]) painter.fillRect({ x, y: 1, width: 0.2, height: 2.2 }, WHITE);
      paintCabin(painter, { x: -2.5, y: 3.1, widthM: 5 });
      paintCabin(painter, { x: -1.08, y: 4.75, widthM: 2.16 });
      painter.fillRect({ x: -5.7, y: 1.65, width: 11.4, height: 0.1 }, WHITE);
      painter.fillPath('M-6.2 1.2L-5.2 0H5.2L6.2 1.2Z', '#2468b8');
      // prettier-ignore
      painter.strokePoints([[-6.9, 0.2], [-6, 1.2], [6, 1.2], [6.8, 2.6]], 0.24, '#f5823a');
      for (let x = -4.4; x < 5; x += 2.2) {
        painter.fillOval({ x, y: 0.62, radius: 0.33 }, WHITE);
        painter.fillOval({ x, y: 0.62, radius: 0.17 }, '#2468b8');
      }
    }),
};
