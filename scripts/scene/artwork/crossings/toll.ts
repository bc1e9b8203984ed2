import { LANDMARK_COLORS } from '../../../../src/scene/landmarks/parts/palette';
import type { ArtPainter } from '../../artPainter';
import type { SheetArtwork, SpriteArtwork } from '../../types';
import { createCaption } from '../caption';
import { SKIN_COLOR } from '../person';

const { white, gold, black, blue } = LANDMARK_COLORS;

/** The board hangs from its anchor. */
function createLaneBoard(widthM: number, paintContent: (painter: ArtPainter) => void): SpriteArtwork {
  return {
    bounds: { x: -widthM / 2 - 0.05, y: -1.05, width: widthM + 0.1, height: 1.05 },
    pixelsPerM: 64,
    paint: (painter) =>
      painter.paintEmissive(() => {
        for (const x of [-widthM / 3, widthM / 3])
          painter.fillRect({ x: x - 0.04, y: -0.2, width: 0.08, height: 0.2 }, black);
        painter.fillRoundRect({ x: -widthM / 2, y: -1, width: widthM, height: 0.86, radius: 0.12 }, black);
        painter.paintTransformed({ y: -0.57 }, () => paintContent(painter));
      }),
  };
}

function createOpenLaneBoard(text: string, color: string): SpriteArtwork {
  return createLaneBoard(2.6, (painter) => {
    painter.fillPath('M-0.96 0.3h0.2v-0.28h0.2l-0.3 -0.34l-0.3 0.34h0.2Z', '#2df59a');
    painter.fillLabel({ text, x: 0.35, y: -0.04, capHeight: 0.4, maxWidth: 1.6 }, color);
  });
}

const tollAttendant: SpriteArtwork = {
  bounds: { x: -0.3, y: 0, width: 0.6, height: 0.8 },
  pixelsPerM: 110,
  paint: (painter) =>
    painter.paintEmissive(() => {
      painter.fillRoundRect({ x: -0.24, y: -0.2, width: 0.48, height: 0.55, radius: 0.16 }, white);
      painter.fillRect({ x: -0.03, y: 0.05, width: 0.06, height: 0.28 }, blue);
      painter.fillOval({ x: 0, y: 0.49, radius: 0.16 }, black);
      painter.fillOval({ x: 0, y: 0.46, radius: 0.13 }, SKIN_COLOR);
      painter.fillPath('M-0.18 0.53Q-0.16 0.72 0 0.72T0.18 0.53Z', blue);
    }),
};

export const TOLL_ARTWORK = {
  tollCaption: createCaption('TRẠM THU PHÍ', { pixelsPerM: 44 }),
  carLaneBoard: createOpenLaneBoard('Ô TÔ', white),
  lorryLaneBoard: createOpenLaneBoard('XE TẢI', gold),
  motorbikeLaneBoard: createOpenLaneBoard('XE MÁY', gold),
  closedLaneBoard: createLaneBoard(1, (painter) => {
    for (const y of [-0.22, 0.22])
      painter.fillLine({ from: [-0.22, y], to: [0.22, -y], width: 0.14, isRounded: true }, '#ff4b40');
  }),
  tollAttendant,
} satisfies SheetArtwork;
