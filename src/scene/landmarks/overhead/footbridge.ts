import { offsetPose } from '../../../road/geometry';
import { CROSSINGS_SPRITES, PEOPLE_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { createModelProp, type Model } from '../../props/model';
import { createPlane } from '../../props/plane';
import { BACKWARD, FORWARD, normalizeVector } from '../../props/vector';
import { getEvenPositions } from '../../world/course';
import { getSideSign, SIDES } from '../../world/stripGeometry';
import type { LandmarkScenery } from '../../world/types';
import { addLightPool, addSlabShadow } from '../parts/ground';
import { fillPolyline, getParabolaPoints, paintHandrail } from '../parts/lines';
import { fillBoxArea, getCenteredBox, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { getSpan, VERGE_CLEARANCE_M } from '../parts/span';

const DECK = { bottomM: 6.3, floorM: 7.3, lengthM: 2.8, roofM: 10 };
const STAIRS = { setbackM: 1.4, widthM: 1.7, runM: 12, stepCount: 22 };
const HANDRAIL = { heightM: 1.05, postSpacingM: 0.6 };
const COLORS = { girder: '#1a9c92', soffit: '#1b6f78', roof: '#8fdcd2', tread: '#f3e8d8', riser: '#bfb2b0' };
const WALKERS = [
  { sprite: PEOPLE_SPRITES.vendorWalking[2], spanRatio: -0.3, scale: 1 },
  { sprite: PEOPLE_SPRITES.clerkWalking[2], spanRatio: 0.2, scale: -1 },
  { sprite: PEOPLE_SPRITES.pupilWalking[6], spanRatio: 0.36, scale: -1 },
];

function paintRoof(painter: Painter, halfWidthM: number): void {
  const { floorM, roofM } = DECK;
  const roof = getParabolaPoints({
    from: [-halfWidthM, roofM],
    to: [halfWidthM, roofM],
    riseM: 0.9,
    segmentCount: Math.round(halfWidthM),
  });
  for (const [x, y] of roof)
    painter.fillRect({ x: x - 0.06, y: floorM, width: 0.12, height: y - floorM }, COLORS.girder);
  painter.paintTransformed({ y: 0.26 }, () => fillPolyline(painter, roof, 0.4, COLORS.roof));
  fillPolyline(painter, roof, 0.22, COLORS.girder);
  if (painter.isNight)
    for (const [x, y] of roof) painter.fillGlow({ x, y: y - 0.3, radius: 0.9 }, '#ffe2a8d0');
}

function paintSpan(painter: Painter, halfWidthM: number): void {
  const { bottomM, floorM } = DECK;
  for (const { sprite, spanRatio, scale } of WALKERS)
    painter.drawDecal(sprite, { x: spanRatio * halfWidthM, y: floorM, scale, scaleY: 1 });
  painter.paintReflective(() => {
    paintRoof(painter, halfWidthM);
    paintHandrail(
      painter,
      { ...HANDRAIL, from: [-halfWidthM, floorM], to: [halfWidthM, floorM] },
      LANDMARK_COLORS.white,
    );
    paintMirrored(painter, () =>
      painter.fillRect({ x: halfWidthM - 1.5, y: 0, width: 0.65, height: floorM }, LANDMARK_COLORS.concrete),
    );
    painter.fillRect(getCenteredBox(2 * halfWidthM, bottomM - 0.02, floorM - bottomM), COLORS.girder);
    painter.fillRect(getCenteredBox(2 * halfWidthM, floorM - 0.1, 0.16), LANDMARK_COLORS.white);
  });
  for (const offsetM of getEvenPositions({ lengthM: 2 * halfWidthM }, 2.6)) {
    painter.drawDecal(CROSSINGS_SPRITES.flowerBox, { x: offsetM - halfWidthM, y: floorM + 0.1 });
  }
  paintSignboard(painter, {
    caption: CROSSINGS_SPRITES.sloganCaption,
    color: LANDMARK_COLORS.red,
    capHeightM: 0.4,
    y: bottomM + 0.44,
  });
}

function createDeckModel(halfWidthM: number): Model {
  const { bottomM, lengthM } = DECK;
  const widthM = 2 * halfWidthM;
  const paintSoffit = (painter: Painter) => {
    fillBoxArea(painter, getCenteredBox(widthM, 0.2, lengthM - 0.2), COLORS.soffit);
    for (const y of [0, 1.2]) painter.fillRect(getCenteredBox(widthM, y, 0.4), COLORS.girder);
  };
  const planes = [
    createPlane({ origin: [0, bottomM, lengthM / 2], yAxis: BACKWARD }, paintSoffit),
    createPlane({ origin: [0, 0, -lengthM / 2], shade: 0 }, (painter) => paintSpan(painter, halfWidthM)),
  ];
  return { widthM, lengthM, planes, sortBiasM: lengthM };
}

/** The flight rises towards +z. `sideSign` is its side of the road, which orders its two handrails. */
function createStairsModel(sideSign: number): Model {
  const { widthM, runM, stepCount } = STAIRS;
  const stepM = Math.hypot(runM, DECK.floorM) / stepCount;
  const slope = { from: [0, 0], to: [runM, DECK.floorM] } as const;
  const createSide = (x: number) =>
    createPlane({ origin: [x, 0, -runM / 2], xAxis: FORWARD, isTwoSided: true, shade: 0.3 }, (painter) =>
      painter.paintReflective(() => {
        painter.fillRect(
          { x: runM / 2, y: 0, width: 0.5, height: DECK.floorM / 2 },
          LANDMARK_COLORS.concrete,
        );
        paintHandrail(painter, { ...HANDRAIL, ...slope }, LANDMARK_COLORS.white);
        painter.fillLine({ ...slope, width: 0.5 }, COLORS.girder);
      }),
    );
  const steps = createPlane(
    { origin: [0, 0, -runM / 2], yAxis: normalizeVector([0, DECK.floorM, runM]) },
    (painter) =>
      painter.paintReflective(() => {
        fillBoxArea(painter, getCenteredBox(widthM, 0, stepCount * stepM), COLORS.tread);
        for (let index = 0; index < stepCount; index++)
          painter.fillRect(getCenteredBox(widthM, index * stepM, stepM / 2), COLORS.riser);
      }),
  );
  const outerX = (sideSign * widthM) / 2;
  return {
    widthM,
    lengthM: runM,
    planes: [createSide(outerX), steps, createSide(-outerX)],
    sortBiasM: runM / 2,
  };
}

export const footbridge: LandmarkScenery = {
  plot: { lengthM: 40, leftM: VERGE_CLEARANCE_M, rightM: VERGE_CLEARANCE_M },
  decorateSite(site) {
    const { center, halfWidthM } = getSpan(site);
    const stairsM = halfWidthM + STAIRS.setbackM;
    const deck = createDeckModel(stairsM + STAIRS.widthM / 2);
    site.addProp(createModelProp(deck, center));
    for (const sideSign of SIDES.map(getSideSign)) {
      const pose = offsetPose(center, sideSign * stairsM, -(DECK.lengthM + STAIRS.runM) / 2);
      site.addProp(createModelProp(createStairsModel(sideSign), pose));
    }
    addSlabShadow(site, center, { ...deck, heightM: DECK.floorM });
    addLightPool(site, center, halfWidthM + 3);
  },
};
