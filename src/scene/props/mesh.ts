import type { SkColor, SkPoint } from '@shopify/react-native-skia';

import type { Frame } from '../frame';
import { type Color, FULL_LIGHT, toSkiaColor } from '../graphics/color';
import { getAmbientLight } from '../graphics/lighting';
import { addPolygon, createTriangleBatch, drawTriangleBatch } from '../graphics/triangleBatch';
import { interpolate } from '../interpolation';
import { CAMERA_HEIGHT_M, FOCAL_LENGTH, NEAR_DEPTH_M } from '../viewport';
import type { Projection } from './prop';
import { getDotProduct, getFaceNormal, getShade, type Vector } from './vector';

/** A flat-coloured polygon of a mesh. */
export interface Facet {
  corners: readonly Vector[];
  normal: Vector;
  /** The facet's distance from the model's origin, along `normal`. */
  offsetM: number;
  dayColor: SkColor;
  nightColor: SkColor;
}

export interface FacetOptions {
  /** Defaults to the shade of the facet's normal. */
  shade?: number;
  isEmissive?: boolean;
}

/** `corners` form a convex polygon that runs anticlockwise seen from its front. */
export function createFacet(corners: readonly Vector[], color: Color, options: FacetOptions = {}): Facet {
  const normal = getFaceNormal(corners);
  const { shade = getShade(normal), isEmissive } = options;
  const getColor = (isNight: boolean) =>
    toSkiaColor(color, isEmissive ? FULL_LIGHT : getAmbientLight(isNight, shade));
  return {
    corners,
    normal,
    offsetM: getDotProduct(normal, corners[0]),
    dayColor: getColor(false),
    nightColor: getColor(true),
  };
}

/** Returns the screen outline of the part of `corners` that is beyond the near plane. */
function projectOutline(
  corners: readonly Vector[],
  projection: Projection,
  sin: number,
  cos: number,
): SkPoint[] {
  const outline: SkPoint[] = [];
  let previousX = 0;
  let previousY = 0;
  let previousDepthM = 0;
  for (let index = -1; index < corners.length; index++) {
    const corner = corners[index < 0 ? corners.length - 1 : index];
    const x = FOCAL_LENGTH * (projection.rightM + corner[0] * cos + corner[2] * sin);
    const y = FOCAL_LENGTH * (CAMERA_HEIGHT_M - corner[1]);
    const depthM = projection.depthM - corner[0] * sin + corner[2] * cos;
    if (index >= 0) {
      const isVisible = depthM >= NEAR_DEPTH_M;
      if (isVisible !== previousDepthM >= NEAR_DEPTH_M) {
        const ratio = (NEAR_DEPTH_M - previousDepthM) / (depthM - previousDepthM);
        outline.push({
          x: interpolate(previousX, x, ratio) / NEAR_DEPTH_M,
          y: interpolate(previousY, y, ratio) / NEAR_DEPTH_M,
        });
      }
      if (isVisible) outline.push({ x: x / depthM, y: y / depthM });
    }
    previousX = x;
    previousY = y;
    previousDepthM = depthM;
  }
  return outline;
}

/** Draws the facets that face the camera, in order, in one call and without anti-aliasing. */
export function drawFacets(frame: Frame, facets: Facet[], projection: Projection): void {
  const { rightM, depthM, yawRad } = projection;
  const { isNight } = frame.resources;
  const sin = Math.sin(yawRad);
  const cos = Math.cos(yawRad);
  const camera: Vector = [depthM * sin - rightM * cos, CAMERA_HEIGHT_M, -rightM * sin - depthM * cos];
  const batch = createTriangleBatch();
  for (let index = 0; index < facets.length; index++) {
    const facet = facets[index];
    if (getDotProduct(facet.normal, camera) <= facet.offsetM) continue;
    addPolygon(
      batch,
      projectOutline(facet.corners, projection, sin, cos),
      isNight ? facet.nightColor : facet.dayColor,
    );
  }
  drawTriangleBatch(frame.canvas, batch, frame.resources);
}
