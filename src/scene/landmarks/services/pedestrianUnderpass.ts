import { PEOPLE_SPRITES, SERVICES_SPRITES, TREES_SPRITES } from '../../assets.generated';
import { mixColors } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import { createBillboard } from '../../props/spriteProps';
import { addBuilding, type Building } from '../../settings/building';
import { addFence } from '../../settings/fence';
import { addTree } from '../../settings/tree';
import { SIDES } from '../../world/stripGeometry';
import type { LandmarkScenery, Roadside } from '../../world/types';
import { addLightPool, paintGroundAt } from '../parts/ground';
import { paintHandrail } from '../parts/lines';
import { fillBoxArea, getCenteredBox } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { paintWindowRow } from '../parts/windows';

const SQUARE = { lengthM: 30, widthM: 9, color: '#e8d5bb' };
const STAIRWELL = { setbackM: 3, widthM: 3.2, lengthM: 4.8, stepCount: 8, stepColor: '#f3e8d8' };
const TUNNEL = {
  heightM: 2.5,
  ringCount: 5,
  mouthColors: { day: '#a89cb0', night: '#ffd98a' },
  depthColor: '#3f3448',
};

/** Each ring is lower and narrower than the one before, so the tunnel seems to descend. */
function paintTunnel(painter: Painter): void {
  const { heightM, ringCount, mouthColors, depthColor } = TUNNEL;
  const mouthColor = painter.isNight ? mouthColors.night : mouthColors.day;
  for (let index = 0; index < ringCount; index++) {
    const ratio = index / (ringCount - 1);
    painter.fillRect(
      getCenteredBox(STAIRWELL.widthM * (1 - 0.3 * ratio), -0.05, heightM * (1 - 0.72 * ratio)),
      mixColors(mouthColor, depthColor, ratio),
    );
  }
}

const PORCH: Building = {
  widthM: 4,
  lengthM: 6,
  heightM: 3.4,
  wallColor: LANDMARK_COLORS.white,
  roof: {
    shape: 'gable',
    ridgeAxis: 'z',
    riseM: 0.9,
    color: '#5cc2d0',
    material: 'sheetMetal',
    overhangM: 0.3,
  },
  paintWall(painter, wall) {
    if (wall.side !== 'near')
      return paintWindowRow(painter, wall, {
        sillM: 0.9,
        spacingM: 2,
        widthM: 1.6,
        heightM: 1.9,
        glassColor: '#7fb9d6',
        isLit: true,
      });
    painter.paintEmissive(() => paintTunnel(painter));
    paintSignboard(painter, {
      caption: SERVICES_SPRITES.underpassCaption,
      color: LANDMARK_COLORS.blue,
      capHeightM: 0.43,
      y: 2.9,
    });
  },
};

/** The steps narrow and take the colour of the tunnel as they descend. */
function paintSteps(painter: Painter): void {
  const { widthM, lengthM, stepCount, stepColor } = STAIRWELL;
  const stepM = lengthM / stepCount;
  fillBoxArea(painter, getCenteredBox(widthM, 0, lengthM), '#5a5068');
  painter.paintReflective(() => {
    for (let index = 0; index < stepCount; index++) {
      const ratio = index / (stepCount - 1);
      painter.fillRect(
        getCenteredBox(widthM * (1 - 0.2 * ratio), index * stepM, stepM * 0.68),
        mixColors(stepColor, TUNNEL.depthColor, ratio),
      );
    }
  });
}

function addEntrance(roadside: Roadside): void {
  const { setbackM, widthM, lengthM } = STAIRWELL;
  paintGroundAt(roadside, 'verge', roadside.getPose(0, SQUARE.widthM / 2), (painter) =>
    fillBoxArea(painter, getCenteredBox(SQUARE.widthM, -SQUARE.lengthM / 2, SQUARE.lengthM), SQUARE.color),
  );
  paintGroundAt(roadside, 'verge', roadside.getPose(0, setbackM), paintSteps);
  for (const offsetM of [-widthM / 2, widthM / 2]) {
    addFence(roadside, {
      setbackM: setbackM + offsetM,
      endM: lengthM,
      sortBiasM: 0,
      paint: (painter) =>
        paintHandrail(
          painter,
          { from: [0, 0], to: [lengthM, 0], heightM: 1, postSpacingM: 0.3 },
          LANDMARK_COLORS.teal,
        ),
    });
  }
  addBuilding(roadside, PORCH, roadside.getPose(lengthM + PORCH.lengthM / 2, setbackM));
  roadside.addProp(
    createBillboard(PEOPLE_SPRITES.pupilWalking[2], roadside.getPose(-0.6, setbackM + 0.7), {
      isDecoration: true,
    }),
  );
  addTree(roadside, TREES_SPRITES.blossomTree, roadside.getPose(12, 7.5));
  addLightPool(roadside, roadside.getPose(0, setbackM), 6);
}

export const pedestrianUnderpass: LandmarkScenery = {
  plot: { lengthM: SQUARE.lengthM, leftM: SQUARE.widthM, rightM: SQUARE.widthM },
  decorateSite: (site) => SIDES.forEach((side) => addEntrance(site.roadsides[side])),
};
