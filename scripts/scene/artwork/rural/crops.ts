import { pickItem, pickNumber, type Random } from '../../../../src/content/random';
import type { Color } from '../../../../src/scene/graphics/color';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';

interface Tuft {
  heightM: number;
  /** From the back blades to the front ones. */
  colors: [Color, Color];
  grainColor?: Color;
}

function paintTuft(painter: ArtPainter, random: Random, { heightM, colors, grainColor }: Tuft): void {
  painter.paintTransformed({ scale: heightM * pickNumber(random, 0.8, 1) }, () =>
    [0.5, -0.5, 0.05, 0.27, -0.24].forEach((tipX, index) => {
      const tipY = 1 - Math.abs(tipX) * 0.6;
      painter.fillPath(`M-0.09 0Q-0.1 0.5 ${tipX} ${tipY}Q0.1 0.45 0.09 0Z`, colors[index < 3 ? 0 : 1]);
      if (!grainColor || index < 3) return;
      const ear = { from: [tipX * 0.8, tipY], to: [tipX * 1.5, tipY - 0.13] } as const;
      painter.fillLine({ ...ear, width: 0.1, isRounded: true }, grainColor);
    }),
  );
}

export function createTuftRow(row: Tuft & { tuftCount: number; spacingM: number }): SpriteArtwork {
  const { tuftCount, spacingM, heightM } = row;
  const spanM = (tuftCount - 1) * spacingM;
  return {
    bounds: { x: -spanM / 2 - 0.6 * heightM, y: -0.1, width: spanM + 1.2 * heightM, height: heightM + 0.2 },
    pixelsPerM: 42,
    paint(painter, random) {
      for (let index = 0; index < tuftCount; index++) {
        const position = { x: index * spacingM - spanM / 2, y: pickNumber(random, -0.08, 0.08) };
        painter.paintTransformed(position, () => paintTuft(painter, random, row));
      }
    },
  };
}

function paintLotusFlower(painter: ArtPainter): void {
  painter.fillRect({ x: -0.015, y: -0.5, width: 0.03, height: 0.5 }, '#3f8f55');
  for (const rotationRad of [-1.1, 1.1, -0.55, 0.55, 0]) {
    painter.paintTransformed({ rotationRad }, () =>
      painter.fillPath(
        'M0 0Q0.18 0.17 0 0.38Q-0.18 0.17 0 0Z',
        Math.abs(rotationRad) === 0.55 ? '#ffc4d8' : '#f56fa1',
      ),
    );
  }
}

export function createLotus(flowerXs: number[]): SpriteArtwork {
  return {
    bounds: { x: -2.1, y: -0.45, width: 4.2, height: 1.7 },
    pixelsPerM: 42,
    paint(painter, random) {
      for (let y = 0.5; y > -0.25; y -= 0.05) {
        const radius = pickNumber(random, 0.32, 0.5);
        const pad = { x: pickNumber(random, -1.55, 1.55), y, radius, radiusY: radius * 0.33 };
        painter.fillOval({ ...pad, y: y - 0.04 }, '#237a5c');
        painter.fillOval(pad, pickItem(random, ['#4fae6a', '#72c470', '#96d47c']));
      }
      for (const x of flowerXs) {
        painter.paintTransformed({ x, y: pickNumber(random, 0.4, 0.85) }, () =>
          painter.paintReflective(() => paintLotusFlower(painter)),
        );
      }
    },
  };
}

export const HAYSTACK: SpriteArtwork = {
  bounds: { x: -1.5, y: -0.3, width: 3.3, height: 3.5 },
  pixelsPerM: 40,
  paint(painter) {
    painter.fillOval({ x: 0.25, y: 0, radius: 1.5, radiusY: 0.28 }, '#22204430');
    painter.fillRect({ x: -0.04, y: 2.4, width: 0.08, height: 0.75 }, '#86604a');
    painter.fillPath('M-1.1 0Q0 -0.3 1.1 0L1.25 1H-1.25Z', '#c8963c');
    painter.fillPath(
      'M-1.42 0.7Q-1.25 2.2 0 2.7Q1.25 2.2 1.42 0.7L1 0.8L0.7 0.55L0.25 0.72L-0.2 0.5L-0.6 0.72L-1 0.56Z',
      '#f2c85a',
    );
    painter.fillPath('M0 2.7Q1.25 2.2 1.42 0.7L1 0.8L0.7 0.55L0.45 0.65Q0.6 1.9 0 2.7Z', '#dba846');
    painter.fillPath(
      'M-0.92 1.85Q-0.6 2.5 0 2.75Q0.6 2.5 0.92 1.85L0.5 1.95L0.2 1.72L-0.15 1.92L-0.5 1.72Z',
      '#fbdf84',
    );
  },
};
