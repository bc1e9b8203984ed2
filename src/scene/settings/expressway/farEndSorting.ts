import type { Site } from '../../world/types';

// A vehicle is sorted by its distance, which is slightly more than its depth.
const VEHICLE_MARGIN_M = 1;

/**
 * Returns `site` with props that are sorted by the depth of their far end. The rails and the barrier of a stretch
 * then follow each other in the draw list, and share one GPU draw.
 */
export function sortByFarEnd<Target extends Site>(site: Target): Target {
  const addProp: Site['addProp'] = (prop) =>
    site.addProp({ ...prop, getSortDistance: ({ depthM }) => depthM + prop.radiusM + VEHICLE_MARGIN_M });
  return { ...site, addProp };
}
