// The brick gate of an old citadel, with a watch pavilion on top.
import times from 'lodash/times';

import { createRandom, pickItem, pickNumber } from '../../../content/random';
import { offsetPose } from '../../../road/geometry';
import { CROSSINGS_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import type { Point } from '../../graphics/shapes';
import { createFacet, type Facet } from '../../props/mesh';
import { createModelProp } from '../../props/model';
import type { LandmarkScenery } from '../../world/types';
import { addLightPool, addSlabShadow } from '../parts/ground';
import { fillBoxArea, getCenteredBox, paintMirrored } from '../parts/painting';
import { paintSignboard } from '../parts/signboard';
import { createFlatProp, getSpan } from '../parts/span';

const ARCH = { setbackM: 0.8, springM: 3.8, riseM: 3.7, ringM: 0.65, stoneCount: 15 };
const TOWER = { pierM: 3.2, heightM: 9.9, lengthM: 4 };
const RAMPART = { widthM: 22, heightM: 6 };
const BRICK = {
  widthM: 0.85,
  heightM: 0.3,
  count: 150,
  colors: ['#c4714f', '#e39b72', '#cf7f58'],
  seed: 218,
};
const COLORS = {
  wall: '#d98a62',
  rampart: '#c97c5a',
  coping: '#f3e2c4',
  plinth: '#a59c98',
  stones: ['#efe0c8', '#d8c6ae'],
  vault: ['#96604f', '#8c584b'],
};
/** The walls are floodlit at night. */
const FLOODLIGHT = { red: 0.74, green: 0.62, blue: 0.6 };

/** Returns the arch from its left spring to its right, `outsetM` outside the opening. */
function getArchPoints(halfWidthM: number, outsetM = 0): Point[] {
  return times(ARCH.stoneCount + 1, (index) => {
    const angleRad = (Math.PI * index) / ARCH.stoneCount;
    return [
      -(halfWidthM + outsetM) * Math.cos(angleRad),
      ARCH.springM + (ARCH.riseM + outsetM) * Math.sin(angleRad),
    ];
  });
}

function createVault(halfWidthM: number): Facet[] {
  const sideM = halfWidthM + 0.05;
  const outline: Point[] = [[-sideM, 0], ...getArchPoints(halfWidthM, 0.05), [sideM, 0]];
  const z = TOWER.lengthM / 2;
  return outline.slice(1).map(([x, y], index) =>
    // prettier-ignore
    createFacet([[...outline[index], -z], [...outline[index], z], [x, y, z], [x, y, -z]], COLORS.vault[index % 2], { shade: 0.2 }),
  );
}

function paintBattlement(painter: Painter, fromX: number, toX: number, y: number): void {
  const merlonCount = Math.round((toX - fromX) / 1.4);
  for (let index = 0; index <= merlonCount; index++) {
    const x = fromX + (index * (toX - fromX - 0.8)) / merlonCount;
    painter.fillRect({ x, y, width: 0.8, height: 0.7 }, COLORS.wall);
  }
  painter.fillRect({ x: fromX - 0.15, y: y - 0.15, width: toX - fromX + 0.3, height: 0.3 }, COLORS.coping);
}

function paintWalls(painter: Painter, halfWidthM: number): void {
  const towerX = halfWidthM + TOWER.pierM;
  const arch = getArchPoints(halfWidthM, ARCH.ringM / 2);
  paintMirrored(painter, () => {
    fillBoxArea(
      painter,
      { x: towerX - 1, y: 0, width: RAMPART.widthM + 1, height: RAMPART.heightM },
      COLORS.rampart,
    );
    paintBattlement(painter, towerX, towerX + RAMPART.widthM, RAMPART.heightM);
  });
  const underside: Point[] = [[-towerX, 0], [arch[0][0], 0], ...arch, [-arch[0][0], 0], [towerX, 0]];
  underside
    .slice(1)
    .forEach((point, index) =>
      painter.fillArea(
        [underside[index], point, [point[0], TOWER.heightM], [underside[index][0], TOWER.heightM]],
        COLORS.wall,
      ),
    );
  paintBattlement(painter, -towerX, towerX, TOWER.heightM);
}

function paintBricks(painter: Painter, halfWidthM: number): void {
  const { widthM, heightM, count, colors, seed } = BRICK;
  const random = createRandom(seed);
  const towerX = halfWidthM + TOWER.pierM;
  for (let index = 0; index < count; index++) {
    const x = pickNumber(random, -2 * towerX, 2 * towerX);
    const topM = Math.abs(x) < towerX - widthM ? TOWER.heightM : RAMPART.heightM;
    const y = heightM * Math.floor(pickNumber(random, 1, topM - 0.5) / heightM);
    const isInOpening = Math.hypot(x, Math.max(0, y - ARCH.springM)) < halfWidthM + widthM;
    if (!isInOpening)
      painter.fillRect(
        { x: x - widthM / 2, y, width: widthM, height: heightM - 0.04 },
        pickItem(random, colors),
      );
  }
}

function paintStonework(painter: Painter, halfWidthM: number): void {
  const inner = getArchPoints(halfWidthM);
  const outer = getArchPoints(halfWidthM, ARCH.ringM);
  const courseM = ARCH.springM / 4;
  paintMirrored(painter, () => {
    painter.fillRect(
      { x: halfWidthM + TOWER.pierM - 0.5, y: 0, width: 0.55, height: TOWER.heightM },
      COLORS.coping,
    );
    for (const y of [0, 0.45])
      painter.fillRect(
        { x: halfWidthM + 0.1, y, width: TOWER.pierM + RAMPART.widthM, height: 0.5 },
        COLORS.plinth,
      );
    for (let index = 0; index < 4; index++) {
      painter.fillRect(
        { x: halfWidthM, y: index * courseM, width: ARCH.ringM + (index % 2) * 0.3, height: courseM + 0.02 },
        COLORS.stones[index % 2],
      );
    }
  });
  // Each stone reaches under the next, which hides the seam between them.
  for (let index = 0; index < ARCH.stoneCount; index++) {
    const color = COLORS.stones[index % 2];
    painter.fillLine({ from: inner[index + 1], to: outer[index + 1], width: 0.2 }, color);
    painter.fillQuad([inner[index], inner[index + 1], outer[index + 1], outer[index]], color);
  }
}

function paintGate(painter: Painter, halfWidthM: number): void {
  const paintMasonry = () => {
    paintWalls(painter, halfWidthM);
    paintBricks(painter, halfWidthM);
    paintStonework(painter, halfWidthM);
    painter.fillRect(getCenteredBox(2 * (halfWidthM + TOWER.pierM), TOWER.heightM - 0.35, 0.2), '#50284030');
  };
  painter.drawDecal(CROSSINGS_SPRITES.gatePavilion, { y: TOWER.heightM, scale: 1.15 });
  for (const x of [-halfWidthM - 2.4, halfWidthM + 2.4])
    painter.drawDecal(CROSSINGS_SPRITES.flag, { x, y: TOWER.heightM });
  if (painter.isNight) painter.paintInLight(FLOODLIGHT, paintMasonry);
  else paintMasonry();
  paintSignboard(painter, {
    caption: CROSSINGS_SPRITES.gateCaption,
    color: '#8c2a30',
    capHeightM: 0.46,
    y: 8.8,
  });
}

export const archway: LandmarkScenery = {
  plot: { lengthM: 30, leftM: TOWER.pierM + RAMPART.widthM, rightM: TOWER.pierM + RAMPART.widthM },
  decorateSite(site) {
    const span = getSpan(site);
    const { lengthM, pierM } = TOWER;
    const halfWidthM = span.halfWidthM + ARCH.setbackM;
    const widthM = 2 * (halfWidthM + pierM + RAMPART.widthM);
    site.addProp(
      createModelProp({ widthM, lengthM, facets: createVault(halfWidthM), sortBiasM: lengthM }, span.center),
    );
    site.addProp(
      createFlatProp(offsetPose(span.center, 0, -lengthM / 2), { widthM, sortBiasM: 1.5 }, (painter) =>
        paintGate(painter, halfWidthM),
      ),
    );
    addSlabShadow(site, span.center, { widthM, lengthM: lengthM + 3, heightM: 4.2 });
    addLightPool(site, span.center, 9);
  },
};
