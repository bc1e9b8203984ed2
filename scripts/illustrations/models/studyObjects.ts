import { createLettering } from '../lettering';
import { PALETTE } from '../palette';
import { createBox, createColumn, createDisc, createRing, createSphere, subtractShape } from '../shapes';
import { createSolid, groupSolids, mirrorSolid, type Solid } from '../solids';
import { getLength, type Vector } from '../vector';

const LENS_RADIUS = 0.6;
const CUP = { radius: 0.78, wallThickness: 0.11, wallHeight: 0.75, y: 1.9 };
const BAR_WIDTH = 0.78;
const BARS = [
  { x: -0.92, height: 0.95, color: PALETTE.lime },
  { x: 0, height: 1.65, color: PALETTE.leaf },
  { x: 0.92, height: 2.5, color: PALETTE.green },
];

/** The lens is at the origin and the handle points down. */
export function createMagnifier(): Solid {
  const getLensColor = ({ x, y }: Vector) => (Math.abs(x - y + 0.2) < 0.11 ? PALETTE.white : PALETTE.lens);
  return groupSolids([
    createSolid(createRing({ radius: LENS_RADIUS, tubeRadius: 0.12 }), PALETTE.blue),
    createSolid(createDisc({ radius: LENS_RADIUS, depth: 0.1, rounding: 0.04 }), getLensColor),
    createSolid(createColumn({ radius: 0.08, height: 0.4, rounding: 0.02 }), PALETTE.steel, { y: -0.82 }),
    createSolid(createColumn({ radius: 0.15, height: 0.9, rounding: 0.13 }), PALETTE.charcoal, { y: -1.3 }),
  ]);
}

function createCup(): Solid {
  const getBowlDistance = ({ x, y, z }: Vector) => getLength(x, Math.min(y, 0), z) - CUP.radius;
  const shell = subtractShape(getBowlDistance, (point) => getBowlDistance(point) + CUP.wallThickness, 0.01);
  const cup = subtractShape(shell, ({ y }) => CUP.wallHeight - y, 0.08);
  return createSolid(cup, PALETTE.gold, { y: CUP.y });
}

/** Its medallion is a round sign that shows a full licence's 12 points. */
export async function createTrophy(): Promise<Solid> {
  const isLetter = await createLettering('12', 0.28);
  const getMedallionColor = ({ x, y }: Vector) => {
    if (getLength(x, y) > 0.29) return PALETTE.signRed;
    return isLetter(x, y) ? PALETTE.charcoal : PALETTE.white;
  };
  const plinth = createBox({ width: 1.4, height: 0.48, depth: 1.2, rounding: 0.13 });
  const stem = createColumn({ radius: 0.48, topRadius: 0.1, height: 0.55, rounding: 0.04 });
  const handle = createRing({ radius: 0.38, tubeRadius: 0.09 });
  const outerHandle = subtractShape(handle, ({ x }) => x + 0.12, 0.01);
  const medallion = createDisc({ radius: 0.39, depth: 0.18, rounding: 0.06 });
  return groupSolids([
    createSolid(plinth, PALETTE.charcoal, { y: 0.24 }),
    createSolid(stem, PALETTE.gold, { y: 0.72 }),
    createSolid(createSphere(0.2), PALETTE.gold, { y: 1.02 }),
    createCup(),
    mirrorSolid(createSolid(outerHandle, PALETTE.gold, { x: 0.85, y: 2.05 })),
    createSolid(medallion, getMedallionColor, { y: 2.05, z: CUP.radius }),
  ]);
}

export function createBarChart(): Solid {
  return groupSolids(
    BARS.map(({ x, height, color }) =>
      createSolid(createBox({ width: BAR_WIDTH, height, depth: BAR_WIDTH, rounding: 0.15 }), color, {
        x,
        y: height / 2,
      }),
    ),
  );
}
