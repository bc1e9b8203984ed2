// Moves a car along a road at the speed limit, draws only the signs and signals, and measures on the canvas
// when each face can be read.
import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';

import type { Section, SignMount } from '../../src/road/sectionTypes';
import type { Road } from '../../src/road/types';
import { toMps } from '../../src/road/units';
import { type Camera, createCamera, followCar, getViewpoint } from '../../src/scene/camera';
import type { Frame } from '../../src/scene/frame';
import type { Box } from '../../src/scene/graphics/shapes';
import { collectProps, type DrawItem } from '../../src/scene/props/prop';
import { createSignProps } from '../../src/scene/signs/signProps';
import { createTrafficLightProps } from '../../src/scene/signs/trafficLight';
import { createView, type View, type Viewport } from '../../src/scene/viewport';
import { getNearbyPlacements } from '../../src/scene/world/nearbyPlacements';
import { getSpeedMax } from '../../src/simulation/rules/speeding';
import { createSimulation } from '../../src/simulation/simulation';
import type { Simulation } from '../../src/simulation/types';
import { getFront, moveForward, setLane } from '../../src/simulation/vehicle';
import { createFakeImage, createImageCanvas } from './imageCanvas';

const SAMPLES_PER_SEC = 10;
const MIN_SIZE_PT = 44;
const MIN_READING_SEC = 1.5;
const MIN_LEAD_SEC = 3.2;
// The corners of a round or triangular face's box are empty.
const MAX_COVERED_RATIO = 0.05;
const SHEET_IMAGE = createFakeImage(-1);
const RESOURCES = {
  sheetImages: { road: SHEET_IMAGE },
  opacityPaints: [],
  colorPaint: { setColor: noop },
  getImage: createFakeImage,
  getPaint: () => ({ setAlphaf: noop }),
};

const getSignals = memoize((section: Section) => [
  ...section.signs.map((mount) => ({ mount, props: createSignProps(section, mount) })),
  ...(section.junction?.hasTrafficLight
    ? [{ mount: null, props: createTrafficLightProps(section, section.junction) }]
    : []),
]);

function getCoveredRatio(box: Box, cover: Box): number {
  const width = Math.min(box.x + box.width, cover.x + cover.width) - Math.max(box.x, cover.x);
  const height = Math.min(box.y + box.height, cover.y + cover.height) - Math.max(box.y, cover.y);
  return (Math.max(0, width) * Math.max(0, height)) / (box.width * box.height);
}

function isLegible(box: Box, view: View): boolean {
  const isOnScreen = box.x >= -view.halfWidth && box.x + box.width <= view.halfWidth && box.y >= view.top;
  return isOnScreen && Math.max(box.width, box.height) * view.pointsPerUnit >= MIN_SIZE_PT;
}

function listReadableMounts(simulation: Simulation, camera: Camera, view: View): SignMount[] {
  const { canvas, drawnImages } = createImageCanvas();
  const frame = { canvas, resources: RESOURCES, view, camera, simulation, clipScale: 1 } as unknown as Frame;
  const items = getNearbyPlacements(simulation.car).flatMap(({ section, origin }) =>
    getSignals(section).flatMap(({ mount, props }) => {
      const drawList: DrawItem[] = [];
      collectProps(drawList, props, getViewpoint(camera, origin), frame);
      return drawList.map((item) => ({ ...item, mount }));
    }),
  );
  const nearerBoxes: Box[] = [];
  return sortBy(items, 'sortDistanceM').flatMap((item) => {
    item.draw(frame, item);
    const images = drawnImages.splice(0);
    // Each face is drawn after its rim.
    const faces = images
      .filter(({ image }) => image !== SHEET_IMAGE)
      .filter((_image, index) => index % 2 === 1);
    const isReadable = faces.every(
      ({ box }) =>
        isLegible(box, view) &&
        nearerBoxes.every((cover) => getCoveredRatio(box, cover) <= MAX_COVERED_RATIO),
    );
    nearerBoxes.push(...images.map(({ box }) => box));
    return item.mount && faces.length > 0 && isReadable ? [item.mount] : [];
  });
}

/** Returns the signs that cannot be read for 1.5 s, starting at least 3.2 s before the car reaches them. */
export function listUnreadableSigns(
  road: Road,
  { lane, viewport }: { lane: number; viewport: Viewport },
): string[] {
  const simulation = createSimulation({ road, seed: 1, initialLane: 0 });
  const { car } = simulation;
  const view = createView(viewport);
  const unreadableSigns: string[] = [];
  const readingStartIndices = new Map<SignMount, number>();
  let runStartIndices = new Map<SignMount, number>();
  let camera = createCamera(simulation);
  for (let index = 0; getFront(car) < (road.finishM ?? 0); index++) {
    const previousRuns = runStartIndices;
    runStartIndices = new Map(
      listReadableMounts(simulation, camera, view).map((mount) => [mount, previousRuns.get(mount) ?? index]),
    );
    runStartIndices.forEach((startIndex, mount) => {
      const isRead = index - startIndex >= MIN_READING_SEC * SAMPLES_PER_SEC;
      if (isRead && !readingStartIndices.has(mount)) readingStartIndices.set(mount, startIndex);
    });

    const { section } = car.placement;
    const previousFrontM = getFront(car);
    car.speedKmh = getSpeedMax(car);
    setLane(car, clamp(lane, section.endCrossSection.lanes - 1));
    moveForward(car, toMps(car.speedKmh) / SAMPLES_PER_SEC, 1 / SAMPLES_PER_SEC);
    car.previousPose = car.pose;
    camera = followCar(camera, simulation, 1 / SAMPLES_PER_SEC);

    for (const mount of [...section.signs, ...(section.next?.signs ?? [])]) {
      const isReached =
        mount.atM > previousFrontM &&
        mount.atM <= getFront(car) &&
        (mount.exit ?? car.exit.direction) === car.exit.direction;
      const leadSec = (index + 1 - (readingStartIndices.get(mount) ?? Infinity)) / SAMPLES_PER_SEC;
      if (isReached && leadSec < MIN_LEAD_SEC)
        unreadableSigns.push(`${mount.faces[0].signId} at ${Math.round(mount.atM)} m, lead ${leadSec} s`);
    }
  }
  return unreadableSigns;
}
