import type { Pose } from '../../road/geometry';
import { FAR_DEPTH_M } from '../viewport';
import { drawFacets, type Facet } from './mesh';
import { drawPlanes, type Plane, selectPlanes } from './plane';
import { BELOW_GROUND_BIAS_M, type Projection, type Prop } from './prop';

/** A solid object. There is no depth buffer: its facets, then its planes, are drawn in the order given. */
export interface Model {
  /** The footprint, centred on the origin: the width along x and the length along z. */
  widthM: number;
  lengthM: number;
  facets?: Facet[];
  planes?: Plane[];
  /**
   * A model is sorted by the nearest point of its footprint, plus this. Give a building its extent along the
   * road, so that everything between it and the road is drawn over it.
   */
  sortBiasM?: number;
  isDecoration?: boolean;
}

function getFootprintDistance({ widthM, lengthM }: Model, { rightM, depthM, yawRad }: Projection): number {
  const sin = Math.sin(yawRad);
  const cos = Math.cos(yawRad);
  const x = Math.abs(depthM * sin - rightM * cos) - widthM / 2;
  const z = Math.abs(rightM * sin + depthM * cos) - lengthM / 2;
  return x > 0 && z > 0 ? Math.sqrt(x * x + z * z) : Math.max(0, x, z);
}

/** The planes to consider are selected again after the camera has moved or turned by a step. */
const SELECTION = { stepM: 4, stepRad: 0.01, marginM: 6.5 };

function hasMoved(from: Projection, to: Projection): boolean {
  const rightM = to.rightM - from.rightM;
  const depthM = to.depthM - from.depthM;
  return (
    rightM * rightM + depthM * depthM > SELECTION.stepM * SELECTION.stepM ||
    Math.abs(to.yawRad - from.yawRad) > SELECTION.stepRad
  );
}

export function createModelProp(model: Model, pose: Pose): Prop {
  const { facets, planes, sortBiasM = 0, isDecoration = false } = model;
  const radiusM = Math.hypot(model.widthM, model.lengthM) / 2;
  let selectedAt: Projection | null = null;
  let selectedPlanes: Plane[] = [];
  return {
    pose,
    radiusM,
    // The fog hides a model by its sort distance, which includes the bias.
    maxDepthM: FAR_DEPTH_M + radiusM - (sortBiasM < BELOW_GROUND_BIAS_M ? Math.max(0, sortBiasM) : 0),
    isDecoration,
    getSortDistance: (projection) => getFootprintDistance(model, projection) + sortBiasM,
    draw(frame, projection) {
      if (facets) drawFacets(frame, facets, projection);
      if (!planes) return;
      if (!selectedAt || hasMoved(selectedAt, projection)) {
        selectedAt = projection;
        selectedPlanes = selectPlanes(planes, projection, SELECTION.marginM);
      }
      drawPlanes(frame, selectedPlanes, projection);
    },
  };
}
