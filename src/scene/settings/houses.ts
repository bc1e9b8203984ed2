// The detached houses of the suburb and the countryside.
import { createRandom, createSeed, pickItem, pickNumber, type Random } from '../../content/random';
import { type Color, mixColors } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import { getEvenPositions } from '../world/course';
import type { Building, Wall } from './building';
import { fillWindow } from './city/facade';
import { HOUSE_COLORS } from './city/house';

export const STOREY_M = 3;

const BAY_M = 2.7;
const LIT_WINDOW_PROBABILITY = 0.65;
const WALL_COLORS = ['#ffcb57', '#ffdf94', '#fff0d4', '#fff0d4', '#a9dcc8', '#f9bfae', '#b4d6ee'];
const SHUTTER_COLORS = ['#1f7f6c', '#2f6f9f', '#8a5038'];
const TILE_COLORS = ['#dc6a42', '#e57f4c', '#c8553c'];
const VILLA_ROOF_COLORS = [...TILE_COLORS, '#4f7fb8', '#5d6a86'];
const OPENINGS = {
  door: { widthM: 1.1, shutterM: 0.4, y: 0.15, height: 2.15 },
  window: { widthM: 0.75, shutterM: 0.36, y: 1, height: 1.25 },
};

interface Facade {
  shutterColor: Color;
  /** Selects the windows that are lit at night. */
  seed: number;
}

function paintOpening(
  painter: Painter,
  { widthM, shutterM, y, height }: typeof OPENINGS.door,
  { shutterColor, isLit }: { shutterColor: Color; isLit: boolean },
): void {
  const getBox = (width: number, marginM = 0) => ({
    x: -width / 2,
    y: y - marginM,
    width,
    height: height + 2 * marginM,
  });
  painter.fillRect(getBox(widthM + 2 * shutterM + 0.24, 0.12), HOUSE_COLORS.trim);
  painter.fillRect(getBox(widthM + 2 * shutterM), shutterColor);
  fillWindow(painter, getBox(widthM), { color: HOUSE_COLORS.glass, isLit });
}

/** Paints a plinth and shuttered windows on every storey, with a door in the middle bay. */
export function paintShutteredWall(painter: Painter, wall: Wall, { shutterColor, seed }: Facade): void {
  const { widthM, heightM, isGableEnd } = wall;
  const random = createRandom(seed + widthM);
  const bays = getEvenPositions({ lengthM: widthM }, BAY_M);
  const across = { x: -widthM / 2, width: widthM };
  painter.fillRect({ ...across, y: 0, height: 0.45 }, '#8a504050');
  if (isGableEnd) painter.fillRect({ x: -0.3, y: heightM + 0.3, width: 0.6, height: 0.5 }, shutterColor);
  for (let y = 0; y + STOREY_M <= heightM; y += STOREY_M) {
    if (y > 0) painter.fillRect({ ...across, y: y - 0.1, height: 0.3 }, HOUSE_COLORS.trim);
    bays.forEach((bayM, index) => {
      const opening = y === 0 && 2 * index + 1 === bays.length ? OPENINGS.door : OPENINGS.window;
      const isLit = random() < LIT_WINDOW_PROBABILITY;
      painter.paintTransformed({ x: across.x + bayM, y }, () =>
        paintOpening(painter, opening, { shutterColor, isLit }),
      );
    });
  }
}

function createWalls(random: Random): Pick<Building, 'wallColor' | 'paintWall'> {
  const facade = { shutterColor: pickItem(random, SHUTTER_COLORS), seed: createSeed(random) };
  return {
    wallColor: pickItem(random, WALL_COLORS),
    paintWall: (painter, wall) => paintShutteredWall(painter, wall, facade),
  };
}

/** One storey and three bays under a tiled roof, facing either the road or its yard. */
export function createCottage(random: Random): Building {
  const ridgeAxis = pickItem(random, ['x', 'z'] as const);
  const frontM = pickNumber(random, 7.4, 8.8);
  const depthM = pickNumber(random, 4.8, 6);
  return {
    ...createWalls(random),
    widthM: ridgeAxis === 'x' ? frontM : depthM,
    lengthM: ridgeAxis === 'x' ? depthM : frontM,
    heightM: STOREY_M,
    roof: {
      shape: pickItem(random, ['gable', 'gable', 'hip'] as const),
      ridgeAxis,
      riseM: pickNumber(random, 1.7, 2.1),
      color: mixColors(pickItem(random, TILE_COLORS), '#8a5a48', 0.25 * random()),
    },
  };
}

export function createVilla(random: Random): Building {
  return {
    ...createWalls(random),
    widthM: pickNumber(random, 5.4, 7.2),
    lengthM: pickNumber(random, 7.4, 8.4),
    heightM: 2 * STOREY_M,
    roof: {
      shape: pickItem(random, ['gable', 'hip', 'hip'] as const),
      ridgeAxis: 'z',
      riseM: pickNumber(random, 2, 2.5),
      color: pickItem(random, VILLA_ROOF_COLORS),
    },
  };
}
