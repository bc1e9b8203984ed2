import { type Color, mixColors } from '../../../../src/scene/graphics/color';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';
import { createVillager } from '../rural/farmers';

function paintProduce(painter: ArtPainter, color: Color): void {
  [0, -0.13, 0.13, -0.25, 0.25, 0].forEach((x, index) =>
    painter.fillOval(
      { x, y: 0.52 - Math.min(2, Math.ceil(index / 2)) * 0.13, radius: 0.13 },
      mixColors(color, '#ffffff', (index % 3) * 0.12),
    ),
  );
  painter.fillPath('M-0.42 0.24H0.42L0.3 0H-0.3Z', '#c9985c');
}

export function createProduceStall({ canopy, produce }: { canopy: Color; produce: Color[] }): SpriteArtwork {
  const vendor = createVillager(produce[0], 170);
  return {
    bounds: { x: -1.7, y: -0.25, width: 3.4, height: 3.35 },
    pixelsPerM: 42,
    paint(painter, random) {
      if (painter.isNight) painter.fillGlow({ x: 0, y: 1.6, radius: 1.5 }, '#ffc477d0');
      painter.paintTransformed({ x: 0.45, y: 0.12 }, () => vendor.paint(painter, random));
      painter.paintReflective(() => {
        for (const x of [-1.5, 1.44]) painter.fillRect({ x, y: 0, width: 0.06, height: 2.5 }, '#86604a');
        painter.fillPath('M-1.68 2.25H1.68V2.45L1.3 3.05H-1.3L-1.68 2.45Z', canopy);
        for (const x of [-1.2, -0.24, 0.72])
          painter.fillPath(`M${x} 2.25h0.48v0.2L${(x + 0.48) * 0.77} 3.05h-0.37L${x} 2.45Z`, '#fff6e4');
        painter.fillRect({ x: -1.68, y: 2.25, width: 3.36, height: 0.2 }, '#2b2a6628');
        painter.fillRect({ x: -1.4, y: 0.05, width: 2.8, height: 0.6 }, '#a06c48');
        produce.forEach((color, index) => {
          painter.paintTransformed({ x: (index - 1) * 0.92, y: 0.62 }, () => paintProduce(painter, color));
          painter.paintTransformed({ x: ((index + 1) % 3) - 1, y: -0.2 }, () => paintProduce(painter, color));
        });
      });
    },
  };
}
