import type { Level, RoadEvent } from '../../src/content/levelTypes';
import type { Setting } from '../../src/content/types';
import { getSpokenDistance } from '../../src/road/layout/directions';
import { appendEvent, createLevelStart, getSegmentConditions } from '../../src/road/levelRoad';
import { getSectionEnd } from '../../src/road/placement';
import { finishRoad, getLastSituation, previewScenario } from '../../src/road/road';
import { getScenario } from '../../src/road/scenarios';
import { appendTransition } from '../../src/road/transition';
import type { Road } from '../../src/road/types';

/** Plain, bending road of `lengthM` comes before an event once the road has run straight for `afterM`. */
const PADDING: Record<Setting, { afterM: number; lengthM: number }> = {
  city: { afterM: Infinity, lengthM: 0 },
  suburb: { afterM: 1000, lengthM: 60 },
  rural: { afterM: 700, lengthM: 80 },
  mountain: { afterM: 220, lengthM: 60 },
  expressway: { afterM: 900, lengthM: 140 },
};

function getPadding(road: Road): number {
  const { endM, endProfile } = getLastSituation(road);
  const sections = road.situations.flatMap((situation) => situation.sections);
  const lastBend = sections.findLast(({ strips }) => strips[0].curvature !== 0);
  const { afterM, lengthM } = PADDING[endProfile.setting];
  return endM - (lastBend ? getSectionEnd(lastBend) : 0) >= afterM ? lengthM : 0;
}

function placeEvent(road: Road, event: RoadEvent): RoadEvent {
  const { anchorM, directions } = previewScenario(road, event, 0);
  const direction = directions.at(-1);
  const voiceText =
    direction && event.voiceText?.replace(/^Sau \d+ mét/, `Sau ${getSpokenDistance(direction)} mét`);
  const type = getScenario(event.scenario).eventType;
  const placed = { ...event, type, atM: anchorM + getPadding(road), voiceText: voiceText ?? null };
  appendEvent(road, placed, 0);
  return placed;
}

/** Returns `level` with `type`, `atM`, `startM`, `lengthM` and each spoken distance derived from its events. */
export function layOutLevel(level: Level): Level {
  const road = createLevelStart(level);
  const segments = level.segments.map((segment) => {
    const conditions = getSegmentConditions(level, segment);
    appendTransition(road, conditions);
    const startM = getLastSituation(road).endM;
    const events = segment.events.map((event) => {
      appendTransition(road, conditions);
      return placeEvent(road, event);
    });
    return { ...segment, startM, events };
  });
  finishRoad(road);
  return { ...level, lengthM: getLastSituation(road).anchorM, segments };
}
