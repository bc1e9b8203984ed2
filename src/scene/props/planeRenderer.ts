// While the camera moves without turning, a plane's homography changes in two entries only, and the set of
// visible planes seldom changes. Both are therefore kept between frames.
import type { SkPicture } from '@shopify/react-native-skia';

import type { Frame } from '../frame';
import { CAMERA_HEIGHT_M, FOCAL_LENGTH } from '../viewport';
import type { Plane } from './plane';
import type { Projection, Prop } from './prop';

interface OrientedPlane {
  picture: SkPicture;
  /** The homography. Its translation is the model's scaled position plus the two offsets. */
  matrix: number[];
  rightOffset: number;
  depthOffset: number;
}

function orientVisiblePlanes(
  frame: Frame,
  planes: Plane[],
  { rightM, depthM, yawRad }: Projection,
): OrientedPlane[] {
  const { clipScale, hasDecorations, resources } = frame;
  const focalScale = FOCAL_LENGTH * clipScale;
  const sin = Math.sin(yawRad);
  const cos = Math.cos(yawRad);
  const cameraX = depthM * sin - rightM * cos;
  const cameraZ = -rightM * sin - depthM * cos;
  const orientedPlanes: OrientedPlane[] = [];
  for (let index = 0; index < planes.length; index++) {
    const plane = planes[index];
    if (depthM > plane.maxDepthM) continue;
    if (plane.normalX * cameraX + plane.normalZ * cameraZ <= plane.minFacingM) continue;
    if (depthM <= plane.minDepthM || (!hasDecorations && plane.isDecoration)) continue;
    const { originX, originY, originZ, xAxisX, xAxisZ, yAxisX, yAxisZ } = plane;
    orientedPlanes.push({
      picture: resources.getPicture(plane.artwork),
      // prettier-ignore
      matrix: [
        focalScale * (xAxisX * cos + xAxisZ * sin), focalScale * (yAxisX * cos + yAxisZ * sin), 0,
        -focalScale * plane.xAxisY, -focalScale * plane.yAxisY, focalScale * (CAMERA_HEIGHT_M - originY),
        clipScale * (xAxisZ * cos - xAxisX * sin), clipScale * (yAxisZ * cos - yAxisX * sin), 0,
      ],
      rightOffset: focalScale * (originX * cos + originZ * sin),
      depthOffset: clipScale * (originZ * cos - originX * sin),
    });
  }
  return orientedPlanes;
}

/** The open intervals of a model's `rightM` and `depthM`. */
interface PositionRange {
  minRightM: number;
  maxRightM: number;
  minDepthM: number;
  maxDepthM: number;
}

/** Returns where the model may move, without turning, before any of `planes` appears or disappears. */
function getStableRange(planes: Plane[], { rightM, depthM, yawRad }: Projection): PositionRange {
  const { abs, min } = Math;
  const sin = Math.sin(yawRad);
  const cos = Math.cos(yawRad);
  let rightMarginM = Infinity;
  let depthMarginM = Infinity;
  for (const { normalX, normalZ, minFacingM, minDepthM, maxDepthM } of planes) {
    const normalRight = normalX * cos + normalZ * sin;
    const normalDepth = normalZ * cos - normalX * sin;
    const halfDistanceM = (normalRight * rightM + normalDepth * depthM + minFacingM) / 2;
    rightMarginM = min(rightMarginM, abs(halfDistanceM / normalRight));
    depthMarginM = min(
      depthMarginM,
      abs(halfDistanceM / normalDepth),
      abs(depthM - minDepthM),
      abs(depthM - maxDepthM),
    );
  }
  return {
    minRightM: rightM - rightMarginM,
    maxRightM: rightM + rightMarginM,
    minDepthM: depthM - depthMarginM,
    maxDepthM: depthM + depthMarginM,
  };
}

/** Returns a function that draws the `planes` that face the camera, in order, for one instance of a model. */
export function createPlaneRenderer(planes: Plane[]): Prop['draw'] {
  let orientedPlanes: OrientedPlane[] = [];
  let orientedYawRad: number | null = null;
  let orientedEpoch: symbol | null = null;
  let range: PositionRange | null = null;

  return (frame, projection) => {
    const { canvas, clipScale, cacheEpoch } = frame;
    const { rightM, depthM, yawRad } = projection;
    const isTurning = yawRad !== orientedYawRad;
    const isStable =
      !isTurning &&
      range &&
      rightM > range.minRightM &&
      rightM < range.maxRightM &&
      depthM > range.minDepthM &&
      depthM < range.maxDepthM;
    if (!isStable) range = isTurning ? null : getStableRange(planes, projection);
    if (!isStable || cacheEpoch !== orientedEpoch) {
      orientedPlanes = orientVisiblePlanes(frame, planes, projection);
      orientedYawRad = yawRad;
      orientedEpoch = cacheEpoch;
    }

    const scaledRight = FOCAL_LENGTH * clipScale * rightM;
    const scaledDepth = clipScale * depthM;
    for (let index = 0, count = orientedPlanes.length; index < count; index++) {
      const { picture, matrix, rightOffset, depthOffset } = orientedPlanes[index];
      matrix[2] = scaledRight + rightOffset;
      matrix[8] = scaledDepth + depthOffset;
      canvas.save();
      canvas.concat(matrix);
      canvas.drawPicture(picture);
      canvas.restore();
    }
  };
}
