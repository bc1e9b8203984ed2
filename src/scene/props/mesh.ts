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

const HASH_FACTOR = 131;
// A facet that turns towards the camera within this ratio of its distance is still thinner than a pixel.
const MIN_CULLING_RANGE_RATIO = 0.02;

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

/** `x` and `y` are its position on the screen, and are updated in place. */
interface Vertex {
  x: number;
  y: number;
  modelX: number;
  belowCameraM: number;
  modelZ: number;
}

/** What is kept between frames. */
interface MeshCache {
  facets: Facet[];
  isNight: boolean;
  /** The distinct corners of the visible facets. They are the points of `batch`. */
  vertices: Vertex[];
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
      facets,
      isNight,
      vertices: [],
      isFacetVisible: [],
      batch: null,
      culledAt: { x: 0, z: 0, rangeM: 0 },
    };
    cacheByFacets.set(facets, cache);
  }
  return cache;
}

function cullBackFacets(cache: MeshCache, cameraX: number, cameraZ: number): void {
  const { facets, isFacetVisible, culledAt } = cache;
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
  const minRangeM = MIN_CULLING_RANGE_RATIO * Math.hypot(cameraX, cameraZ);
  cache.culledAt = { x: cameraX, z: cameraZ, rangeM: Math.max(rangeM, minRangeM) };
}

function createBatch(
  { facets, isFacetVisible, isNight }: MeshCache,
  getOutline: (corners: readonly Vector[]) => SkPoint[],
): TriangleBatch {
  const batch = createTriangleBatch();
  facets.forEach(({ corners, dayColor, nightColor }, index) => {
    if (isFacetVisible[index]) addPolygon(batch, getOutline(corners), isNight ? nightColor : dayColor);
  });
  return batch;
}

/** Returns a function that finds the vertex of a corner, or appends it to `vertices`. */
function createVertexLookup(vertices: Vertex[]): (corner: Vector) => Vertex {
  const vertexByHash = new Map<number, Vertex>();
  return ({ 0: modelX, 1: modelY, 2: modelZ }) => {
    const hash = (modelX * HASH_FACTOR + modelY) * HASH_FACTOR + modelZ;
    const existing = vertexByHash.get(hash);
    if (existing?.modelX === modelX && existing.modelZ === modelZ) return existing;
    const vertex = { x: 0, y: 0, modelX, belowCameraM: CAMERA_HEIGHT_M - modelY, modelZ };
    vertexByHash.set(hash, vertex);
    vertices.push(vertex);
    return vertex;
  };
}

/** Returns false if the near plane cuts the mesh. */
function projectVertices(
  vertices: Vertex[],
  { rightM, depthM }: Projection,
  sin: number,
  cos: number,
): boolean {
  for (let index = 0, count = vertices.length; index < count; index++) {
    const vertex = vertices[index];
    const { modelX, modelZ } = vertex;
    const vertexDepthM = depthM - modelX * sin + modelZ * cos;
    if (vertexDepthM < NEAR_DEPTH_M) return false;
    const unitsPerM = FOCAL_LENGTH / vertexDepthM;
    vertex.x = (rightM + modelX * cos + modelZ * sin) * unitsPerM;
    vertex.y = vertex.belowCameraM * unitsPerM;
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
  cullBackFacets(cache, depthM * sin - rightM * cos, -rightM * sin - depthM * cos);
  if (!cache.batch) {
    cache.vertices = [];
    const getVertex = createVertexLookup(cache.vertices);
    cache.batch = createBatch(cache, (corners) => corners.map(getVertex));
  }
  const batch = projectVertices(cache.vertices, projection, sin, cos)
    ? cache.batch
    : createBatch(cache, (corners) => projectOutline(corners, projection, sin, cos));
  const paint = selectOpacityPaint(resources.opacityPaints, opacity);
  drawTriangleBatch(canvas, batch, { skia: resources.skia, paint });
}
