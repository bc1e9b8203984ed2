import { createLettering } from '../lettering';
import { PALETTE, type Color } from '../palette';
import {
  createBox,
  createCircleOutline,
  createColumn,
  createDisc,
  createSphere,
  createTriangleOutline,
  extrudeOutline,
  subtractShape,
  type Outline,
} from '../shapes';
import { createSolid, groupSolids, placeSolid, type Solid } from '../solids';
import { getLength, type Vector } from '../vector';

const POLE_STRIPE_HEIGHT = 0.3;

interface SignStyle {
  outline: Outline;
  borderWidth: number;
  faceColor: Color;
  capHeight: number;
}

const SIGN_STYLES = {
  prohibitory: {
    outline: createCircleOutline(0.8),
    borderWidth: 0.19,
    faceColor: PALETTE.white,
    capHeight: 0.56,
  },
  warning: {
    outline: createTriangleOutline({ inradius: 0.56, rounding: 0.18 }),
    borderWidth: 0.15,
    faceColor: PALETTE.yellow,
    capHeight: 0.56,
  },
} satisfies Record<string, SignStyle>;

function createPole(height: number): Solid {
  const getStripeColor = ({ y }: Vector) =>
    Math.floor((y + height / 2) / POLE_STRIPE_HEIGHT) % 2 === 0 ? PALETTE.white : PALETTE.signRed;
  return groupSolids([
    createSolid(createColumn({ radius: 0.095, height, rounding: 0.05 }), getStripeColor, { y: height / 2 }),
    createSolid(createColumn({ radius: 0.42, height: 0.18, rounding: 0.07 }), PALETTE.concrete, { y: 0.09 }),
  ]);
}

interface SignpostOptions {
  style: keyof typeof SIGN_STYLES;
  text: string;
  height: number;
}

export async function createSignpost({ style, text, height }: SignpostOptions): Promise<Solid> {
  const { outline, borderWidth, faceColor, capHeight } = SIGN_STYLES[style];
  const isLetter = await createLettering(text, capHeight);
  const getSignColor = ({ x, y }: Vector) => {
    if (outline(x, y) > -borderWidth) return PALETTE.signRed;
    return isLetter(x, y) ? PALETTE.charcoal : faceColor;
  };
  const plate = extrudeOutline(outline, { depth: 0.2, rounding: 0.09 });
  return groupSolids([createPole(height), createSolid(plate, getSignColor, { y: height, z: 0.16 })]);
}

function createSignalLamp(color: Color, y: number): Solid {
  const getVisorOpeningDistance = (point: Vector) => getLength(point.x, point.y + 0.09) - 0.3;
  const visor = subtractShape(
    createDisc({ radius: 0.29, depth: 0.4, rounding: 0.03 }),
    getVisorOpeningDistance,
    0.03,
  );
  const lens = createDisc({ radius: 0.225, depth: 0.26, rounding: 0.12 });
  return placeSolid(groupSolids([createSolid(visor, PALETTE.charcoal), createSolid(lens, color)]), {
    y,
    z: 0.28,
  });
}

export function createGreenLight(): Solid {
  const housing = createBox({ width: 0.88, height: 2, depth: 0.6, rounding: 0.22 });
  return groupSolids([
    createPole(1.2),
    createSolid(housing, PALETTE.charcoal, { y: 1.98 }),
    createSignalLamp(PALETTE.unlitRed, 2.55),
    createSignalLamp(PALETTE.unlitYellow, 1.97),
    createSignalLamp(PALETTE.litGreen, 1.39),
  ]);
}

function createHorn(): Solid {
  const bell = createColumn({ radius: 0.16, topRadius: 0.66, height: 0.95, rounding: 0.04 });
  const hollowBell = subtractShape(bell, ({ x, y, z }) => bell({ x, y: y - 0.2, z }), 0.05);
  return groupSolids([
    createSolid(hollowBell, ({ y }) => (y > 0.36 ? PALETTE.cream : PALETTE.teal), { y: 0.9 }),
    createSolid(createColumn({ radius: 0.24, height: 0.5, rounding: 0.12 }), PALETTE.charcoal, { y: 0.3 }),
    createSolid(createSphere(0.19), PALETTE.cream, { y: 1.02 }),
  ]);
}

/** A ward loudspeaker: two horns on a pole. */
export function createLoudspeaker(): Solid {
  const horns = [-48, -160].map((yawDeg) => placeSolid(createHorn(), { y: 2.15, rollDeg: -84, yawDeg }));
  return groupSolids([createPole(2.7), ...horns]);
}

export function createShrub(): Solid {
  return groupSolids([
    createSolid(createSphere(0.5), PALETTE.leaf, { y: 0.42 }),
    createSolid(createSphere(0.34), PALETTE.green, { x: 0.5, y: 0.28, z: 0.05 }),
    createSolid(createSphere(0.28), PALETTE.lime, { x: -0.38, y: 0.23, z: 0.28 }),
  ]);
}
