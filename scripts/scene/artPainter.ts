import { readFileSync } from 'node:fs';

import type { SkCanvas, SkFont, SkPath } from '@shopify/react-native-skia';
import memoize from 'lodash/memoize';
import sum from 'lodash/sum';

import type { Color } from '../../src/scene/graphics/color';
import { getAmbientLight } from '../../src/scene/graphics/lighting';
import { Painter } from '../../src/scene/graphics/painter';
import { createGradientPaint, type GradientStop } from '../../src/scene/graphics/paints';
import type { SkiaApi } from '../../src/scene/graphics/resources';
import type { Point } from '../../src/scene/graphics/shapes';

const FONT_PATH = '@expo-google-fonts/barlow/800ExtraBold/Barlow_800ExtraBold.ttf';
const FONT_SIZE = 100;
const CAP_HEIGHT_RATIO = 0.7;

const loadFont = memoize((skia: SkiaApi): SkFont => {
  const data = skia.Data.fromBytes(readFileSync(require.resolve(FONT_PATH)));
  return skia.Font(skia.Typeface.MakeFreeTypeFaceFromData(data) ?? undefined, FONT_SIZE);
});

interface Label {
  text: string;
  /** The middle of the capitals. Both default to 0. */
  x?: number;
  y?: number;
  capHeight: number;
  /** Wider text is condensed. */
  maxWidth?: number;
}

/** A painter for baked artwork, where no shape is expensive and polygons may be concave. */
export class ArtPainter extends Painter {
  constructor(canvas: SkCanvas, skia: SkiaApi, isNight: boolean) {
    const tools = { skia, isNight, colorPaint: skia.Paint(), opaquePaint: skia.Paint(), sheets: {} };
    super(canvas, tools, getAmbientLight(isNight));
  }

  fillLabel({ text, x = 0, y = 0, capHeight, maxWidth = Infinity }: Label, color: Color): void {
    const font = loadFont(this.tools.skia);
    const width = sum(font.getGlyphWidths(font.getGlyphIDs(text)));
    const scale = capHeight / (FONT_SIZE * CAP_HEIGHT_RATIO);
    this.paintTransformed(
      { x, y: y - capHeight / 2, scale: Math.min(scale, maxWidth / width), scaleY: -scale },
      () => this.canvas.drawText(text, -width / 2, 0, this.getPaint(color), font),
    );
  }

  /** `pathData` is SVG path data, with y up. */
  fillPath(pathData: string, color: Color): void {
    this.canvas.drawPath(this.parsePath(pathData), this.getPaint(color));
  }

  /** Draws rounded lines through `points`. */
  strokePoints(points: readonly Point[], width: number, color: Color): void {
    points
      .slice(1)
      .forEach((to, index) => this.fillLine({ from: points[index], to, width, isRounded: true }, color));
  }

  /** Fills a polygon with a vertical gradient. */
  fillGradient(corners: readonly Point[], stops: GradientStop[]): void {
    this.flush();
    const paint = createGradientPaint(this.tools.skia, stops, this.light);
    this.canvas.drawPath(this.parsePath(`M${corners.join('L')}Z`), paint);
  }

  private parsePath(pathData: string): SkPath {
    const path = this.tools.skia.Path.MakeFromSVGString(pathData);
    if (!path) throw new SyntaxError(`pathData must be SVG path data, received ${pathData}`);
    return path;
  }
}
