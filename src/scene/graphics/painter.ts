import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { type Color, FULL_LIGHT, type Light, toSkiaColor } from './color';
import { HEADLIGHT } from './lighting';
import type { SkiaApi } from './resources';
import { type Box, getQuadMatrix, type Line, type Oval, type Point } from './shapes';
import type { SheetsByName } from './sheets';
import type { Sprite } from './sprite';
import {
  addGlow,
  addPolygon,
  createTriangleBatch,
  drawTriangleBatch,
  type TriangleBatch,
} from './triangleBatch';

const UNIT_SQUARE: Box = { x: 0, y: 0, width: 1, height: 1 };

export interface PainterTools {
  skia: SkiaApi;
  isNight: boolean;
  /** Its colour is set before each use. */
  colorPaint: SkPaint;
  opaquePaint: SkPaint;
  sheets: SheetsByName;
}

interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  /** Defaults to `scale`. */
  scaleY?: number;
  /** Anticlockwise. */
  rotationRad?: number;
}

/** Paints flat artwork in metres, with y up, and multiplies the light into every colour. */
export class Painter {
  readonly isNight: boolean;
  private pendingBatch: TriangleBatch | null = null;
  private currentColor: Color | null = null;

  constructor(
    protected readonly canvas: SkCanvas,
    protected readonly tools: PainterTools,
    protected light: Light,
  ) {
    this.isNight = tools.isNight;
  }

  /** Paints a source of light in its own colours. */
  paintEmissive(paint: () => void): void {
    this.paintInLight(FULL_LIGHT, paint);
  }

  /** Paints something that headlights pick out at night. */
  paintReflective(paint: () => void): void {
    this.paintInLight(this.isNight ? HEADLIGHT : this.light, paint);
  }

  paintInLight(light: Light, paint: () => void): void {
    const previousLight = this.light;
    this.setLight(light);
    paint();
    this.setLight(previousLight);
  }

  /** Scales and rotates what `paint` draws about the origin, then moves it to (`x`, `y`). */
  paintTransformed(transform: Transform, paint: () => void): void {
    const { x = 0, y = 0, scale = 1, scaleY = scale, rotationRad = 0 } = transform;
    const sin = Math.sin(rotationRad);
    const cos = Math.cos(rotationRad);
    this.paintUnderMatrix([scale * cos, -scaleY * sin, x, scale * sin, scaleY * cos, y, 0, 0, 1], paint);
  }

  fillRect(box: Box, color: Color): void {
    this.canvas.drawRect(box, this.getPaint(color));
  }

  /** `corners` are those of a convex quadrilateral, in order. */
  fillQuad(corners: readonly Point[], color: Color): void {
    this.paintUnderMatrix(getQuadMatrix(corners), () => this.fillRect(UNIT_SQUARE, color));
  }

  fillLine({ from, to, width, isRounded }: Line, color: Color): void {
    const deltaX = to[0] - from[0];
    const deltaY = to[1] - from[1];
    const length = Math.hypot(deltaX, deltaY);
    const radius = width / 2;
    this.paintTransformed({ x: from[0], y: from[1], rotationRad: Math.atan2(deltaY, deltaX) }, () => {
      if (isRounded)
        this.fillRoundRect({ x: -radius, y: -radius, width: length + width, height: width, radius }, color);
      else this.fillRect({ x: 0, y: -radius, width: length, height: width }, color);
    });
  }

  /** Fills a convex polygon of any size, without anti-aliasing. */
  fillArea(corners: readonly Point[], color: Color): void {
    const points = corners.map((corner) => ({ x: corner[0], y: corner[1] }));
    addPolygon((this.pendingBatch ??= createTriangleBatch()), points, toSkiaColor(color, this.light));
  }

  /** Fills an oval that fades out towards its rim: a pool of light or a soft shadow. It ignores the light. */
  fillGlow(oval: Oval, color: Color): void {
    addGlow((this.pendingBatch ??= createTriangleBatch()), oval, toSkiaColor(color));
  }

  /** Under perspective, each call is a GPU draw of its own. */
  fillRoundRect({ radius, ...rect }: Box & { radius: number }, color: Color): void {
    this.canvas.drawRRect({ rect, rx: radius, ry: radius }, this.getPaint(color));
  }

  /** Under perspective, each call is a GPU draw of its own. */
  fillOval({ x, y, radius, radiusY = radius }: Oval, color: Color): void {
    const bounds = { x: x - radius, y: y - radiusY, width: 2 * radius, height: 2 * radiusY };
    this.canvas.drawOval(bounds, this.getPaint(color));
  }

  /** Under perspective, each call is a GPU draw of its own, and `corners` must be convex. */
  fillPolygon(corners: readonly Point[], color: Color): void {
    const points = corners.map(([x, y]) => ({ x, y }));
    const path = this.tools.skia.Path.Polygon(points, true);
    this.canvas.drawPath(path, this.getPaint(color));
    path.dispose();
  }

  /** Draws baked artwork, such as lettering, into the plane. */
  drawDecal({ sheetName, bounds, source }: Sprite, transform: Transform = {}): void {
    const sheet = this.tools.sheets[sheetName];
    if (!sheet) return;
    sheet.idleSweepCount = 0;
    const scale = bounds.width / source.width;
    const scaleY = -bounds.height / source.height;
    const x = bounds.x - source.x * scale;
    const y = bounds.y + bounds.height - source.y * scaleY;
    this.paintTransformed(transform, () => {
      this.canvas.concat([scale, 0, x, 0, scaleY, y, 0, 0, 1]);
      this.canvas.drawRect(source, sheet.decalPaint);
    });
  }

  /** Draws the areas and glows that have been collected. The owner of the canvas calls it last. */
  flush(): void {
    if (!this.pendingBatch) return;
    drawTriangleBatch(this.canvas, this.pendingBatch, {
      skia: this.tools.skia,
      paint: this.tools.opaquePaint,
    });
    this.pendingBatch = null;
  }

  protected getPaint(color: Color): SkPaint {
    this.flush();
    if (color !== this.currentColor) this.tools.colorPaint.setColor(toSkiaColor(color, this.light));
    this.currentColor = color;
    return this.tools.colorPaint;
  }

  private setLight(light: Light): void {
    this.light = light;
    this.currentColor = null;
  }

  private paintUnderMatrix(matrix: number[], paint: () => void): void {
    this.flush();
    this.canvas.save();
    this.canvas.concat(matrix);
    paint();
    this.flush();
    this.canvas.restore();
  }
}
