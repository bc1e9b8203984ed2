import { pickItem, pickNumber, type Random } from '../../../content/random';
import { RURAL_SPRITES } from '../../assets.generated';
import { type Color, mixColors } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Sprite } from '../../graphics/sprite';
import { type Band, fillBand, getEvenPositions } from '../../world/course';
import { getSideSign } from '../../world/stripGeometry';
import type { Roadside } from '../../world/types';
import { addDetail, LOT } from '../lot';

export const GRASS_COLOR = '#82bd5a';

const DYKE = { halfWidthM: 0.3, halfLengthM: 0.5, faceM: 0.55, faceColor: '#5a6a40' };
const FAR_DYKE_SETBACKS_M = [LOT.backM, 25, 36, 50, 66, 84];
const ROWS = { spacingM: 2.3, scale: 1, maxOffsetM: 0.15, maxDepthM: 64 };
// At a junction a field is also seen from its side, where aligned rows would merge into one line.
const JUNCTION_ROWS = { ...ROWS, spacingM: 1.9, scale: 0.62, maxOffsetM: 1.4 };
const OFFSET_RATIOS = [-1, 1, -0.3, 0.4];
const OUTER_FIELD = { minSetbackM: 9, spacingRatio: 1.45 };
const WORKER = { probability: 0.4, scale: 1.2 };

export interface CropStage {
  /** Each field has a colour between these two. */
  colors: [Color, Color];
  row: Sprite;
  workers: Sprite[];
}

const { stoopingFarmers, carryingFarmer, buffaloes, egrets, ducks, haystack } = RURAL_SPRITES;

export const CROP_STAGES = {
  flooded: {
    colors: ['#9fd6d8', '#bfe3d6'],
    row: RURAL_SPRITES.seedlings,
    workers: [...stoopingFarmers, ducks],
  },
  green: {
    colors: ['#62b84e', '#a6d85a'],
    row: RURAL_SPRITES.greenRice,
    workers: [...stoopingFarmers, egrets, egrets],
  },
  ripe: {
    colors: ['#f3cc4c', '#d8cc52'],
    row: RURAL_SPRITES.ripeRice,
    workers: [...stoopingFarmers, carryingFarmer],
  },
  harvested: {
    colors: ['#e9d395', '#dcbf80'],
    row: RURAL_SPRITES.stubble,
    workers: [...buffaloes, haystack],
  },
} satisfies Record<string, CropStage>;

/** Paints a field inside `band`, and the face of the dyke beyond it, which makes it look sunken. */
function paintField(painter: Painter, roadside: Roadside, band: Band, color: Color): void {
  const endM = roadside.lengthM - DYKE.halfLengthM;
  const across = {
    fromOffsetM: band.fromOffsetM + DYKE.halfWidthM,
    toOffsetM: band.toOffsetM - DYKE.halfWidthM,
  };
  fillBand(painter, roadside, { ...across, startM: DYKE.halfLengthM, endM }, color);
  if (band.toOffsetM > LOT.backM) return;
  fillBand(
    painter,
    roadside,
    { ...across, startM: endM - DYKE.faceM, endM },
    mixColors(color, DYKE.faceColor, 0.55),
  );
}

function pickFieldColor(random: Random, { colors }: CropStage): Color {
  return mixColors(...colors, random());
}

/** Covers the land out to 84 m: grass under the lots, and beyond them fields in any of `stages`. */
export function addFarPaddies(roadside: Roadside, stages: CropStage[] = Object.values(CROP_STAGES)): void {
  const inwardCurvature = roadside.curvature * getSideSign(roadside.side);
  roadside.paintGround('terrain', (painter, random) => {
    FAR_DYKE_SETBACKS_M.forEach((toOffsetM, index) => {
      const band = { fromOffsetM: FAR_DYKE_SETBACKS_M[index - 1] ?? 0, toOffsetM };
      // Beyond the centre of a bend, a band would turn inside out.
      if (toOffsetM * inwardCurvature >= 1) return;
      fillBand(painter, roadside, band, GRASS_COLOR);
      if (index > 0) paintField(painter, roadside, band, pickFieldColor(random, pickItem(random, stages)));
    });
  });
}

function addRiceRows(lot: Roadside, row: Sprite, middleM: number): void {
  const rows = lot.section.junction ? JUNCTION_ROWS : ROWS;
  const spacingM = rows.spacingM * (middleM > OUTER_FIELD.minSetbackM ? OUTER_FIELD.spacingRatio : 1);
  getEvenPositions({ lengthM: lot.lengthM - 1 }, spacingM).forEach((alongM, index) => {
    const offsetM = OFFSET_RATIOS[index % OFFSET_RATIOS.length] * rows.maxOffsetM;
    addDetail(lot, row, [alongM, middleM + offsetM], rows);
  });
}

/** Adds a field with upright rows of rice, and sometimes someone at work in it. */
export function addPaddy(lot: Roadside, band: Band, stage: CropStage): void {
  const { random, lengthM } = lot;
  const color = pickFieldColor(random, stage);
  const middleM = (band.fromOffsetM + band.toOffsetM) / 2;
  lot.paintGround('verge', (painter) => paintField(painter, lot, band, color));
  addRiceRows(lot, stage.row, middleM);
  if (lot.isNight || random() > WORKER.probability) return;
  const position = [lengthM * pickNumber(random, 0.2, 0.8), middleM + pickNumber(random, -1.8, 1)] as const;
  addDetail(lot, pickItem(random, stage.workers), position, WORKER);
}
