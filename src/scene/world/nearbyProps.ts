// The props near the view are kept relative to the camera at the last search. Until the next one, a frame
// allocates nothing for them, and on a straight road only subtracts the camera's movement.
import type { Viewpoint } from '../camera';
import type { Frame } from '../frame';
import type { DrawItem } from '../props/drawList';
import { EDGE_MARGIN_RATIO, type Projection, type Prop } from '../props/prop';
import { NEAR_DEPTH_M } from '../viewport';
import type { Frustum } from './culling';

// Beyond this, a sort distance follows the depth closely enough from one search to the next.
const EXACT_SORT_RANGE_M = 30;

export interface NearbyProp extends Projection {
  minDepthM: number;
  maxDepthM: number;
  edgeMarginM: number;
  isDecoration: boolean;
  getSortDistance: Prop['getSortDistance'];
  /** The sort distance minus the depth; null within `EXACT_SORT_RANGE_M`. */
  sortOffsetM: number | null;
  /** Updated in place every frame. */
  item: DrawItem;
}

export function addPropsInFrustum(
  result: NearbyProp[],
  props: Prop[],
  { viewpoint, slope, marginM }: Frustum,
): void {
  const { x, z, sin, cos } = viewpoint;
  for (let index = 0; index < props.length; index++) {
    const { pose, radiusM, maxDepthM } = props[index];
    const offsetX = pose.x - x;
    const offsetZ = pose.z - z;
    const depthM = offsetX * sin + offsetZ * cos;
    if (depthM - marginM > maxDepthM) continue;
    const rightM = offsetX * cos - offsetZ * sin;
    const edgeMarginM = radiusM * EDGE_MARGIN_RATIO;
    if (Math.abs(rightM) > depthM * slope + edgeMarginM + marginM) continue;
    const { isDecoration, getSortDistance, draw } = props[index];
    const yawRad = pose.yawRad - viewpoint.yawRad;
    const minDepthM = NEAR_DEPTH_M - radiusM;
    const item = { rightM, depthM, yawRad, sortDistanceM: depthM, draw };
    const sortDistanceM = getSortDistance(item);
    const isFar = sortDistanceM > EXACT_SORT_RANGE_M && depthM - radiusM > EXACT_SORT_RANGE_M;
    result.push({
      rightM,
      depthM,
      yawRad,
      minDepthM,
      maxDepthM,
      edgeMarginM,
      isDecoration,
      getSortDistance,
      sortOffsetM: isFar ? sortDistanceM - depthM : null,
      item,
    });
  }
}

/** `viewpoint` is the camera relative to its pose at the search that found `props`. */
export function collectNearbyProps(
  drawList: DrawItem[],
  props: NearbyProp[],
  viewpoint: Viewpoint,
  frame: Frame,
): void {
  const { x, z, yawRad, sin, cos } = viewpoint;
  const { hasDecorations } = frame;
  const { slope } = frame.view;
  const hasTurned = yawRad !== 0;
  for (let index = 0, count = props.length; index < count; index++) {
    const prop = props[index];
    const offsetX = prop.rightM - x;
    const offsetZ = prop.depthM - z;
    const depthM = hasTurned ? offsetX * sin + offsetZ * cos : offsetZ;
    if (depthM > prop.maxDepthM || depthM < prop.minDepthM) continue;
    const rightM = hasTurned ? offsetX * cos - offsetZ * sin : offsetX;
    if ((rightM < 0 ? -rightM : rightM) > depthM * slope + prop.edgeMarginM) continue;
    if (!hasDecorations && prop.isDecoration) continue;
    const { item, sortOffsetM } = prop;
    item.rightM = rightM;
    item.depthM = depthM;
    item.yawRad = prop.yawRad - yawRad;
    item.sortDistanceM = sortOffsetM === null ? prop.getSortDistance(item) : depthM + sortOffsetM;
    drawList.push(item);
  }
}
