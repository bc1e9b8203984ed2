import { pickItem, pickNumber, type Random } from '../../../content/random';
import { ROAD_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { getOvalPoints } from '../../graphics/shapes';
import { createBillboard } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import { SIDES } from '../../world/stripGeometry';
import type { LandmarkScenery, Stretch } from '../../world/types';
import { paintGroundAt } from '../parts/ground';
import { getLaneCenters } from '../parts/lanes';
import { fillBoxArea } from '../parts/painting';
import { createBlob, fitOutline } from './blob';

const BED_COLOR = '#b3a292';
const RUT = { offsetsM: [-0.75, 0.75], widthM: 0.5, color: '#a39283' };
const STONES = {
  perSquareM: 1.3,
  maxCount: 150,
  outline: getOvalPoints({ x: 0, y: 0, radius: 1 }, 5),
  colors: ['#e6dccd', '#7d7580', '#d0c2b0', '#8f8078'],
};
/** The gravel frays out over this distance at each end of its section. */
const FRINGE_M = 2.5;

function paintBed(painter: Painter, random: Random, stretch: Stretch): void {
  const { index, startM, lengthM, strip, section } = stretch;
  const x = stretch.getEdge('left', 0);
  const width = stretch.getEdge('right', 0) - x;
  const nearM = index === 0 ? FRINGE_M : 0;
  const farM = startM + 1.5 * lengthM > strip.lengthM ? lengthM - FRINGE_M : lengthM;
  const along = { y: nearM, height: farM - nearM + 0.05 };
  fillBoxArea(painter, { ...along, x, width }, BED_COLOR);
  for (const y of [nearM, farM].filter((endM) => endM > 0 && endM < lengthM)) {
    for (const offsetM of getEvenPositions({ lengthM: width }, 1.1)) {
      const tongue = { x: x + offsetM, y, radius: 0.8, radiusY: pickNumber(random, 0.6, FRINGE_M) };
      painter.fillArea(fitOutline(createBlob(random, 10), tongue), BED_COLOR);
    }
  }
  for (const centerM of getLaneCenters(section.profile)) {
    for (const offsetM of RUT.offsetsM)
      fillBoxArea(painter, { ...along, x: centerM + offsetM - RUT.widthM / 2, width: RUT.widthM }, RUT.color);
  }
}

function paintStones(painter: Painter, random: Random, stretch: Stretch): void {
  const [leftM, rightM] = SIDES.map((side) => stretch.getEdge(side, 0));
  const stoneCount = Math.min(STONES.maxCount, (rightM - leftM) * stretch.lengthM * STONES.perSquareM);
  for (let index = 0; index < stoneCount; index++) {
    const radius = pickNumber(random, 0.06, 0.15);
    const stone = {
      x: pickNumber(random, leftM, rightM),
      y: random() * (stretch.lengthM - 0.3),
      radius,
      radiusY: 1.7 * radius,
    };
    painter.fillArea(fitOutline(STONES.outline, stone), pickItem(random, STONES.colors));
  }
}

export const gravel: LandmarkScenery = {
  decorateStretch(stretch) {
    paintGroundAt(stretch, 'road', stretch.getPose(0, 0), (painter, random) => {
      paintBed(painter, random, stretch);
      painter.paintReflective(() => paintStones(painter, random, stretch));
    });
    const roadside = stretch.roadsides[SIDES[(stretch.index + 1) % SIDES.length]];
    stretch.addProp(
      createBillboard(ROAD_SPRITES.soilHeap, roadside.getPose(stretch.lengthM / 2, 0.8), { maxDepthM: 110 }),
    );
    stretch.addProp(
      createBillboard(ROAD_SPRITES.cone, roadside.getPose(stretch.lengthM / 2 - 2.5, 0.3), {
        maxDepthM: 110,
        isDecoration: true,
      }),
    );
  },
};
