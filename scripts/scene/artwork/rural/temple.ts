// The parts of traditional gates and pagodas, seen from the front.
import type { Point } from '../../../../src/scene/graphics/shapes';
import type { ArtPainter } from '../../artPainter';

export const TEMPLE_COLORS = { wall: '#f3d79a', trim: '#fff3d8', lacquer: '#b5332b', gold: '#ffd968' };

/** Paints a tiled roof with upturned corners. (`x`, `y`) is the middle of its eaves. */
export function paintCurvedRoof(
  painter: ArtPainter,
  { x = 0, y, widthM, riseM }: { x?: number; y: number; widthM: number; riseM: number },
): void {
  painter.paintTransformed({ x, y, scale: widthM / 2, scaleY: riseM }, () => {
    painter.fillPath('M-1 0.5Q-0.9 -0.14 -0.62 -0.14H0.62Q0.9 -0.14 1 0.5L0.6 0.2H-0.6Z', '#8a3a2c');
    painter.fillPath(
      'M-1 0.55Q-0.88 0 -0.6 0H0.6Q0.88 0 1 0.55Q0.72 0.2 0.52 1H-0.52Q-0.72 0.2 -1 0.55Z',
      '#dc6a42',
    );
    for (let tileX = -0.6; tileX < 0.65; tileX += 0.15) {
      painter.fillPath(`M${tileX - 0.016} 0h0.032L${tileX * 0.78 + 0.012} 1h-0.024Z`, '#bd5236');
    }
    painter.fillPath(
      'M-0.62 1.36Q-0.6 0.92 -0.5 0.92H0.5Q0.6 0.92 0.62 1.36Q0.54 1.08 0.44 1.08H-0.44Q-0.54 1.08 -0.62 1.36Z',
      TEMPLE_COLORS.trim,
    );
  });
}

/** Paints a wall that stands on (`x`, 0), with an open arch through it. */
export function paintArchedWall(
  painter: ArtPainter,
  { x = 0, widthM, heightM, archM }: { x?: number; widthM: number; heightM: number; archM: number },
): void {
  const getArch = (radiusM: number) =>
    `H${radiusM}V${archM}A${radiusM} ${radiusM} 0 0 1 ${-radiusM} ${archM}V0Z`;
  const radiusM = widthM * 0.28;
  const rimM = radiusM + 0.2;
  painter.paintTransformed({ x }, () => {
    painter.fillPath(`M${-widthM / 2} 0V${heightM}h${widthM}V0${getArch(radiusM + 0.1)}`, TEMPLE_COLORS.wall);
    painter.fillPath(
      `M${-rimM} 0V${archM}A${rimM} ${rimM} 0 0 0 ${rimM} ${archM}V0${getArch(radiusM)}`,
      '#c4694a',
    );
    painter.fillRect({ x: -widthM / 2, y: heightM - 0.35, width: widthM, height: 0.35 }, '#2b2a6630');
  });
}

export function paintPillar(painter: ArtPainter, x: number, heightM: number): void {
  const { trim, lacquer, gold } = TEMPLE_COLORS;
  painter.fillRect({ x: x - 0.3, y: 0, width: 0.6, height: heightM }, trim);
  painter.fillRect({ x: x - 0.14, y: 0.8, width: 0.28, height: heightM - 1.4 }, lacquer);
  for (let y = 1.1; y < heightM - 0.8; y += 0.42) painter.fillOval({ x, y, radius: 0.08 }, gold);
  for (const y of [0, heightM - 0.1])
    painter.fillRect({ x: x - 0.4, y, width: 0.8, height: 0.24 }, '#c9ab84');
  painter.fillPath(`M${x} ${heightM + 0.1}q0.5 0.15 0 0.7q-0.5 -0.55 0 -0.7Z`, trim);
}

export function paintNameBoard(
  painter: ArtPainter,
  text: string,
  { y, widthM }: { y: number; widthM: number },
): void {
  painter.fillRect({ x: -widthM / 2, y: y - 0.36, width: widthM, height: 0.8 }, TEMPLE_COLORS.lacquer);
  painter.paintEmissive(() =>
    painter.fillLabel({ text, y, capHeight: 0.38, maxWidth: widthM - 0.3 }, TEMPLE_COLORS.gold),
  );
}

export function paintRedLantern(painter: ArtPainter, [x, y]: Point): void {
  if (painter.isNight) painter.fillGlow({ x, y, radius: 0.9 }, '#ff9a50b0');
  painter.paintEmissive(() => {
    painter.fillRect({ x: x - 0.04, y: y - 0.45, width: 0.08, height: 0.85 }, TEMPLE_COLORS.gold);
    painter.fillOval({ x, y, radius: 0.24, radiusY: 0.28 }, '#f0483a');
  });
}
