import { SERVICES_SPRITES } from '../../assets.generated';
import { ROAD_COLORS } from '../../carriageway/palette';
import type { Painter } from '../../graphics/painter';
import type { Artwork } from '../../graphics/resources';
import { createModelProp } from '../../props/model';
import { placeArtwork } from '../../props/plane';
import type { Prop } from '../../props/prop';
import { createBillboard } from '../../props/spriteProps';
import { addBuilding, type Building, createBuilding } from '../../settings/building';
import { addFence } from '../../settings/fence';
import type { LandmarkScenery, Roadside } from '../../world/types';
import { addLightPool } from '../parts/ground';
import { paintHandrail } from '../parts/lines';
import { fillBoxArea, getCenteredBox } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { fillStripes, RED_STRIPES } from '../parts/stripes';
import { paintWindowRow } from '../parts/windows';
import { paintPlot, SERVICE_PLOT } from './forecourt';
import { addWindsock } from './windsock';

const { white, blue, steel } = LANDMARK_COLORS;
const RUNWAY = { x: 5, y: -14, width: 80, height: 20 };
/** A flight starts and ends `reachM` from the road, outside the view at any visible distance. */
const FLIGHT = { reachM: 92, speedMps: 30, alongM: 20, crossingHeightM: 17, climbRad: 0.1, lengthM: 21 };
const AIRLINER_ARTWORK: Artwork = {
  shade: 0,
  paint: (painter) => painter.drawDecal(SERVICES_SPRITES.airliner, { rotationRad: -1.5 * FLIGHT.climbRad }),
};

const TERMINAL: Building = {
  widthM: 13,
  lengthM: 6,
  heightM: 5.4,
  wallColor: white,
  roof: { shape: 'hip', ridgeAxis: 'x', riseM: 1.2, color: '#5cc2d0', material: 'sheetMetal' },
  paintWall(painter, wall) {
    paintWindowRow(painter, wall, {
      sillM: 0.4,
      spacingM: 2.1,
      widthM: 1.8,
      heightM: 2.4,
      glassColor: '#5d9cc4',
      isLit: true,
    });
    if (wall.side === 'near')
      paintSignboard(painter, {
        caption: SERVICES_SPRITES.airfieldCaption,
        color: blue,
        capHeightM: 0.7,
        x: -3.4,
        y: 3.95,
      });
  },
};

const TOWER_CAB: Building = {
  y: 11,
  widthM: 4.6,
  lengthM: 4.6,
  heightM: 2.8,
  wallColor: white,
  roof: {
    shape: 'hip',
    ridgeAxis: 'x',
    riseM: 1.6,
    color: LANDMARK_COLORS.red,
    material: 'sheetMetal',
    overhangM: 0.2,
  },
  paintWall: (painter, wall) =>
    paintWindowRow(painter, wall, {
      sillM: 0.8,
      spacingM: 2.2,
      widthM: 2,
      heightM: 1.5,
      glassColor: '#3d82b6',
      isLit: true,
    }),
};
const TOWER_SHAFT: Artwork = {
  shade: 0.3,
  paint(painter) {
    painter.paintReflective(() =>
      fillStripes(painter, getCenteredBox(2.6, 0, 11), { ...RED_STRIPES, stripeM: 1.1 }),
    );
    // prettier-ignore
    painter.fillQuad([[-1.3, 9.8], [1.3, 9.8], [2.6, 11.6], [-2.6, 11.6]], LANDMARK_COLORS.concrete);
  },
};

function paintRunway(painter: Painter): void {
  const { x, y, width, height } = RUNWAY;
  fillBoxArea(
    painter,
    { x: 1, y: -SERVICE_PLOT.lengthM / 2, width: x + width, height: SERVICE_PLOT.lengthM },
    ROAD_COLORS.lawn,
  );
  fillBoxArea(painter, RUNWAY, '#7d8094');
  painter.paintReflective(() => {
    for (let offsetM = 1; offsetM < height - 1; offsetM += 2.4)
      painter.fillRect({ x: x + 1, y: y + offsetM, width: 6, height: 1.2 }, white);
  });
}

function createDeparture(lot: Roadside, timeSec: number): Prop {
  const { reachM, speedMps, alongM, crossingHeightM, climbRad, lengthM } = FLIGHT;
  const setbackM = reachM - ((timeSec * speedMps) % (2 * reachM));
  const plane = placeArtwork(AIRLINER_ARTWORK, { origin: [0, crossingHeightM - setbackM * climbRad, 0] });
  return createModelProp({ widthM: lengthM, lengthM: 0, planes: [plane] }, lot.getPose(alongM, setbackM));
}

export const airfield: LandmarkScenery = {
  plot: { lengthM: SERVICE_PLOT.lengthM, rightM: RUNWAY.x + RUNWAY.width },
  decorateSite({ roadsides: { right: lot } }) {
    const towerPlanes = [placeArtwork(TOWER_SHAFT, { origin: [0, 0, 0] }), ...createBuilding(TOWER_CAB)];
    paintPlot(lot, paintRunway);
    addBuilding(lot, TERMINAL, lot.getPose(15, 10));
    lot.addProp(createModelProp({ ...TOWER_CAB, planes: towerPlanes }, lot.getPose(20, 10)));
    lot.addProp(createBillboard(SERVICES_SPRITES.airliner, lot.getPose(2, 19)));
    addWindsock(lot, [10, 2.8]);
    addFence(lot, {
      setbackM: 2,
      startM: -SERVICE_PLOT.lengthM / 2,
      endM: SERVICE_PLOT.lengthM / 2,
      sortBiasM: 8,
      paint: (painter, lengthM) =>
        paintHandrail(painter, { from: [0, 0], to: [lengthM, 0], heightM: 1.6, postSpacingM: 1 }, steel),
    });
    lot.addAnimation(({ timeSec }) => [createDeparture(lot, timeSec)]);
    addLightPool(lot, lot.getPose(2, 10), 12);
  },
};
