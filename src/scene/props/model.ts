import type { Pose } from '../../road/geometry';
import { FAR_DEPTH_M } from '../viewport';
import { drawFacets, type Facet } from './mesh';
import type { Plane } from './plane';
import { createPlaneRenderer } from './planeRenderer';
import { BELOW_GROUND_BIAS_M, type Prop } from './prop';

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

function createSortDistanceGetter({ widthM, lengthM, sortBiasM = 0 }: Model): Prop['getSortDistance'] {
  const halfWidthM = widthM / 2;
  const halfLengthM = lengthM / 2;
  let previousYawRad = 0;
  let sin = 0;
  let cos = 1;
  return ({ rightM, depthM, yawRad }) => {
    if (yawRad !== previousYawRad) {
      previousYawRad = yawRad;
      sin = Math.sin(yawRad);
      cos = Math.cos(yawRad);
    }
    const offsetX = depthM * sin - rightM * cos;
    const offsetZ = rightM * sin + depthM * cos;
    const x = (offsetX < 0 ? -offsetX : offsetX) - halfWidthM;
    const z = (offsetZ < 0 ? -offsetZ : offsetZ) - halfLengthM;
    return sortBiasM + (x > 0 && z > 0 ? Math.sqrt(x * x + z * z) : Math.max(0, x, z));
  };
}

function createModelRenderer({ facets, planes }: Model): Prop['draw'] {
  if (!facets) return createPlaneRenderer(planes ?? []);
  const drawPlanes = planes && createPlaneRenderer(planes);
  return (frame, projection) => {
    drawFacets(frame, facets, projection);
    drawPlanes?.(frame, projection);
  };
}

function getMaxPartDepth({ facets, planes = [] }: Model): number {
  return facets ? Infinity : Math.max(...planes.map(({ maxDepthM }) => maxDepthM));
}

export function createModelProp(model: Model, pose: Pose): Prop {
  const { sortBiasM = 0, isDecoration = false } = model;
  const radiusM = Math.hypot(model.widthM, model.lengthM) / 2;
  // The fog hides a model by its sort distance, which includes the bias.
  const fogDepthM = FAR_DEPTH_M + radiusM - (sortBiasM < BELOW_GROUND_BIAS_M ? Math.max(0, sortBiasM) : 0);
  return {
    pose,
    radiusM,
    maxDepthM: Math.min(fogDepthM, getMaxPartDepth(model)),
    isDecoration,
    getSortDistance: createSortDistanceGetter(model),
    draw: createModelRenderer(model),
  };
}
