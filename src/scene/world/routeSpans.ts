import type { Setting } from '../../content/types';
import type { Landmark } from '../../road/landmarks';
import { getSectionEnd, type Placement } from '../../road/placement';
import type { Section } from '../../road/sectionTypes';
import { VIEW_DISTANCE_M } from '../../simulation/view';
import { getRampRatio } from '../interpolation';

/** A copy of a section's facts. A reference to the section would keep the whole driven route in memory. */
export interface RouteSpan {
  startM: number;
  endM: number;
  setting: Setting;
  landmark: Landmark | null;
  /** True for a junction or a ramp. */
  hasSideRoads: boolean;
}

/** Returns the sections within `VIEW_DISTANCE_M` of the section of `placement`, in route order. */
export function getRouteSpans(placement: Placement): RouteSpan[] {
  let first = placement;
  while (first.previous && first.section.startM > placement.section.startM - VIEW_DISTANCE_M) {
    first = first.previous.placement;
  }
  const maxStartM = getSectionEnd(placement.section) + VIEW_DISTANCE_M;
  const spans: RouteSpan[] = [];
  for (
    let section: Section | null = first.section;
    section && section.startM < maxStartM;
    section = section.next
  ) {
    const { startM, profile, landmark, strips } = section;
    spans.push({
      startM,
      endM: getSectionEnd(section),
      setting: profile.setting,
      landmark,
      hasSideRoads: strips.length > 1,
    });
  }
  return spans;
}

/** Returns the route distance from `atM` to the nearest of `spans`: 0 inside one, Infinity without any. */
function getSpanDistance(spans: RouteSpan[], atM: number): number {
  return spans.reduce(
    (minM, { startM, endM }) => Math.min(minM, Math.max(0, startM - atM, atM - endM)),
    Infinity,
  );
}

/** Returns 1 within `fullM` of any of `spans`, falling to 0 at `noneM`. */
export function getSpanInfluence(
  spans: RouteSpan[],
  atM: number,
  { fullM, noneM }: { fullM: number; noneM: number },
): number {
  return getRampRatio(getSpanDistance(spans, atM), noneM, fullM);
}
