import type { Painter } from '../../graphics/painter';
import type { Point } from '../../graphics/shapes';
import { createFacet, type Facet } from '../../props/mesh';
import { createModelProp } from '../../props/model';
import { createPlane } from '../../props/plane';
import { FORWARD, type Vector } from '../../props/vector';
import { SIDES } from '../../world/stripGeometry';
import type { LandmarkSite } from '../../world/types';
import { getParabolaPoints } from '../parts/lines';
import { LANDMARK_COLORS } from '../parts/palette';
import { FOOTWAY, paintConcreteParapet } from './concreteBridges';
import { createBridge } from './deck';

const ARCH = { riseM: 9, segmentCount: 14, setbackM: 0.8, hangerM: 0.16, sortBiasM: 8, color: '#f2583f' };
/** The corners of a rib's cross-section. */
// prettier-ignore
const RIB_PROFILE: Point[] = [[-0.3, 0], [-0.3, 0.75], [0.3, 0.75], [0.3, 0]];
/** At night, of the face that starts at each corner. */
const FLOODLIT_COLORS = ['#d4553f', '#9a3640', '#d4553f', '#ff9a58'];

/** The x of `near` and `far` runs along the road. */
function createRibSegment(near: Point, far: Point, { isNight }: LandmarkSite): Facet[] {
  const getCorner = ([z, y]: Point, [x, riseM]: Point): Vector => [x, y + riseM, z];
  return RIB_PROFILE.map((corner, index) => {
    const next = RIB_PROFILE[(index + 1) % RIB_PROFILE.length];
    const corners = [
      getCorner(near, corner),
      getCorner(near, next),
      getCorner(far, next),
      getCorner(far, corner),
    ];
    return createFacet(corners, isNight ? FLOODLIT_COLORS[index] : ARCH.color, { isEmissive: isNight });
  });
}

function paintHangers(painter: Painter, points: Point[]): void {
  for (const [x, y] of points.slice(1, -1)) {
    painter.paintReflective(() =>
      painter.fillRect({ x, y: 0, width: ARCH.hangerM, height: y }, LANDMARK_COLORS.white),
    );
    if (painter.isNight)
      painter.paintEmissive(() =>
        painter.fillRect({ x: x - 0.3, y: y - 0.3, width: 0.8, height: 0.3 }, '#ffe2a8'),
      );
  }
}

function addArches(site: LandmarkSite): void {
  const { lengthM } = site.section;
  const points = getParabolaPoints({ ...ARCH, from: [lengthM / 2, -0.7], to: [-lengthM / 2, -0.7] });
  const facets = points.slice(1).flatMap((near, index) => createRibSegment(near, points[index], site));
  const hangers = createPlane({ origin: [0, 0, 0], xAxis: FORWARD, isTwoSided: true, shade: 0 }, (painter) =>
    paintHangers(painter, points),
  );
  const footprint = { widthM: 0, lengthM };
  for (const side of SIDES) {
    const pose = site.roadsides[side].getPose(0, ARCH.setbackM);
    site.addProp(createModelProp({ ...footprint, planes: [hangers], sortBiasM: ARCH.sortBiasM + 1 }, pose));
    site.addProp(createModelProp({ ...footprint, facets, sortBiasM: ARCH.sortBiasM }, pose));
  }
}

export const archBridge = createBridge({
  ...FOOTWAY,
  footwayM: ARCH.setbackM + 0.3,
  paintParapet: (painter, lengthM) => paintConcreteParapet(painter, lengthM, LANDMARK_COLORS.red),
  decorateSite: addArches,
});
