import type { ArtPainter } from '../artPainter';

/** Each runs over the top of a cloud whose base is from x = -56 to 56. */
export const CLOUD_OUTLINES = [
  'L-42 11L-25 13L-12 27L8 30L23 17L40 14',
  'L-46 9L-34 21L-17 24L-4 14L12 18L27 16L38 8',
  'L-40 8L-18 11L-6 20L10 21L20 31L35 27L45 12',
];

export function paintCloud(painter: ArtPainter, outline: string): void {
  painter.paintEmissive(() => {
    painter.fillPath(`M-56 0${outline}L56 0Z`, painter.isNight ? '#5a5aa038' : '#ffffffdc');
    painter.fillPath('M-56 0L56 0L36 -6L-36 -6Z', painter.isNight ? '#5a5aa01a' : '#ffffff74');
  });
}
