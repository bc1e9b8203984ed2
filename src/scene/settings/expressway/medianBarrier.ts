import { pickItem, pickNumber } from '../../../content/random';
import type { Pose } from '../../../road/geometry';
import { ROAD_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import type { Artwork } from '../../graphics/resources';
import { createModelProp } from '../../props/model';
import { placeArtwork } from '../../props/plane';
import { createBillboard, createPanel } from '../../props/spriteProps';
import { LEFT } from '../../props/vector';
import { getChord, getEvenPositions } from '../../world/course';
import { getReferenceOffset } from '../../world/stripGeometry';
import type { Stretch } from '../../world/types';
import { sortByFarEnd } from './farEndSorting';

/** All barriers share artwork of `lengthM`, which is stretched to fit. */
const BARRIER = { lengthM: 18, heightM: 0.9, halfTopM: 0.2, halfFootM: 0.42, blockM: 3, minMedianM: 1 };
const TOP_MAX_DEPTH_M = 90;
const GLARE_SCREEN = { spacingM: 1, widthM: 0.36, heightM: 0.62, maxDepthM: 110 };
const SHRUBS = { spacingM: 4.2, maxDepthM: 72 };
const LAMP_MAX_DEPTH_M = 150;
const LIGHT_POOL = { offsetM: 3.4, radiusM: 9, color: '#ffc47760' };
const COLORS = { top: '#fbf4e8', side: '#e3dcd6', foot: '#c4bdc0', reflector: '#ffb02e', screen: '#2fa877' };

function createArtwork(paint: (painter: Painter) => void): Artwork {
  return { shade: 0.2, paint: (painter) => painter.paintReflective(() => paint(painter)) };
}

const FULL_LENGTH = { x: 0, y: 0, width: BARRIER.lengthM + 0.05 };
const TOP = createArtwork((painter) =>
  painter.fillRect({ ...FULL_LENGTH, y: -0.02, height: 2 * BARRIER.halfTopM + 0.04 }, COLORS.top),
);
const SIDE = createArtwork((painter) => {
  painter.fillRect({ ...FULL_LENGTH, height: 0.4 }, COLORS.foot);
  painter.fillRect({ ...FULL_LENGTH, y: 0.28, height: BARRIER.heightM - 0.28 }, COLORS.side);
  for (const x of getEvenPositions(BARRIER, BARRIER.blockM)) {
    painter.fillRect({ x, y: 0, width: 0.1, height: BARRIER.heightM }, COLORS.foot);
  }
  painter.paintEmissive(() => {
    for (const x of getEvenPositions(BARRIER, 2 * BARRIER.blockM)) {
      painter.fillRect({ x, y: 0.52, width: 0.5, height: 0.18 }, COLORS.reflector);
    }
  });
});
const SLATS = createArtwork((painter) => {
  for (const x of getEvenPositions(BARRIER, GLARE_SCREEN.spacingM)) {
    painter.fillRect({ x, y: 0, width: GLARE_SCREEN.widthM, height: GLARE_SCREEN.heightM }, COLORS.screen);
  }
});

function getMedianPose(stretch: Stretch, alongM: number, offsetM = 0): Pose {
  const referenceM = getReferenceOffset(stretch.strip, stretch.startM + alongM);
  return stretch.getPose(alongM, referenceM - stretch.getCrossSection(alongM).medianM / 2 + offsetM);
}

export function hasRoomForBarrier(stretch: Stretch): boolean {
  return [0, stretch.lengthM].every(
    (alongM) => stretch.getCrossSection(alongM).medianM >= BARRIER.minMedianM,
  );
}

export function addMedianBarrier(stretch: Stretch, { hasGlareScreen }: { hasGlareScreen: boolean }): void {
  const { heightM, halfTopM, halfFootM } = BARRIER;
  const { pose, lengthM } = getChord(getMedianPose(stretch, 0), getMedianPose(stretch, stretch.lengthM));
  const scale = lengthM / BARRIER.lengthM;
  const lean = (halfFootM - halfTopM) / heightM;
  const nearZ = -lengthM / 2;
  const planes = [
    placeArtwork(SIDE, { origin: [halfFootM, 0, nearZ], xAxis: [0, 0, scale], yAxis: [-lean, 1, 0] }),
    placeArtwork(SIDE, { origin: [-halfFootM, 0, -nearZ], xAxis: [0, 0, -scale], yAxis: [lean, 1, 0] }),
    placeArtwork(TOP, {
      origin: [halfTopM, heightM, nearZ],
      xAxis: [0, 0, scale],
      yAxis: LEFT,
      maxDepthM: TOP_MAX_DEPTH_M,
    }),
  ];
  if (hasGlareScreen) {
    const visibility = { isTwoSided: true, isDecoration: true, maxDepthM: GLARE_SCREEN.maxDepthM };
    planes.push(placeArtwork(SLATS, { ...visibility, origin: [0, heightM, nearZ], xAxis: [0, 0, scale] }));
  }
  sortByFarEnd(stretch).addProp(createModelProp({ widthM: 2 * halfFootM, lengthM, planes }, pose));
}

export function addMedianShrubs(stretch: Stretch): void {
  const { random } = stretch;
  for (const alongM of getEvenPositions(stretch, SHRUBS.spacingM)) {
    stretch.addProp(
      createBillboard(pickItem(random, TREES_SPRITES.shrubs), getMedianPose(stretch, alongM), {
        scale: pickNumber(random, 0.48, 0.62),
        elevationM: BARRIER.heightM - 0.12,
        maxDepthM: SHRUBS.maxDepthM,
        isDecoration: true,
      }),
    );
  }
}

/** Adds a lamp with an arm over each carriageway. */
export function addMedianLamp(stretch: Stretch, alongM: number): void {
  const pose = getMedianPose(stretch, alongM);
  if (stretch.isNearSign(pose)) return;
  for (const lamp of [ROAD_SPRITES.leftStreetLamp, ROAD_SPRITES.rightStreetLamp]) {
    stretch.addProp(createPanel(lamp, pose, { elevationM: BARRIER.heightM, maxDepthM: LAMP_MAX_DEPTH_M }));
  }
  if (!stretch.isNight) return;
  for (const offsetM of [-LIGHT_POOL.offsetM, LIGHT_POOL.offsetM]) {
    const { x, z } = getMedianPose(stretch, alongM, offsetM);
    stretch.paintGround('overlay', (painter) =>
      painter.fillGlow({ x, y: z, radius: LIGHT_POOL.radiusM }, LIGHT_POOL.color),
    );
  }
}
