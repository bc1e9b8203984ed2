import times from 'lodash/times';

import type { Color } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import type { Artwork } from '../graphics/resources';
import { createModelProp } from '../props/model';
import { placeArtwork, type Plane } from '../props/plane';
import { getChord } from '../world/course';
import type { Roadside } from '../world/types';

const SHADES = { left: 0.7, right: 0.05 };
const GROWTH_STEP_COUNT = 6;
const YARD_WALL = { bayM: 3, plinthM: 0.6, heightM: 1.35, pillarM: 0.42, barCount: 4 };

export interface Fence {
  setbackM: number;
  /** Default to the whole roadside. */
  startM?: number;
  endM?: number;
  /** What stands within this distance of its near end is drawn over it. Defaults to its length. */
  sortBiasM?: number;
  maxDepthM?: number;
  /** x runs along the road from 0 to `lengthM`. Lettering would be mirrored on the right of the road. */
  paint(painter: Painter, lengthM: number): void;
}

/**
 * A recorded picture has no opacity, so a fence extends from its near end instead of fading in. Returns one
 * plane for each length, of which one is drawn at any depth.
 */
function createGrowthSteps(artwork: Artwork, lengthM: number, maxDepthM: number): Plane[] {
  const stepCount = maxDepthM === Infinity ? 1 : GROWTH_STEP_COUNT;
  const stepM = lengthM / stepCount;
  return times(stepCount, (index) =>
    placeArtwork(artwork, {
      origin: [0, 0, -lengthM / 2],
      xAxis: [0, 0, (index + 1) / stepCount],
      isTwoSided: true,
      minDepthM: index === stepCount - 1 ? -Infinity : maxDepthM - (index + 1) * stepM,
      maxDepthM: maxDepthM - index * stepM,
    }),
  );
}

/** Adds one upright, two-sided plane along a roadside: a fence, a parapet, a truss or wires. */
export function addFence(roadside: Roadside, fence: Fence): void {
  const { setbackM, startM = 0, endM = roadside.lengthM, maxDepthM = Infinity } = fence;
  const { pose, lengthM } = getChord(roadside.getPose(startM, setbackM), roadside.getPose(endM, setbackM));
  const { sortBiasM = lengthM } = fence;
  const artwork: Artwork = {
    shade: SHADES[roadside.side],
    paint: (painter) => fence.paint(painter, lengthM),
  };
  const planes = createGrowthSteps(artwork, lengthM, maxDepthM);
  roadside.addProp(createModelProp({ widthM: 0, lengthM, planes, sortBiasM }, pose));
}

interface YardWallColors {
  wall: Color;
  bars: Color;
  caps: Color;
}

/** Paints a low wall with pillars and iron bars, from x = 0 to `lengthM`. */
export function paintYardWall(painter: Painter, lengthM: number, colors: YardWallColors): void {
  const { plinthM, heightM, pillarM, barCount } = YARD_WALL;
  const bayCount = Math.max(1, Math.round(lengthM / YARD_WALL.bayM));
  const bayM = (lengthM - pillarM) / bayCount;
  for (let index = 0; index < bayCount * barCount; index++) {
    if (index % barCount === 0) continue;
    const x = pillarM / 2 + (index * bayM) / barCount;
    painter.fillRect({ x: x - 0.08, y: plinthM, width: 0.16, height: heightM - plinthM }, colors.bars);
  }
  painter.fillRect({ x: 0, y: heightM - 0.22, width: lengthM, height: 0.08 }, colors.bars);
  painter.fillRect({ x: 0, y: 0, width: lengthM, height: plinthM }, colors.wall);
  for (let index = 0; index <= bayCount; index++) {
    const x = index * bayM;
    painter.fillRect({ x, y: 0, width: pillarM, height: heightM + 0.1 }, colors.wall);
    painter.fillRect({ x: x - 0.08, y: heightM + 0.08, width: pillarM + 0.16, height: 0.16 }, colors.caps);
  }
}
