import { getArcPose, type Pose } from '../../road/geometry';
import type { Strip } from '../../road/sectionTypes';
import type { Side } from '../../simulation/types';
import type { Course } from './course';
import { getSideSign, getStripCrossSection, getStripEdge } from './stripGeometry';
import { getSetback } from './surroundings';
import type { Roadside, Site, Stretch } from './types';

interface RoadsideOptions {
  side: Side;
  stretch: Stretch | null;
  /** The strips that build on a corner before this roadside may. */
  priorStrips: Strip[];
}

/** The offset of `edge` is the setback. */
export function createRoadside(
  site: Site,
  edge: Course,
  { side, stretch, priorStrips }: RoadsideOptions,
): Roadside {
  return {
    ...site,
    ...edge,
    side,
    stretch,
    getFacingPose(alongM, setbackM): Pose {
      const { x, z, yawRad } = edge.getPose(alongM, setbackM);
      return { x, z, yawRad: yawRad + (getSideSign(side) * Math.PI) / 2 };
    },
    getCornerClearance: (pose) => getSetback(priorStrips, pose),
  };
}

type StretchRange = Pick<Stretch, 'strip' | 'index' | 'startM' | 'lengthM'>;

export function createStretch(site: Site, range: StretchRange): Stretch {
  const { strip, startM, lengthM } = range;
  const { curvature } = strip;
  const { strips } = site.section;
  const priorStrips = strips.slice(0, strips.indexOf(strip));
  const getPose = (alongM: number, lateralM: number) => getArcPose(strip, startM + alongM, lateralM);
  const getEdge = (side: Side, alongM: number) => getStripEdge(strip, side, startM + alongM);
  const createSide = (side: Side) => {
    const edge: Course = {
      lengthM,
      curvature,
      getPose: (alongM, setbackM) => getPose(alongM, getEdge(side, alongM) + getSideSign(side) * setbackM),
    };
    return createRoadside(site, edge, { side, stretch: null, priorStrips });
  };
  const stretch: Stretch = {
    ...site,
    ...range,
    curvature,
    getPose,
    getEdge,
    getCrossSection: (alongM) => getStripCrossSection(strip, startM + alongM),
    roadsides: { left: createSide('left'), right: createSide('right') },
  };
  stretch.roadsides.left.stretch = stretch;
  stretch.roadsides.right.stretch = stretch;
  return stretch;
}
