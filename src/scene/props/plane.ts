import meanBy from 'lodash/meanBy';

import type { Color } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import { type Artwork, PICTURE_OFFSET_M } from '../graphics/resources';
import type { Point } from '../graphics/shapes';
import { CAMERA_HEIGHT_M } from '../viewport';
import {
  getCrossProduct,
  getDotProduct,
  getFaceNormal,
  getShade,
  normalizeVector,
  RIGHT,
  subtractVectors,
  UP,
  type Vector,
} from './vector';

// Neighbouring faces overlap by this much, which hides the seam between their anti-aliased edges.
const FACE_OUTSET_M = 0.014;

/** Seen from the plane's front, `xAxis` points right and `yAxis` up. The default faces -z. */
interface PlaneBasis {
  origin: Vector;
  xAxis?: Vector;
  yAxis?: Vector;
}

export interface PlaneVisibility {
  isTwoSided?: boolean;
  /** The range of the model's depth in which the plane is drawn, for levels of detail. */
  minDepthM?: number;
  maxDepthM?: number;
  isDecoration?: boolean;
}

export interface PlaneOptions extends PlaneBasis, PlaneVisibility {
  /** Defaults to the shade of the plane's normal. */
  shade?: number;
}

/** Flat artwork at a position in a model. The vectors are unpacked because a turn reads them every frame. */
export interface Plane extends Required<Omit<PlaneVisibility, 'isTwoSided'>> {
  artwork: Artwork;
  originX: number;
  originY: number;
  originZ: number;
  xAxisX: number;
  xAxisY: number;
  xAxisZ: number;
  yAxisX: number;
  yAxisY: number;
  yAxisZ: number;
  normalX: number;
  normalZ: number;
  /** The camera sees the plane where `normalX * x + normalZ * z` exceeds this. */
  minFacingM: number;
}

/** Positions existing artwork without recording it again, so an animation may call it every frame. */
export function placeArtwork(artwork: Artwork, options: PlaneBasis & PlaneVisibility): Plane {
  const { origin, xAxis = RIGHT, yAxis = UP } = options;
  const normal = getCrossProduct(yAxis, xAxis);
  return {
    artwork,
    minDepthM: options.minDepthM ?? -Infinity,
    maxDepthM: options.maxDepthM ?? Infinity,
    isDecoration: options.isDecoration ?? false,
    originX: origin[0] - PICTURE_OFFSET_M * (xAxis[0] + yAxis[0]),
    originY: origin[1] - PICTURE_OFFSET_M * (xAxis[1] + yAxis[1]),
    originZ: origin[2] - PICTURE_OFFSET_M * (xAxis[2] + yAxis[2]),
    xAxisX: xAxis[0],
    xAxisY: xAxis[1],
    xAxisZ: xAxis[2],
    yAxisX: yAxis[0],
    yAxisY: yAxis[1],
    yAxisZ: yAxis[2],
    normalX: normal[0],
    normalZ: normal[2],
    minFacingM: options.isTwoSided ? -Infinity : getDotProduct(normal, origin) - normal[1] * CAMERA_HEIGHT_M,
  };
}

export function createPlane(options: PlaneOptions, paint: Artwork['paint']): Plane {
  const { xAxis = RIGHT, yAxis = UP, shade = getShade(getCrossProduct(yAxis, xAxis)) } = options;
  return placeArtwork({ paint, shade }, options);
}

export interface FaceOptions extends PlaneVisibility {
  color: Color;
  shade?: number;
  /** Headlights pick it out at night. */
  isReflective?: boolean;
  /** Paints over the face. `outline` holds its corners; the origin is the middle of the first edge. */
  decorate?(painter: Painter, outline: Point[]): void;
}

function fillOutline(painter: Painter, outline: Point[], color: Color): void {
  const centerX = meanBy(outline, ([x]) => x);
  const centerY = meanBy(outline, ([, y]) => y);
  const outset = outline.map(([x, y]): Point => [
    x + Math.sign(x - centerX) * FACE_OUTSET_M,
    y + Math.sign(y - centerY) * FACE_OUTSET_M,
  ]);
  if (outset.length === 4) painter.fillQuad(outset, color);
  else painter.fillPolygon(outset, color);
}

/** Returns a filled plane through `corners`, a convex polygon that runs anticlockwise seen from its front. */
export function createFace(corners: readonly Vector[], options: FaceOptions): Plane {
  const [first, second] = corners;
  const xAxis = normalizeVector(subtractVectors(second, first));
  const yAxis = getCrossProduct(xAxis, getFaceNormal(corners));
  const origin: Vector = [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2, (first[2] + second[2]) / 2];
  return createPlane({ ...options, origin, xAxis, yAxis }, (painter) => {
    const outline = corners.map((corner): Point => {
      const offset = subtractVectors(corner, origin);
      return [getDotProduct(offset, xAxis), getDotProduct(offset, yAxis)];
    });
    const paint = () => {
      fillOutline(painter, outline, options.color);
      options.decorate?.(painter, outline);
    };
    if (options.isReflective) painter.paintReflective(paint);
    else paint();
  });
}
