import { drawBlackLine, drawBlackShape } from '../../blackShapes';
import { COLORS } from '../../palette';
import { drawCarSide } from '../../pictograms/cars';
import { drawExclamationMark } from '../../pictograms/hazards';
import { drawCarSilhouette, drawRiverFerry } from '../../pictograms/vehicleHazards';
import { drawPath } from '../../svg';
import type { ArtworkCatalog, Markup } from '../../types';
import { createWarning, drawMirroredPair, mirrorSymbol, placePictogram } from './frame';

function drawNarrowBridge(): Markup {
  return drawMirroredPair(
    drawBlackShape('M140 142.5H161V163L182 194V236L161 267V287.5H140V267L161 236V194L140 163Z'),
  );
}

function drawTemporaryBridge(): Markup {
  const truss = drawBlackShape('M148.5 158.5L157 163.5V287.5H73.5ZM146.5 183L91.5 277.5H146.5Z');
  const rails = drawBlackLine('M128 205.5H150M114 229.7H150M100 253H150', 10.3);
  const portalBeam = drawBlackLine('M156.5 153H227.5', 21);
  return drawMirroredPair(truss + rails) + portalBeam;
}

function drawLiftBridge(): Markup {
  const pier = drawBlackShape('M115 209.5H140.5V287.5H88.5Z');
  const raisedDeck = drawBlackLine('M175.5 132L248.5 205', 13);
  const water = [260, 277].map((y) => drawBlackLine(`M133 ${y}q7.5 -5 15 0${'t15 0'.repeat(7)}`, 5.4));
  return drawMirroredPair(pier) + raisedDeck + water.join('');
}

function drawHumpBridge(): Markup {
  return drawBlackShape(
    'M88.5 246H108C154 246 152 204.5 192 204.5S230 246 276 246H295.5V287.5H223V266.5A31 31 0 0 0 161 266.5V287.5H88.5Z',
  );
}

function drawQuayWater(): Markup {
  const drawWave = (y: number, halfWavelength: number) =>
    drawBlackLine(`M174 ${y}q7.5 -4 15 0${`t${halfWavelength} 0`.repeat(8)}`, 4);
  return drawWave(270, 15.2) + drawWave(281.5, 15.5) + drawWave(293, 15.8);
}

function drawQuayAhead(): Markup {
  const quay = drawBlackShape('M115.5 189.5H179V302H50.5Z');
  const car = placePictogram(drawCarSide, {
    x: 296,
    y: 185.5,
    scale: 0.62,
    rotationDeg: 27,
    isMirrored: true,
  });
  return quay + car + drawQuayWater();
}

function drawQuayOnRight(): Markup {
  const quay = drawBlackShape('M97.5 220H179V302H50.5Z');
  const car = placePictogram(drawCarSilhouette, { x: 153, y: 126.7, scale: 1.03, rotationDeg: 12 });
  return quay + car + drawQuayWater();
}

function drawFord(): Markup {
  const riverbed = drawBlackShape('M109 225.5H125.5A79 79 0 0 0 258.5 225.5H275V287.5H109Z');
  const water = drawBlackShape('M135 225.5A71 71 0 0 0 249 225.5Z');
  return riverbed + water;
}

function drawGateway(): Markup {
  return drawBlackShape('M192 72.5L316 287.5H225V194A25 25 0 0 0 200 169H184A25 25 0 0 0 159 194V287.5H68Z');
}

function drawTunnel(): Markup {
  const portal = drawBlackLine('M141.3 287.5V202.5A50.7 50.7 0 0 1 242.7 202.5V287.5', 10.5);
  const interior = drawBlackShape('M150.7 287.5V202.5A41.3 41.3 0 0 1 233.3 202.5V287.5Z');
  const exit = drawPath('M179.7 244V208.5A12.3 12.3 0 0 1 204.3 208.5V244Z', { fill: COLORS.yellow });
  const roadEdges = drawPath('M148 288L181.3 241.5M236 288L202.7 241.5', {
    stroke: COLORS.yellow,
    strokeWidth: 4,
  });
  return portal + interior + exit + roadEdges;
}

export const STRUCTURE_ARTWORK: ArtworkCatalog = {
  w212: () => createWarning(drawNarrowBridge()),
  w213: () => createWarning(drawTemporaryBridge()),
  w214: () => createWarning(drawLiftBridge()),
  w215a: () => createWarning(drawQuayAhead()),
  w215b: () => createWarning(drawQuayOnRight()),
  w215c: () => createWarning(mirrorSymbol(drawQuayOnRight())),
  w216a: () => createWarning(drawFord()),
  w216b: () =>
    createWarning(drawFord(), placePictogram(drawExclamationMark, { x: 185.6, y: 153, scale: 0.58 })),
  w217: () => createWarning(placePictogram(drawRiverFerry, { x: 75, y: 183 })),
  w218: () => createWarning(drawGateway()),
  w237: () => createWarning(drawHumpBridge()),
  w240: () => createWarning(drawTunnel()),
};
