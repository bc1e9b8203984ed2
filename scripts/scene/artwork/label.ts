import type { Color } from '../../../src/scene/graphics/color';
import type { SpriteArtwork } from '../types';

interface LabelOptions {
  widthM: number;
  capHeightM: number;
  color: Color;
  pixelsPerM: number;
}

/** Returns lettering that is centred on its anchor and stays bright at night, for use as a decal. */
export function createLabel(
  text: string,
  { widthM, capHeightM, color, pixelsPerM }: LabelOptions,
): SpriteArtwork {
  return {
    // Leaves room for stacked tone marks above and a dot below.
    bounds: { x: -widthM / 2, y: -capHeightM * 0.9, width: widthM, height: capHeightM * 2.1 },
    pixelsPerM,
    paint: (painter) =>
      painter.paintEmissive(() =>
        painter.fillLabel({ text, capHeight: capHeightM, maxWidth: widthM * 0.9 }, color),
      ),
  };
}
