import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';
import {
  paintArchedWall,
  paintCurvedRoof,
  paintNameBoard,
  paintPillar,
  paintRedLantern,
  TEMPLE_COLORS,
} from '../rural/temple';

const TOWER = { tierCount: 7, tierM: 1.95, baseWidthM: 4, taperM: 0.34 };

function paintWindow(painter: ArtPainter, y: number): void {
  painter.paintEmissive(() =>
    painter.fillPath(
      `M-0.32 ${y}v0.55a0.32 0.32 0 0 0 0.64 0v-0.55Z`,
      painter.isNight ? '#ffcf78' : '#7a3a30',
    ),
  );
}

export const PAGODA_TOWER: SpriteArtwork = {
  bounds: { x: -3, y: 0, width: 6, height: 17 },
  pixelsPerM: 21,
  paint: (painter) =>
    painter.paintReflective(() => {
      const { tierCount, tierM, baseWidthM, taperM } = TOWER;
      painter.fillPath(
        'M-0.3 15Q-0.6 15.6 -0.14 15.9Q-0.3 16.2 0 16.95Q0.3 16.2 0.14 15.9Q0.6 15.6 0.3 15Z',
        TEMPLE_COLORS.gold,
      );
      for (let tier = tierCount - 1; tier >= 0; tier--) {
        const width = baseWidthM - tier * taperM;
        const y = 0.8 + tier * tierM;
        painter.fillRect({ x: -width / 2, y, width, height: tierM }, TEMPLE_COLORS.wall);
        painter.fillRect({ x: width / 4, y, width: width / 4, height: tierM }, '#d9ae7c');
        paintWindow(painter, y + 0.75);
        paintCurvedRoof(painter, { y: y + tierM, widthM: width + 1.9, riseM: 0.62 });
      }
      painter.fillPath('M-2.7 0H2.7L2.3 0.85H-2.3Z', '#c9bba8');
    }),
};

/** The three-arched gate of a pagoda. */
export const PAGODA_GATE: SpriteArtwork = {
  bounds: { x: -4.9, y: 0, width: 9.8, height: 7.8 },
  pixelsPerM: 28,
  paint: (painter) =>
    painter.paintReflective(() => {
      for (const sign of [-1, 1]) {
        paintArchedWall(painter, { x: sign * 2.9, widthM: 2.4, heightM: 3, archM: 1.5 });
        paintCurvedRoof(painter, { x: sign * 2.9, y: 3, widthM: 3.6, riseM: 0.8 });
        paintPillar(painter, sign * 4.4, 2.7);
      }
      painter.fillRect({ x: -1.1, y: 5, width: 2.2, height: 1.5 }, TEMPLE_COLORS.wall);
      paintWindow(painter, 5.4);
      paintCurvedRoof(painter, { y: 6.5, widthM: 4, riseM: 0.9 });
      paintArchedWall(painter, { widthM: 3.6, heightM: 4.5, archM: 1.9 });
      paintNameBoard(painter, 'CHÙA AN LẠC', { y: 3.62, widthM: 3 });
      paintCurvedRoof(painter, { y: 4.5, widthM: 5.4, riseM: 0.85 });
      for (const x of [-1.55, 1.55]) paintRedLantern(painter, [x, 2.6]);
    }),
};
