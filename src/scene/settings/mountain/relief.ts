// The land beside a mountain road is a continuous function of the route distance, so that neighbouring
// stretches and sections meet without knowing each other.
import clamp from 'lodash/clamp';

import type { Landmark } from '../../../road/landmarks';
import type { Side } from '../../../simulation/types';
import { getRampRatio, interpolate } from '../../interpolation';
import { getSpanInfluence, type RouteSpan } from '../../world/routeSpans';
import { getSideSign } from '../../world/stripGeometry';

/** The setback at which the level ground ends. */
export const RIM_M = { ledge: 1.9, hill: 29, meadow: 80 };

const HILL_SIDES: Partial<Record<Landmark, Side>> = {
  cliffLeft: 'left',
  cliffRight: 'right',
  dropLeft: 'right',
  dropRight: 'left',
};
const LANDMARKS_WITHOUT_MEADOW: Landmark[] = ['tunnel', 'potholes', 'wetSurface', 'gravel', 'speedHump'];

const RANGES = {
  landmark: { fullM: 20, noneM: 100 },
  sheerDrop: { fullM: 100, noneM: 140 },
  flatLand: { fullM: 2, noneM: 44 },
  wideLand: { fullM: 6, noneM: 50 },
  // The valley is part of the panorama, which appears only after the car has entered the setting.
  foothills: { fullM: 120, noneM: 170 },
};
const WAVELENGTHS_M = { hillSide: 1150, rock: 370, terraces: 410 };
// The offset makes the hills of both sides overlap, so the road passes through a cutting where they swap.
const HILL_SIDE_WAVE = { gain: 6, offset: 1.7 };

export interface Relief {
  /** 0 on level ground, 1 at the full height of the hill. */
  hillRatio: number;
  /** 0 for a wooded slope, 1 for a cliff. */
  rockRatio: number;
  /** 1 where terraces descend from the ledge at their full width. */
  terraceRatio: number;
  rimM: number;
}

function getHillSide({ landmark }: RouteSpan): Side | undefined {
  return landmark ? HILL_SIDES[landmark] : undefined;
}

function needsFlatLand(span: RouteSpan): boolean {
  const { setting, hasSideRoads, landmark } = span;
  if (setting !== 'mountain' || hasSideRoads) return true;
  return landmark !== null && !getHillSide(span) && !LANDMARKS_WITHOUT_MEADOW.includes(landmark);
}

export function getWave(atM: number, wavelengthM: number): number {
  return Math.cos((2 * Math.PI * atM) / wavelengthM);
}

/** Returns a value from -1 for a drop to 1 for a hill. A landmark at full influence overrides everything else. */
function getSlope(
  naturalSlope: number,
  { cliffRatio, dropRatio }: { cliffRatio: number; dropRatio: number },
): number {
  const cliffWeight = cliffRatio * (1 - dropRatio);
  const dropWeight = dropRatio * (1 - cliffRatio);
  const naturalWeight = (1 - cliffRatio) * (1 - dropRatio);
  const totalWeight = cliffWeight + dropWeight + naturalWeight;
  return totalWeight > 0 ? (cliffWeight - dropWeight + naturalWeight * naturalSlope) / totalWeight : 0;
}

export function createReliefSampler(routeSpans: RouteSpan[], side: Side): (atM: number) => Relief {
  const hillSpans = routeSpans.filter((span) => getHillSide(span) === side);
  const dropSpans = routeSpans.filter((span) => getHillSide(span) && getHillSide(span) !== side);
  const flatSpans = routeSpans.filter(needsFlatLand);
  const tunnelSpans = routeSpans.filter(({ landmark }) => landmark === 'tunnel');
  const wideSpans = [...flatSpans, ...tunnelSpans];
  const sheerSpans = [...dropSpans, ...tunnelSpans];
  const lowlandSpans = routeSpans.filter(({ setting }) => setting !== 'mountain');

  return (atM) => {
    const cliffRatio = getSpanInfluence(hillSpans, atM, RANGES.landmark);
    const dropRatio = getSpanInfluence(dropSpans, atM, RANGES.landmark);
    const meadowRatio =
      (1 - getSpanInfluence(dropSpans, atM, RANGES.wideLand)) *
      Math.max(
        getSpanInfluence(wideSpans, atM, RANGES.wideLand),
        getSpanInfluence(lowlandSpans, atM, RANGES.foothills),
      );
    const wave =
      HILL_SIDE_WAVE.offset - HILL_SIDE_WAVE.gain * getSideSign(side) * getWave(atM, WAVELENGTHS_M.hillSide);
    const slope = getSlope(clamp(wave, -1, 1), { cliffRatio, dropRatio });
    const terraceZoneRatio = getRampRatio(getWave(atM, WAVELENGTHS_M.terraces), -0.05, -0.5);
    const terraceRoomRatio = 1 - Math.max(getSpanInfluence(sheerSpans, atM, RANGES.sheerDrop), meadowRatio);
    return {
      hillRatio: Math.max(0, slope) * (1 - getSpanInfluence(flatSpans, atM, RANGES.flatLand)),
      rockRatio: Math.max(cliffRatio, getRampRatio(getWave(atM, WAVELENGTHS_M.rock), -0.4, 0.2)),
      terraceRatio: Math.max(0, -slope) * terraceZoneRatio * terraceRoomRatio,
      rimM: Math.max(
        interpolate(RIM_M.ledge, RIM_M.hill, Math.min(1, slope + 1) ** 2),
        interpolate(RIM_M.ledge, RIM_M.meadow, meadowRatio ** 2),
      ),
    };
  };
}
