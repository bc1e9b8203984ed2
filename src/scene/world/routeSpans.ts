import type { Setting } from '../../content/types';
import type { Landmark } from '../../road/landmarks';
import { getSectionEnd, type Placement } from '../../road/placement';
import type { Section } from '../../road/sectionTypes';
import { VIEW_DISTANCE_M } from '../../simulation/view';

/** A copy of a section's facts. A reference to the section would keep the whole driven route in memory. */
export interface RouteSpan {
  startM: number;
  endM: number;
  setting: Setting;
  landmark: Landmark | null;
  hasJunction: boolean;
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
    const { startM, profile, landmark, junction } = section;
    spans.push({
      startM,
      endM: getSectionEnd(section),
      setting: profile.setting,
      landmark,
      hasJunction: junction !== null,
    });
  }
  return spans;
}

/** Returns the route distance from `atM` to the nearest of `spans`: 0 inside one, Infinity without any. */
export function getSpanDistance(spans: RouteSpan[], atM: number): number {
  return spans.reduce(
    (minM, { startM, endM }) => Math.min(minM, Math.max(0, startM - atM, atM - endM)),
    Infinity,
  );
}
