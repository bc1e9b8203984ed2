import { drawArrowhead } from '../../arrows';
import { drawBlackLine, drawBlackShape } from '../../blackShapes';
import { COLORS } from '../../palette';
import { drawCircle, drawRoundStroke, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createInvertedWarning, createWarning } from './frame';

const EQUAL_ROAD_WIDTH = 31;
const MINOR_ROAD_WIDTH = 21;
const PRIORITY_ROAD_OUTLINES = {
  straight: 'M192 122L223 153V287.5L192 256.5L161 287.5V153Z',
  left: 'M109 215L140 184H223V287.5L192 256.5L161 287.5V246H140Z',
  right: 'M275 215L244 184H161V287.5L192 256.5L223 287.5V246H244Z',
};

function createEqualJunction(centerLines: string): Artwork {
  return createWarning(drawBlackLine(centerLines, EQUAL_ROAD_WIDTH));
}

function createPriorityJunction(
  direction: keyof typeof PRIORITY_ROAD_OUTLINES,
  minorCenterLines: string,
): Artwork {
  return createWarning(
    drawBlackShape(PRIORITY_ROAD_OUTLINES[direction]),
    drawBlackLine(minorCenterLines, MINOR_ROAD_WIDTH),
  );
}

function drawRoundabout(): Markup {
  const arc = drawBlackLine('M12 61.8A63 63 0 0 0 61.3 -14.5', 15);
  const arrowhead = drawArrowhead([59.5, -22.5], -101, {
    color: COLORS.black,
    headWidth: 33,
    headLength: 11,
  });
  return [0, 120, 240]
    .map((rotationDeg) => transformMarkup([arc, arrowhead], { x: 192, y: 218.3, rotationDeg }))
    .join('');
}

function drawTrafficLight(): Markup {
  const housing = drawRoundStroke('M192 148V258', 59.5, COLORS.black);
  const lamps = [COLORS.red, COLORS.yellow, COLORS.green].map((fill, index) =>
    drawCircle([192, 148 + index * 55], 26.5, { fill }),
  );
  return housing + lamps.join('');
}

export const JUNCTION_ARTWORK: ArtworkCatalog = {
  w205a: () => createEqualJunction('M192 132V287.5M114.5 210H269.5'),
  w205b: () => createEqualJunction('M166 163.5V287.5M166 225.5H275'),
  w205c: () => createEqualJunction('M218 163.5V287.5M218 225.5H109'),
  w205d: () => createEqualJunction('M130 179H254M192 179V287.5'),
  w205e: () => createEqualJunction('M148 174.5L192 218.5L236 174.5M192 218.5V287.5'),
  w206: () => createWarning(drawRoundabout()),
  w207a: () => createPriorityJunction('straight', 'M130 215H254'),
  w207b: () => createPriorityJunction('straight', 'M192 215H254'),
  w207c: () => createPriorityJunction('straight', 'M192 215H130'),
  w207d: () => createPriorityJunction('straight', 'M192 174H254M192 235.5H130'),
  w207e: () => createPriorityJunction('straight', 'M192 174H130M192 235.5H254'),
  w207f: () => createPriorityJunction('straight', 'M192 180L112.5 259.5'),
  w207g: () => createPriorityJunction('straight', 'M192 180L271.5 259.5'),
  w207h: () => createPriorityJunction('left', 'M222 194.5H254'),
  w207i: () => createPriorityJunction('left', 'M222 194.5H254M192 185V152'),
  w207k: () => createPriorityJunction('left', 'M212.5 185V152'),
  w207l: () => createPriorityJunction('right', 'M171.5 185V152M162 256H130'),
  w208: createInvertedWarning,
  w209: () => createWarning(drawTrafficLight()),
};
