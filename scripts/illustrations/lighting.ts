import type { Color } from './palette';
import type { Solid } from './solids';
import { clampToUnit, getDotProduct, getLength, movePoint, normalizeVector, type Vector } from './vector';

const UP = { x: 0, y: 1, z: 0 };
const KEY_LIGHT = normalizeVector({ x: -0.5, y: 0.85, z: 0.75 });
/** Steeper than the key light, so that the ground shadow stays inside the picture. */
const GROUND_LIGHT = normalizeVector({ x: -0.08, y: 1, z: 0.05 });
const KEY_COLOR = [0.68, 0.65, 0.59];
const AMBIENT_COLOR = [0.6, 0.6, 0.65];
const NORMAL_SAMPLE_OFFSET = 0.002;
const OCCLUSION_SAMPLE_DISTANCES = [0.04, 0.1, 0.2, 0.38];
const SHADOW = { startDistance: 0.04, maxDistance: 1.7, minStep: 0.035, sharpness: 3.2 };
const HIGHLIGHT = { exponent: 36, strength: 0.16, rimStrength: 0.07 };
const GROUND_SHADOW_RADIUS = 2.2;
const GROUND_OPACITY = { castShadow: 0.13, contact: 0.36 };

function getNormal({ getDistance }: Solid, point: Vector): Vector {
  const { x, y, z } = point;
  const distance = getDistance(point);
  return normalizeVector({
    x: getDistance({ x: x + NORMAL_SAMPLE_OFFSET, y, z }) - distance,
    y: getDistance({ x, y: y + NORMAL_SAMPLE_OFFSET, z }) - distance,
    z: getDistance({ x, y, z: z + NORMAL_SAMPLE_OFFSET }) - distance,
  });
}

/** From 0 on an open surface to 1 deep in a crease. */
function getOcclusion(scene: Solid, point: Vector, normal: Vector): number {
  let occlusion = 0;
  for (const distance of OCCLUSION_SAMPLE_DISTANCES) {
    occlusion += clampToUnit(1 - scene.getDistance(movePoint(point, normal, distance)) / distance);
  }
  return occlusion / OCCLUSION_SAMPLE_DISTANCES.length;
}

/** From 0 in full shadow to 1 in full light. The nearer a ray passes to a solid, the deeper the penumbra. */
function getLightVisibility(scene: Solid, point: Vector, lightDirection: Vector): number {
  let visibility = 1;
  let travelled = SHADOW.startDistance;
  while (travelled < SHADOW.maxDistance) {
    const clearance = scene.getDistance(movePoint(point, lightDirection, travelled));
    const distanceFade = (travelled / SHADOW.maxDistance) ** 2;
    visibility = Math.min(visibility, clampToUnit((SHADOW.sharpness * clearance) / travelled) + distanceFade);
    travelled += Math.max(clearance / 2, SHADOW.minStep);
  }
  return visibility * visibility * (3 - 2 * visibility);
}

export function shadeSurface(scene: Solid, point: Vector, towardsViewer: Vector): Color {
  const normal = getNormal(scene, point);
  const incidence = getDotProduct(normal, KEY_LIGHT);
  const visibility = incidence > 0 ? getLightVisibility(scene, point, KEY_LIGHT) : 0;
  const keyLight = clampToUnit(0.8 * incidence + 0.2) * (0.35 + 0.65 * visibility);
  const ambientLight = (0.85 + 0.15 * normal.y) * (1 - 0.8 * getOcclusion(scene, point, normal));
  const halfway = normalizeVector(movePoint(KEY_LIGHT, towardsViewer, 1));
  const highlight =
    HIGHLIGHT.strength * visibility * clampToUnit(getDotProduct(normal, halfway)) ** HIGHLIGHT.exponent;
  const rimLight = HIGHLIGHT.rimStrength * (1 - clampToUnit(getDotProduct(normal, towardsViewer))) ** 3;

  return scene
    .getColor(point)
    .map(
      (albedo, channel) =>
        albedo * (KEY_COLOR[channel] * keyLight + AMBIENT_COLOR[channel] * ambientLight) +
        highlight +
        rimLight,
    );
}

/** The ground at y = 0 is transparent except for this shadow. */
export function getGroundShadowOpacity(scene: Solid, point: Vector): number {
  const falloff = clampToUnit(GROUND_SHADOW_RADIUS - getLength(point.x, point.z));
  return (
    GROUND_OPACITY.castShadow * falloff * (1 - getLightVisibility(scene, point, GROUND_LIGHT)) +
    GROUND_OPACITY.contact * getOcclusion(scene, point, UP)
  );
}
