import { createLettering } from '../lettering';
import { mixColors, PALETTE, type Color } from '../palette';
import { createBox, createDisc, subtractShape } from '../shapes';
import { createSolid, groupSolids, mirrorSolid, transformSolid, type Solid } from '../solids';
import { clampToUnit, getLength, type Vector } from '../vector';

const BODY = { width: 1.86, height: 0.8, depth: 3.2, rounding: 0.33 };
const BODY_Y = 0.64;
const FRONT_Z = BODY.depth / 2;
const CABIN = { width: 1.6, height: 1.2, depth: 1.95, rounding: 0.27 };
const CABIN_TAPER = { sides: 0.2, ends: 0.46 };
const WINDOW = { centreY: 0.17, height: 0.47, rounding: 0.09 };
const WHEEL = { x: 0.8, z: 0.95, radius: 0.39, archRadius: 0.46, rimRadius: 0.22, hubRadius: 0.08 };

function createBody(): Solid {
  const getArchDistance = ({ x, y, z }: Vector) =>
    Math.max(
      getLength(y + BODY_Y - WHEEL.radius, Math.abs(z) - WHEEL.z) - WHEEL.archRadius,
      0.55 - Math.abs(x),
    );
  return createSolid(subtractShape(createBox(BODY), getArchDistance, 0.07), PALETTE.red, { y: BODY_Y });
}

/** Maps the tapered cabin onto one quarter of an upright box. */
function straightenCabinPoint({ x, y, z }: Vector): Vector {
  return { x: Math.abs(x) + y * CABIN_TAPER.sides, y, z: Math.abs(z) + y * CABIN_TAPER.ends };
}

function isInsideWindow(distancePastEdge: number, y: number): boolean {
  const distancePastSill = Math.abs(y - WINDOW.centreY) - WINDOW.height / 2;
  const { rounding } = WINDOW;
  return (
    getLength(Math.max(distancePastEdge + rounding, 0), Math.max(distancePastSill + rounding, 0)) < rounding
  );
}

function getCabinColor(point: Vector): Color {
  const { x, y, z } = straightenCabinPoint(point);
  const isWindscreen = isInsideWindow(x - 0.65, y);
  const isSideWindow = isInsideWindow(Math.max(z - 0.8, 0.045 - Math.abs(point.z)), y);
  if (!isWindscreen && !isSideWindow) return PALETTE.red;
  const isReflection = isWindscreen && Math.abs(point.x - 0.7 * y + 0.3) < 0.11;
  return mixColors(PALETTE.glass, PALETTE.glassHighlight, clampToUnit(1.3 * y + (isReflection ? 0.5 : 0.1)));
}

function createCabin(): Solid {
  const box = createBox(CABIN);
  // Tapering stretches distances; dividing by the slant keeps a ray from stepping through the surface.
  const slant = getLength(1, CABIN_TAPER.ends);
  const getCabinDistance = (point: Vector) =>
    Math.max(box(straightenCabinPoint(point)) / slant, -0.25 - point.y);
  return createSolid(getCabinDistance, getCabinColor, { y: 1.17, z: -0.24 });
}

function createWheels(): Solid {
  const getWheelColor = ({ x, y }: Vector) => {
    if (getLength(x, y) < WHEEL.hubRadius) return PALETTE.steel;
    return getLength(x, y) < WHEEL.rimRadius ? PALETTE.cream : PALETTE.charcoal;
  };
  const tyre = createDisc({ radius: WHEEL.radius, depth: 0.36, rounding: 0.12 });
  const wheel = createSolid(tyre, getWheelColor, { x: WHEEL.x, y: WHEEL.radius, z: WHEEL.z, yawDeg: 90 });
  return transformSolid(wheel, ({ x, y, z }) => ({ x: Math.abs(x), y, z: Math.abs(z) }));
}

function createTrim(): Solid {
  const headlight = createDisc({ radius: 0.17, depth: 0.24, rounding: 0.1 });
  const wingMirror = createBox({ width: 0.26, height: 0.17, depth: 0.13, rounding: 0.06 });
  const grille = createBox({ width: 0.56, height: 0.13, depth: 0.12, rounding: 0.055 });
  const bumper = createBox({ width: 1.66, height: 0.2, depth: 0.34, rounding: 0.1 });
  return mirrorSolid(
    groupSolids([
      createSolid(headlight, PALETTE.cream, { x: 0.55, y: 0.75, z: FRONT_Z - 0.06 }),
      createSolid(wingMirror, PALETTE.red, { x: 0.93, y: 1.13, z: 0.5 }),
      createSolid(grille, PALETTE.charcoal, { y: 0.7, z: FRONT_Z - 0.02 }),
      createSolid(bumper, PALETTE.cream, { y: 0.4, z: FRONT_Z - 0.06 }),
    ]),
  );
}

async function createRoofPlate(): Promise<Solid> {
  const isLetter = await createLettering('TẬP LÁI', 0.21);
  const plate = createBox({ width: 1.26, height: 0.48, depth: 0.18, rounding: 0.07 });
  return createSolid(plate, ({ x, y }) => (isLetter(x, y) ? PALETTE.white : PALETTE.blue), {
    y: 1.99,
    z: -0.1,
  });
}

/** The learner's car, facing the viewer. */
export async function createCar(): Promise<Solid> {
  return groupSolids([createBody(), createCabin(), createWheels(), createTrim(), await createRoofPlate()]);
}
