import type { SkColor, SkPoint } from '@shopify/react-native-skia';

import type { Frame } from '../frame';
import { type Color, FULL_LIGHT, toSkiaColor } from '../graphics/color';
import { getAmbientLight } from '../graphics/lighting';
import { selectOpacityPaint } from '../graphics/paints';
import {
  addPolygon,
  createTriangleBatch,
  drawTriangleBatch,
  type TriangleBatch,
} from '../graphics/triangleBatch';
import { interpolate } from '../interpolation';
import { CAMERA_HEIGHT_M, FOCAL_LENGTH, NEAR_DEPTH_M } from '../viewport';
import type { Projection } from './prop';
import { getDotProduct, getFaceNormal, getShade, type Vector } from './vector';

/** A flat-coloured polygon of a mesh. */
export interface Facet {
  corners: readonly Vector[];
  normalX: number;
  normalZ: number;
  /** The camera sees the facet where `normalX * x + normalZ * z` exceeds this. */
  minFacingM: number;
  dayColor: SkColor;
  nightColor: SkColor;
}

interface FacetOptions {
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
    normalX: normal[0],
    normalZ: normal[2],
    minFacingM: getDotProduct(normal, corners[0]) - normal[1] * CAMERA_HEIGHT_M,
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

/** What is kept between frames. `batch` refers to the objects in `points`, which are moved in place. */
interface MeshCache {
  /** The distinct corners of the visible facets. */
  vertices: Vector[];
  points: { x: number; y: number }[];
  isFacetVisible: boolean[];
  batch: TriangleBatch | null;
  /** No facet turns towards or away from a camera within `rangeM` of this position. */
  culledAt: { x: number; z: number; rangeM: number };
}

// A model may outlive its scene, and a batch holds the colours of one time of day.
const dayCaches = new WeakMap<Facet[], MeshCache>();
const nightCaches = new WeakMap<Facet[], MeshCache>();

function getMeshCache(facets: Facet[], isNight: boolean): MeshCache {
  const cacheByFacets = isNight ? nightCaches : dayCaches;
  let cache = cacheByFacets.get(facets);
  if (!cache) {
    cache = {
      vertices: [],
      points: [],
      isFacetVisible: [],
      batch: null,
      culledAt: { x: 0, z: 0, rangeM: 0 },
    };
    cacheByFacets.set(facets, cache);
  }
  return cache;
}

function cullBackFacets(cache: MeshCache, facets: Facet[], cameraX: number, cameraZ: number): void {
  const { isFacetVisible, culledAt } = cache;
  if (Math.hypot(cameraX - culledAt.x, cameraZ - culledAt.z) < culledAt.rangeM) return;
  let rangeM = Infinity;
  for (let index = 0; index < facets.length; index++) {
    const { normalX, normalZ, minFacingM } = facets[index];
    const facingM = normalX * cameraX + normalZ * cameraZ - minFacingM;
    const isVisible = facingM > 0;
    const distanceM = isVisible ? facingM : -facingM;
    if (distanceM < rangeM) rangeM = distanceM;
    if (isVisible === isFacetVisible[index]) continue;
    isFacetVisible[index] = isVisible;
    cache.batch = null;
  }
  cache.culledAt = { x: cameraX, z: cameraZ, rangeM };
}

/** Empties the cache's vertices, and returns a function that adds each distinct corner once. */
function createPointLookup(cache: MeshCache): (corner: Vector) => SkPoint {
  cache.vertices = [];
  cache.points = [];
  return (corner) => {
    const { vertices, points } = cache;
    const { 0: x, 1: y, 2: z } = corner;
    for (let index = vertices.length - 1; index >= 0; index--) {
      const vertex = vertices[index];
      if (vertex[0] === x && vertex[1] === y && vertex[2] === z) return points[index];
    }
    const point = { x: 0, y: 0 };
    vertices.push(corner);
    points.push(point);
    return point;
  };
}

/** Moves `points` to the screen positions of `vertices`. Returns false if the near plane cuts the mesh. */
function projectVertices(
  { vertices, points }: MeshCache,
  { rightM, depthM }: Projection,
  sin: number,
  cos: number,
): boolean {
  for (let index = 0; index < vertices.length; index++) {
    const { 0: x, 1: y, 2: z } = vertices[index];
    const vertexDepthM = depthM - x * sin + z * cos;
    if (vertexDepthM < NEAR_DEPTH_M) return false;
    const unitsPerM = FOCAL_LENGTH / vertexDepthM;
    const point = points[index];
    point.x = (rightM + x * cos + z * sin) * unitsPerM;
    point.y = (CAMERA_HEIGHT_M - y) * unitsPerM;
  }
  return true;
}

/** Draws the facets that face the camera, in order, in one call and without anti-aliasing. */
export function drawFacets(
  { canvas, resources }: Frame,
  facets: Facet[],
  projection: Projection,
  opacity = 1,
): void {
  const { rightM, depthM, yawRad } = projection;
  const sin = Math.sin(yawRad);
  const cos = Math.cos(yawRad);
  const cache = getMeshCache(facets, resources.isNight);
  const createBatch = (getOutline: (corners: readonly Vector[]) => SkPoint[]) => {
    const batch = createTriangleBatch();
    facets.forEach(({ corners, dayColor, nightColor }, index) => {
      if (cache.isFacetVisible[index])
        addPolygon(batch, getOutline(corners), resources.isNight ? nightColor : dayColor);
    });
    return batch;
  };
  cullBackFacets(cache, facets, depthM * sin - rightM * cos, -rightM * sin - depthM * cos);
  if (!cache.batch) {
    const getPoint = createPointLookup(cache);
    cache.batch = createBatch((corners) => corners.map(getPoint));
  }
  const batch = projectVertices(cache, projection, sin, cos)
    ? cache.batch
    : createBatch((corners) => projectOutline(corners, projection, sin, cos));
  drawTriangleBatch(canvas, batch, resources, selectOpacityPaint(resources.opacityPaints, opacity));
}
