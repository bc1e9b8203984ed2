import { pickItem } from '../../../content/random';
import { CITY_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import { addLightPool } from '../../landmarks/parts/ground';
import { fillStripes } from '../../landmarks/parts/stripes';
import { paintFramedWindow } from '../../landmarks/parts/windows';
import type { Roadside } from '../../world/types';
import { addBuilding, type Building, type Wall } from '../building';
import { fillWindow } from '../city/facade';
import { HOUSE_COLORS } from '../city/house';
import { SHOPS } from '../city/shops';
import { createCottage } from '../houses';
import { addDetail, addLotTree, fillLot } from '../lot';

export const SHEET_METAL_COLORS: Color[] = ['#4f93cf', '#4fae9a', '#c9604c', '#9aa9bb'];

const BODY = { widthM: 5.6, lengthM: 7, heightM: 4.1, detailDepthM: 104 };
const SETBACK_M = 2.9;
const ATTIC_WINDOW = { x: -0.9, y: 3.4, width: 1.8, height: 0.9 };
const GOODS_COLORS = ['#ffcb57', '#f2705c', '#86d0bf', '#8fce5e'];

function paintShopFront(painter: Painter, { widthM, isGableEnd }: Wall, shopIndex: number): void {
  const { color } = SHOPS[shopIndex];
  const getBand = (y: number, height: number, marginM: number) => ({
    x: marginM - widthM / 2,
    y,
    width: widthM - 2 * marginM,
    height,
  });
  fillWindow(painter, getBand(0.1, 2.5, 0.45), { color: '#5a4048', isLit: true });
  painter.fillRect({ x: -2.1, y: 0.1, width: 2.9, height: 0.85 }, '#c98f5c');
  GOODS_COLORS.forEach((goodsColor, index) =>
    painter.fillRect(
      { x: -2 + index * 0.7, y: 0.95, width: 0.58, height: 0.3 + ((index + shopIndex) % 3) * 0.16 },
      goodsColor,
    ),
  );
  fillStripes(painter, getBand(2.3, 0.55, 0.1), {
    baseColor: color,
    stripeColor: HOUSE_COLORS.trim,
    stripeM: 0.45,
  });
  if (isGableEnd) return paintFramedWindow(painter, ATTIC_WINDOW);
  painter.paintEmissive(() => painter.fillRect(getBand(2.95, 1, 0.2), color));
  painter.drawDecal(CITY_SPRITES.shopNames[shopIndex], { y: 3.38, scale: 1.1 });
}

/** Adds a roadside shop under a metal roof, with a stall and its customers' motorbikes in the forecourt. */
export function addShop(lot: Roadside): void {
  const { random, lengthM, side } = lot;
  const shopIndex = Math.floor(random() * SHOPS.length);
  const forecourtM = lengthM - BODY.lengthM - 0.8;
  const shop: Building = {
    ...createCottage(random),
    ...BODY,
    roof: {
      shape: 'gable',
      ridgeAxis: 'x',
      riseM: 1.3,
      color: pickItem(random, SHEET_METAL_COLORS),
      material: 'sheetMetal',
    },
    paintWall: (painter, wall) => paintShopFront(painter, wall, shopIndex),
  };
  fillLot(lot, '#e4d6c0', { toOffsetM: 11 });
  addBuilding(lot, shop, lot.getPose(forecourtM + BODY.lengthM / 2, SETBACK_M + BODY.widthM / 2));
  addDetail(lot, pickItem(random, CITY_SPRITES.stalls), [forecourtM - 4, 5]);
  const bikes = side === 'left' ? CITY_SPRITES.bikesFacingLeft : CITY_SPRITES.bikesFacingRight;
  for (const offsetM of [1, 2.1]) addDetail(lot, pickItem(random, bikes), [forecourtM - offsetM, 2.2]);
  addLotTree(lot, pickItem(random, TREES_SPRITES.greenTrees), [1, 11]);
  addLightPool(lot, lot.getPose(forecourtM, SETBACK_M), 6.5);
}
