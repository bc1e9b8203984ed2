// Moves a car along a road as fast as is lawful, draws only the signs and signals, and measures on the canvas
// when each face can be read.
import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';

import type { Placement } from '../../src/road/placement';
import type { SignMount } from '../../src/road/sectionTypes';
import type { Road } from '../../src/road/types';
import { toMps } from '../../src/road/units';
import { createCamera, followCar, getViewpoint } from '../../src/scene/camera';
import type { Box } from '../../src/scene/graphics/shapes';
import { collectProps, type DrawItem } from '../../src/scene/props/drawList';
import { createSignProps } from '../../src/scene/signs/signProps';
import { createTrafficLightProps } from '../../src/scene/signs/trafficLight';
import { createView, type View, type Viewport } from '../../src/scene/viewport';
import { getNearbyPlacements } from '../../src/scene/world/nearbyPlacements';
import { PEDAL_KMH_PER_SEC, TURN_SPEED_KMH } from '../../src/simulation/kinematics';
import { getSpeedMax } from '../../src/simulation/rules/speeding';
import { createSimulation } from '../../src/simulation/simulation';
import type { Car } from '../../src/simulation/types';
import { getFront, moveForward, setLane } from '../../src/simulation/vehicle';
import { createImageFrame } from './imageCanvas';

const SAMPLES_PER_SEC = 10;
const MIN_SIZE_PT = 44;
const MIN_READING_SEC = 1.5;
const MIN_LEAD_SEC = 3.2;
// The corners of a round or triangular face's box are empty.
const MAX_COVERED_RATIO = 0.05;
const MAX_TURN_RADIUS_M = 40;
// A row of identical chevrons is read as one, and each hides the next.
const CHEVRON_SIGN_IDS = ['s507', 'ie469'];

interface ReadableSign {
  mount: SignMount;
  /** Of its highest face, from the top of the screen. */
  topPt: number;
}

interface SignReadings {
  road: Road;
  samples: { frontM: number; signs: ReadableSign[] }[];
}

interface ReadingCriteria {
  hud?: { statusRowBottomPt: number; directionCardBottomPt: number };
  minLeadSec?: number;
}

const getSignals = memoize((placement: Placement) => {
  const { section } = placement;
  const signs = section.signs.map((mount) => ({ mount, props: createSignProps(placement, mount) }));
  if (!section.junction?.hasTrafficLight) return signs;
  return [...signs, { mount: null, props: createTrafficLightProps(section, section.junction) }];
});

function getCoveredRatio(box: Box, cover: Box): number {
  const width = Math.min(box.x + box.width, cover.x + cover.width) - Math.max(box.x, cover.x);
  const height = Math.min(box.y + box.height, cover.y + cover.height) - Math.max(box.y, cover.y);
  return (Math.max(0, width) * Math.max(0, height)) / (box.width * box.height);
}

function getHudBottomPt(road: Road, frontM: number, hud: ReadingCriteria['hud']): number {
  if (!hud) return 0;
  const hasDirectionCard = road.situations.some(({ directions }) =>
    directions.some(({ atM, places }) => frontM >= atM && places.some(({ endM }) => frontM <= endM)),
  );
  return hasDirectionCard ? hud.directionCardBottomPt : hud.statusRowBottomPt;
}

function isLegible(box: Box, view: View): boolean {
  const isOnScreen = box.x >= -view.halfWidth && box.x + box.width <= view.halfWidth;
  return isOnScreen && Math.max(box.width, box.height) * view.pointsPerUnit >= MIN_SIZE_PT;
}

function listReadableSigns({ frame, drawnImages }: ReturnType<typeof createImageFrame>): ReadableSign[] {
  const { simulation, camera, view } = frame;
  const items = getNearbyPlacements(simulation.car).flatMap((placement) =>
    getSignals(placement).flatMap(({ mount, props }) => {
      const drawList: DrawItem[] = [];
      collectProps(drawList, props, getViewpoint(camera, placement.origin), frame);
      return drawList.map((item) => ({ item, mount }));
    }),
  );
  const nearerBoxes: Box[] = [];
  return sortBy(items, ({ item }) => item.sortDistanceM).flatMap(({ item, mount }) => {
    item.draw(frame, item);
    const images = drawnImages.splice(0);
    // Each face is drawn after its rim.
    const faces = images.filter(({ isSprite }) => !isSprite).filter((_image, index) => index % 2 === 1);
    const isReadable = faces.every(
      ({ box }) =>
        isLegible(box, view) &&
        nearerBoxes.every((cover) => getCoveredRatio(box, cover) <= MAX_COVERED_RATIO),
    );
    nearerBoxes.push(...images.map(({ box }) => box));
    if (!mount || faces.length === 0 || !isReadable) return [];
    return [{ mount, topPt: (Math.min(...faces.map(({ box }) => box.y)) - view.top) * view.pointsPerUnit }];
  });
}

function moveCar(car: Car, lane: number): void {
  const isTurning = Math.abs(car.track.curvature) > 1 / MAX_TURN_RADIUS_M;
  const reachableKmh = car.speedKmh + PEDAL_KMH_PER_SEC.accelerator / SAMPLES_PER_SEC;
  car.speedKmh = Math.min(reachableKmh, isTurning ? TURN_SPEED_KMH : getSpeedMax(car));
  setLane(car, clamp(lane, car.placement.section.endCrossSection.lanes - 1));
  moveForward(car, toMps(car.speedKmh) / SAMPLES_PER_SEC, 1 / SAMPLES_PER_SEC);
  car.previousPose = car.pose;
}

/** Returns the index of the sample at which the first long enough run of `sampleIndices` starts. */
function findReadingStart(sampleIndices: number[]): number {
  const runLength = MIN_READING_SEC * SAMPLES_PER_SEC;
  return (
    sampleIndices.find(
      (sampleIndex, index) => sampleIndices[index + runLength] === sampleIndex + runLength,
    ) ?? Infinity
  );
}

function listSignsOnFirstExits({ situations }: Road): SignMount[] {
  return situations
    .flatMap(({ sections }) => sections)
    .flatMap(({ signs, exits }) => signs.filter(({ exit }) => !exit || exit === exits[0].direction))
    .filter(({ faces }) => !CHEVRON_SIGN_IDS.includes(faces[0].signId));
}

export function measureSigns(
  road: Road,
  { lane, viewport }: { lane: number; viewport: Viewport },
): SignReadings {
  const simulation = createSimulation({ road, seed: 1, initialLane: 0 });
  const imageFrame = createImageFrame({
    simulation,
    camera: createCamera(simulation),
    view: createView(viewport),
  });
  const { frame } = imageFrame;
  const samples: SignReadings['samples'] = [];
  while (simulation.car.distanceM < (road.finishM ?? 0)) {
    samples.push({ frontM: getFront(simulation.car), signs: listReadableSigns(imageFrame) });
    moveCar(simulation.car, lane);
    frame.camera = followCar(frame.camera, simulation, 1 / SAMPLES_PER_SEC);
  }
  return { road, samples };
}

/** Returns the signs that cannot be read for 1.5 s, starting at least `minLeadSec` before the car reaches them. */
export function listUnreadableSigns(
  { road, samples }: SignReadings,
  { hud, minLeadSec = MIN_LEAD_SEC }: ReadingCriteria = {},
): string[] {
  const sampleIndicesByMount = new Map(listSignsOnFirstExits(road).map((mount) => [mount, [] as number[]]));
  samples.forEach(({ frontM, signs }, sampleIndex) => {
    for (const { mount, topPt } of signs) {
      if (topPt >= getHudBottomPt(road, frontM, hud)) sampleIndicesByMount.get(mount)?.push(sampleIndex);
    }
  });
  const frontsM = samples.map(({ frontM }) => frontM);
  return [...sampleIndicesByMount].flatMap(([{ atM, faces }, sampleIndices]) => {
    const leadSec = (sortedIndex(frontsM, atM) - findReadingStart(sampleIndices)) / SAMPLES_PER_SEC;
    return leadSec < minLeadSec ? [`${faces[0].signId} at ${Math.round(atM)} m, lead ${leadSec} s`] : [];
  });
}
