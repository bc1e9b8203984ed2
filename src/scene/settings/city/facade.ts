import { createRandom, pickItem, pickNumber, type Random } from '../../../content/random';
import { CITY_SPRITES } from '../../assets.generated';
import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Box } from '../../graphics/shapes';
import { getFloorLevel, type House, HOUSE_COLORS } from './house';
import { SHOPS } from './shops';

// Each wall reaches under its neighbour, which hides the seam between them even at a grazing angle.
const WALL_OVERLAP_M = 0.25;
const LIT_WINDOW_PROBABILITY = 0.55;
const GOODS_COLORS = ['#ffcb57', '#f2705c', '#86d0bf', '#fff0d4', '#8fce5e'];
const AWNING_STRIPE_COUNT = 9;
export const AWNING = { reachM: 1.3, frontHeightM: 2.5, slopeLengthM: 1.48, valanceM: 0.28 };

/** Centres are ratios of the facade's width. */
const WINDOW_STYLES = {
  balcony: { centers: [0.5], widthM: 1.6, shutterM: 0.6, sillM: 0.2 },
  shutters: { centers: [0.28, 0.72], widthM: 0.75, shutterM: 0.34, sillM: 0.8 },
  ribbon: { centers: [0.5], widthM: 2.9, shutterM: 0, sillM: 0.9 },
};
const WINDOW_TOP_M = 2.35;

function getBand({ x, widthM }: House, y: number, height: number, marginM = 0): Box {
  return { x: x + marginM, y, width: widthM - 2 * marginM, height };
}

export function fillWindow(
  painter: Painter,
  box: Box,
  { color, isLit }: { color: Color; isLit: boolean },
): void {
  if (painter.isNight && isLit) painter.paintEmissive(() => painter.fillRect(box, HOUSE_COLORS.litWindow));
  else painter.fillRect(box, color);
}

function paintShop(painter: Painter, house: House): void {
  const signboard = getBand(house, 3.25, 0.95, 0.15);
  const { color } = SHOPS[house.shopIndex];
  fillWindow(painter, getBand(house, 0.1, 2.8, 0.4), { color: '#5a4048', isLit: true });
  if (painter.isNight) painter.paintEmissive(() => painter.fillRect(signboard, color));
  else painter.fillRect(signboard, color);
}

function paintShopDisplay(painter: Painter, { x }: House, random: Random): void {
  painter.fillRect({ x: x + 0.6, y: 0.1, width: 1.7, height: 0.9 }, '#c98f5c');
  painter.fillRect({ x: x + 2.5, y: 0.1, width: 0.14, height: 2.8 }, HOUSE_COLORS.trim);
  for (const offsetM of [0.7, 1.5]) {
    painter.fillRect(
      { x: x + offsetM, y: 1, width: 0.66, height: pickNumber(random, 0.3, 0.6) },
      pickItem(random, GOODS_COLORS),
    );
  }
}

function paintUpperFloor(
  painter: Painter,
  house: House,
  { levelM, isLit, isDetailed }: { levelM: number; isLit: boolean; isDetailed: boolean },
): void {
  const { centers, widthM, shutterM, sillM } = WINDOW_STYLES[house.front];
  const y = levelM + sillM;
  const height = WINDOW_TOP_M - sillM;
  if (isDetailed) painter.fillRect(getBand(house, levelM - 0.1, 0.16), HOUSE_COLORS.trim);
  for (const center of centers) {
    const x = house.x + center * house.widthM - widthM / 2;
    const opening = { x: x - shutterM, y, width: widthM + 2 * shutterM, height };
    if (!isDetailed) {
      fillWindow(painter, opening, { color: shutterM > 0 ? house.shutterColor : HOUSE_COLORS.glass, isLit });
      continue;
    }
    painter.fillRect(
      { x: opening.x - 0.1, y: y - 0.12, width: opening.width + 0.2, height: height + 0.3 },
      HOUSE_COLORS.trim,
    );
    if (shutterM > 0) painter.fillRect(opening, house.shutterColor);
    fillWindow(painter, { x, y, width: widthM, height }, { color: HOUSE_COLORS.glass, isLit });
  }
}

export function paintFacade(painter: Painter, house: House, { isDetailed }: { isDetailed: boolean }): void {
  const { x, widthM, heightM, hasTiledRoof } = house;
  const random = createRandom(house.seed);
  const corniceM = hasTiledRoof ? 0.8 : 0.35;
  const across = { x, width: widthM + WALL_OVERLAP_M };
  painter.fillRect({ ...across, y: 0, height: heightM - corniceM / 2 }, house.wallColor);
  painter.fillRect(
    { ...across, y: heightM - corniceM, height: corniceM },
    hasTiledRoof ? HOUSE_COLORS.tiles : HOUSE_COLORS.trim,
  );
  paintShop(painter, house);
  for (let index = 0; index < house.upperFloorCount; index++) {
    paintUpperFloor(painter, house, {
      levelM: getFloorLevel(index),
      isLit: random() < LIT_WINDOW_PROBABILITY,
      isDetailed,
    });
  }
  if (isDetailed) paintShopDisplay(painter, house, random);
}

/** Paints the lettering last, so that it does not split the rectangles into several GPU draws. */
export function paintDetailedFacades(painter: Painter, houses: House[]): void {
  for (const house of houses) paintFacade(painter, house, { isDetailed: true });
  for (const { x, widthM, shopIndex } of houses) {
    painter.drawDecal(CITY_SPRITES.shopNames[shopIndex], { x: x + widthM / 2, y: 3.66 });
  }
}

export function paintAwning(painter: Painter, house: House, heightM: number): void {
  const cloth = getBand(house, 0, heightM, 0.15);
  painter.fillRect(cloth, SHOPS[house.shopIndex].color);
  if (house.awning === 'plain') return;
  const width = cloth.width / AWNING_STRIPE_COUNT;
  for (let index = 1; index < AWNING_STRIPE_COUNT; index += 2) {
    painter.fillRect({ x: cloth.x + index * width, y: 0, width, height: heightM }, HOUSE_COLORS.trim);
  }
}

export function paintBalconies(painter: Painter, house: House): void {
  if (house.front !== 'balcony') return;
  const random = createRandom(house.seed);
  for (let index = 0; index < house.upperFloorCount; index++) {
    painter.drawDecal(pickItem(random, CITY_SPRITES.balconies), {
      x: house.x + house.widthM / 2,
      y: getFloorLevel(index),
    });
  }
}
