import { drawArrow } from '../../arrows';
import { drawBlackLine, drawBlackShape } from '../../blackShapes';
import { COLORS } from '../../palette';
import { drawPath, drawRectangle } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createBluePlate, createPlate, PLATE_WIDTH } from './plate';

const LANE_ARROW = { color: COLORS.black, shaftWidth: 28, headWidth: 70, headLength: 60 };
const LANE_PLATE = { height: 384, borderWidth: 1 };
const LANE_TOP_Y = 39;
const LANE_BOTTOM_Y = 345;

function drawForwardLane(x: number, color: string = COLORS.black): Markup {
  return drawArrow(
    [
      [x, LANE_BOTTOM_Y],
      [x, LANE_TOP_Y],
    ],
    { ...LANE_ARROW, color },
  );
}

function drawOncomingLane(x: number): Markup {
  return drawArrow(
    [
      [x, LANE_TOP_Y],
      [x, LANE_BOTTOM_Y],
    ],
    LANE_ARROW,
  );
}

function createJoiningLanePlate(): Artwork {
  const joiningLane = drawArrow(
    [
      [355, 339],
      [306, 254],
      [306, LANE_TOP_Y],
    ],
    LANE_ARROW,
  );
  return createPlate(LANE_PLATE, drawForwardLane(77.5), drawForwardLane(192), joiningLane);
}

function createContraflowPlate(): Artwork {
  const crossoverLane = drawArrow(
    [
      [243.5, LANE_BOTTOM_Y],
      [243.5, 243],
      [200, 170],
      [200, LANE_TOP_Y],
    ],
    { ...LANE_ARROW, cornerRadius: 40 },
  );
  const dividers = drawBlackShape(
    'M249 39H289C283 68 276 92 269 92S255 68 249 39ZM172 345H212C206 316 199 292 192 292S178 316 172 345Z',
  );
  return createPlate(
    LANE_PLATE,
    drawOncomingLane(58.5),
    drawOncomingLane(135),
    crossoverLane,
    drawForwardLane(325.5),
    dividers,
  );
}

function createMergingLanePlate(): Artwork {
  const mergingLane = drawPath(`M306.5 ${LANE_BOTTOM_Y}V281A140 140 0 0 0 200 145`, {
    stroke: COLORS.white,
    strokeWidth: 27,
  });
  return createBluePlate(
    384,
    drawForwardLane(77.5, COLORS.white),
    drawForwardLane(192, COLORS.white),
    mergingLane,
  );
}

function createClosedLanePlate(): Artwork {
  const closedLane = drawBlackShape('M268 39H346V78H321V345H293V78H268Z');
  return createPlate(LANE_PLATE, drawForwardLane(77.5), drawForwardLane(192), closedLane);
}

function createLanePointerPlate(): Artwork {
  return createPlate({ height: 231 }, drawBlackShape('M161 0H223V77L308 38L192 193L76 38L161 77Z'));
}

function createPriorityRoutePlate(centerLines: { priorityRoad: string; minorRoads: string }): Artwork {
  return createPlate(
    { height: 384 },
    drawBlackLine(centerLines.priorityRoad, 31),
    drawBlackLine(centerLines.minorRoads, 15.5),
  );
}

function createChevronBoard(): Artwork {
  const size = { width: PLATE_WIDTH, height: 97 };
  const chevrons = [115.5, 211, 307].map((x) =>
    drawPath(`M${x} 0h20l-48 48.5l48 48.5h-20l-48 -48.5Z`, { fill: COLORS.white }),
  );
  return { ...size, layers: [drawRectangle({ x: 0, y: 0, ...size }, { fill: COLORS.red }), ...chevrons] };
}

export const LANE_ARTWORK: ArtworkCatalog = {
  s504: createLanePointerPlate,
  s506a: () =>
    createPriorityRoutePlate({
      priorityRoad: 'M0 207.5H158A18 18 0 0 1 176 225.5V384',
      minorRoads: 'M199 0V154M230 184.5H384',
    }),
  s506b: () =>
    createPriorityRoutePlate({
      priorityRoad: 'M0 176.5H146A30 30 0 0 0 176 146.5V0',
      minorRoads: 'M192 253V384M253 192H384',
    }),
  s507: createChevronBoard,
  sg11a: createJoiningLanePlate,
  sg11c: createContraflowPlate,
  sg12a: createMergingLanePlate,
  sg12b: createClosedLanePlate,
};
