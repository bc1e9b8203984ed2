// A lift bridge: the span between two towers rises for ships.
import { offsetPose } from '../../../road/geometry';
import type { Painter } from '../../graphics/painter';
import { addFence } from '../../settings/fence';
import { getEvenPositions } from '../../world/course';
import { SIDES } from '../../world/stripGeometry';
import type { LandmarkSite } from '../../world/types';
import { createBoom } from '../parts/boom';
import { paintGroundAt } from '../parts/ground';
import { fillBoxArea, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { createFlatProp, getSpan } from '../parts/span';
import { fillStripes, HAZARD_STRIPES } from '../parts/stripes';
import { FOOTWAY, paintConcreteParapet } from './concreteBridges';
import { createBridge } from './deck';

const STEEL_COLORS = { chord: '#2f7fd0', brace: '#6fb0e6' };
const HALF_SPAN_M = 9;
const TOWER = { heightM: 12.5, girderM: 1.3 };
const BOOM = { alongM: -15, lengthM: 4, thicknessM: 0.18 };

/** Paints a braced girder along x, from the origin. */
function paintGirder(painter: Painter, lengthM: number): void {
  const { girderM } = TOWER;
  const centersM = getEvenPositions({ lengthM }, 1.4 * girderM);
  for (const x of centersM) {
    for (const halfM of [-centersM[0], centersM[0]]) {
      painter.fillLine({ from: [x - halfM, 0], to: [x + halfM, girderM], width: 0.13 }, STEEL_COLORS.brace);
    }
  }
  for (const y of [0, girderM])
    painter.fillLine({ from: [0, y], to: [lengthM, y], width: 0.26 }, STEEL_COLORS.chord);
}

/** Paints the right half of a portal: its leg, half its beam, a counterweight and a machine room. */
function paintHalfPortal(painter: Painter, innerM: number): void {
  const { heightM, girderM } = TOWER;
  painter.paintTransformed({ y: heightM - girderM }, () => paintGirder(painter, innerM));
  painter.paintTransformed({ x: innerM + girderM, rotationRad: Math.PI / 2 }, () =>
    paintGirder(painter, heightM),
  );
  const across = { x: innerM - 0.25, width: girderM + 0.5 };
  painter.fillRect({ ...across, y: 0, height: 1 }, LANDMARK_COLORS.concrete);
  fillStripes(painter, { ...across, y: 8.4, height: 1.3 }, HAZARD_STRIPES);
  painter.fillRect({ ...across, y: heightM, height: 1.3 }, LANDMARK_COLORS.white);
  painter.fillRect(
    { x: across.x - 0.2, y: heightM + 1.3, width: across.width + 0.4, height: 0.3 },
    LANDMARK_COLORS.red,
  );
  painter.paintEmissive(() =>
    painter.fillRect(
      { x: innerM + 0.1, y: heightM + 0.45, width: girderM - 0.2, height: 0.55 },
      painter.isNight ? '#ffcf78' : '#35566e',
    ),
  );
}

function paintLiftSpan(painter: Painter, halfWidthM: number): void {
  const across = { x: -halfWidthM, width: 2 * halfWidthM };
  fillBoxArea(painter, { ...across, y: -HALF_SPAN_M, height: 2 * HALF_SPAN_M }, '#a9bccf70');
  for (let y = -HALF_SPAN_M; y < HALF_SPAN_M; y += 1)
    fillBoxArea(painter, { ...across, y, height: 0.3 }, '#2b2a6620');
  for (const y of [-HALF_SPAN_M - 0.6, HALF_SPAN_M])
    painter.paintReflective(() => fillStripes(painter, { ...across, y, height: 0.6 }, HAZARD_STRIPES));
}

function addLiftSpan(site: LandmarkSite): void {
  const { center, halfWidthM } = getSpan(site);
  const innerM = halfWidthM + FOOTWAY.footwayM + 0.3;
  paintGroundAt(site, 'overlay', center, (painter) => paintLiftSpan(painter, halfWidthM));
  for (const alongM of [-HALF_SPAN_M, HALF_SPAN_M]) {
    site.addProp(
      createFlatProp(
        offsetPose(center, 0, alongM),
        { widthM: 2 * (innerM + TOWER.girderM + 0.5) },
        (painter) =>
          painter.paintReflective(() => paintMirrored(painter, () => paintHalfPortal(painter, innerM))),
      ),
    );
  }
  for (const side of SIDES) {
    addFence(site.roadsides[side], {
      setbackM: innerM - halfWidthM,
      startM: -HALF_SPAN_M,
      endM: HALF_SPAN_M,
      sortBiasM: 2,
      paint: (painter, lengthM) =>
        painter.paintTransformed({ y: TOWER.heightM - TOWER.girderM }, () => paintGirder(painter, lengthM)),
    });
  }
  site.addProp(
    createBoom({ ...BOOM, pose: site.roadsides.right.getPose(BOOM.alongM, 0.45), tipSide: 'left' })(1),
  );
}

export const drawbridge = createBridge({
  ...FOOTWAY,
  paintParapet: (painter, lengthM) => paintConcreteParapet(painter, lengthM, STEEL_COLORS.chord),
  decorateSite: addLiftSpan,
});
