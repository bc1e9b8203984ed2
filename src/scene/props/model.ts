import type { Pose } from '../../road/geometry';
import { FAR_DEPTH_M } from '../viewport';
import { drawFacets, type Facet } from './mesh';
import { drawPlanes, type Plane } from './plane';
import type { Projection, Prop } from './prop';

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

export function createModelProp(model: Model, pose: Pose): Prop {
  const { facets, planes, sortBiasM = 0, isDecoration = false } = model;
  const radiusM = Math.hypot(model.widthM, model.lengthM) / 2;
  return {
    pose,
    radiusM,
    maxDepthM: FAR_DEPTH_M + radiusM,
    isDecoration,
    getSortDistance: (projection) => getFootprintDistance(model, projection) + sortBiasM,
    draw(frame, projection) {
      if (facets) drawFacets(frame, facets, projection);
      if (planes) drawPlanes(frame, planes, projection);
    },
  };
}
