import { createRandom } from '../../../content/random';
import { mixColors } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import { fillWindow, paintDetailedFacades } from './facade';
import { getFloorLevel, type House, HOUSE, HOUSE_COLORS } from './house';
import { SHOPS } from './shops';

const HALF_DEPTH_M = HOUSE.depthM / 2;
const WINDOW_XS = [-2.9, 2];

function paintRoofTop(painter: Painter, { heightM, hasTiledRoof }: House): void {
  if (hasTiledRoof) {
    const eavesM = HALF_DEPTH_M + 0.35;
    const ridgeM = HALF_DEPTH_M - 2;
    // prettier-ignore
    painter.fillQuad([[-eavesM, heightM - 0.05], [eavesM, heightM - 0.05], [ridgeM, heightM + 1.3], [-ridgeM, heightM + 1.3]], '#e2714a');
    return;
  }
  // A stainless-steel water tank on its stand.
  painter.fillRect({ x: -0.6, y: heightM - 0.1, width: 1.2, height: 0.5 }, '#788496');
  painter.fillRect({ x: -0.9, y: heightM + 0.35, width: 1.8, height: 0.9 }, '#d5dfe8');
  painter.fillRect({ x: -0.22, y: heightM + 0.35, width: 0.44, height: 0.9 }, '#4d8ed0');
}

/** Paints the party wall of `house` from `bottomM` up, centred on x = 0. */
export function paintSideWall(painter: Painter, house: House, bottomM: number): void {
  const { heightM, wallColor, hasTiledRoof } = house;
  const random = createRandom(house.seed + 1);
  const across = { x: -HALF_DEPTH_M - 0.03, width: HOUSE.depthM + 0.06 };
  const windowColor = mixColors(house.shutterColor, wallColor, 0.3);
  paintRoofTop(painter, house);
  painter.fillRect(
    { ...across, y: bottomM, height: heightM - bottomM - 0.1 },
    mixColors(wallColor, '#f3e2d0', 0.3),
  );
  painter.fillRect(
    { ...across, y: heightM - 0.35, height: 0.35 },
    hasTiledRoof ? '#c4553a' : HOUSE_COLORS.trim,
  );
  for (let index = 1; index < house.upperFloorCount; index++) {
    const y = getFloorLevel(index) + 1.1;
    if (y < bottomM) continue;
    for (const x of WINDOW_XS)
      fillWindow(painter, { x, y, width: 0.9, height: 1.2 }, { color: windowColor, isLit: random() < 0.35 });
  }
}

/** Returns the two shop fronts with which `house` faces a side street. */
export function getCornerFronts(house: House): House[] {
  return [0, 1].map((index) => ({
    ...house,
    x: (index - 1) * HALF_DEPTH_M,
    widthM: HALF_DEPTH_M - index * 0.22,
    front: house.front === 'balcony' ? 'shutters' : house.front,
    shopIndex: (house.shopIndex + 5 * (index + 1)) % SHOPS.length,
    seed: house.seed + index,
  }));
}

export function paintCornerWall(painter: Painter, house: House): void {
  paintRoofTop(painter, house);
  paintDetailedFacades(painter, getCornerFronts(house));
}
