import { pickItem, pickNumber, type Random } from '../../../content/random';
import type { Side } from '../../../simulation/types';
import { RIVER_SPRITES, RURAL_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { addDetail, addLotTree, sliceRoadside } from '../../settings/lot';
import { GRASS_COLOR } from '../../settings/rural/paddies';
import { paintRipples, WATER_COLORS } from '../../settings/water';
import { fillBand, toGroundPoint } from '../../world/course';
import { SIDES } from '../../world/stripGeometry';
import type { LandmarkSite, Roadside } from '../../world/types';

/** From each end of the section to the water, beside the road. */
export const BANK_M = 3;
export const RIVER_REACH_M = 84;

const RIPPLE_REACH_M = 26;
const BANK_SETBACKS_M = [0, 3, 6, 10, 15, 22, 32, 50, RIVER_REACH_M];
const MAX_MEANDER_M = 2.6;
/** From the water inland. */
const BANK_BANDS = [
  { widthM: BANK_M + 2.2, color: WATER_COLORS.shallow },
  { widthM: BANK_M, color: '#dcc38e' },
  { widthM: 1, color: GRASS_COLOR },
];

function paintBanks(painter: Painter, random: Random, shore: Roadside): void {
  for (const [endM, sign] of [
    [0, 1],
    [shore.lengthM, -1],
  ]) {
    const meandersM = BANK_SETBACKS_M.map((setbackM) => Math.min(setbackM / 3, MAX_MEANDER_M) * random());
    const getPoint = (index: number, reachM: number) =>
      toGroundPoint(shore.getPose(endM + sign * reachM, BANK_SETBACKS_M[index]));
    for (const { widthM, color } of BANK_BANDS) {
      for (let index = 1; index < BANK_SETBACKS_M.length; index++) {
        const waterline = [index, index - 1].map((corner) => getPoint(corner, widthM + meandersM[corner]));
        painter.fillArea([getPoint(index - 1, -0.2), getPoint(index, -0.2), ...waterline], color);
      }
    }
  }
}

function addBankPlants(shore: Roadside): void {
  const { random, lengthM, section } = shore;
  const { bamboo, coconutPalms, grass } = RURAL_SPRITES;
  const trees = section.profile.setting === 'mountain' ? [bamboo] : [bamboo, ...coconutPalms];
  for (const setbackM of [8, 15, 27]) addLotTree(shore, pickItem(random, trees), [lengthM - 0.5, setbackM]);
  for (const setbackM of [3.2, 5.5, 9]) {
    for (const alongM of [BANK_M, lengthM - BANK_M])
      addDetail(shore, grass, [alongM, setbackM], { scale: pickNumber(random, 1.5, 2.2) });
  }
}

/** Fills one side of the section with water between two banks, and returns that side from end to end. */
export function addRiverSide(site: LandmarkSite, side: Side): Roadside {
  const halfLengthM = site.section.lengthM / 2;
  const shore = sliceRoadside(site.roadsides[side], -halfLengthM, halfLengthM);
  shore.paintGround('terrain', (painter, random) => {
    fillBand(painter, shore, { fromOffsetM: 0, toOffsetM: RIVER_REACH_M }, WATER_COLORS.deep);
    paintRipples(painter, random, shore, { fromOffsetM: 0, toOffsetM: RIPPLE_REACH_M });
    paintBanks(painter, random, shore);
  });
  addBankPlants(shore);
  return shore;
}

export function addRiverWithBoats(site: LandmarkSite): void {
  for (const side of SIDES) {
    const shore = addRiverSide(site, side);
    const position = [
      shore.lengthM * pickNumber(site.random, 0.45, 0.72),
      pickNumber(site.random, 6, 8.5),
    ] as const;
    addDetail(shore, RIVER_SPRITES.sampan, position, { isMirrored: side === 'left', maxDepthM: 140 });
  }
}
