import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { layOutLevel } from '../../scripts/levels/layOutLevel';
import { getLevel, LEVELS } from '../../src/content/levels';
import type { Level, RequiredAction } from '../../src/content/levelTypes';
import { SETTINGS } from '../../src/content/types';
import { getRoadFit } from '../../src/road/generators/signPlan';
import { createLevelRoad, getSegmentConditions } from '../../src/road/levelRoad';
import type { Situation } from '../../src/road/types';
import { buildEverySign, describeMounts, findInvalid, getEnforcedSignIds } from './inspect';

const getEvents = (level: Level) => level.segments.flatMap((segment) => segment.events);
const events = LEVELS.flatMap(getEvents);
const signIds = uniq(events.flatMap(({ signId }) => signId ?? []));

function demandsAction({ checks, directions, sections }: Situation, action: RequiredAction): boolean {
  const maneuvers = directions.map(({ maneuver }) => maneuver);
  const stopKinds = ['trafficLight', 'stopLine', 'railSignal', 'yield', 'narrowPassage'];
  return {
    none: true,
    slow: true,
    stop:
      checks.some(({ kind }) => stopKinds.includes(kind)) ||
      maneuvers.includes('stop') ||
      maneuvers.includes('park'),
    keepLane: sections.some(({ strips }) => strips[0].hasSolidLaneLines),
    turnLeft: maneuvers.includes('left'),
    turnRight: maneuvers.includes('right'),
  }[action];
}

function fitsRoad({ spec }: Situation): boolean {
  const { settings, lanes, maxKmh } = getRoadFit(spec.request);
  return settings.includes(spec.setting) && lanes.includes(spec.lanes) && spec.speedMax <= maxKmh;
}

describe.each(LEVELS)('level $id', (level) => {
  const road = createLevelRoad(level, level.id);
  const placedEvents = level.segments.flatMap((segment) =>
    segment.events.map((event) => {
      const [situation] = road.situations.filter(
        ({ anchorM, spec }) => anchorM === event.atM && spec.request.scenario === event.scenario,
      );
      return { segment, event, situation };
    }),
  );
  const situations = placedEvents.map(({ situation }) => situation);

  test('has the numbers that the layout script derives', () => {
    expect(layOutLevel(level)).toEqual(level);
  });

  test('finishes at lengthM', () => {
    expect(road.finishM).toBe(level.lengthM);
  });

  test("anchors each event at its atM, under its segment's lanes and limits", () => {
    expect(situations.map(({ spec }) => spec)).toMatchObject(
      placedEvents.map(({ segment }) => getSegmentConditions(level, segment)),
    );
  });

  test("has each segment's lanes and limits in force at its startM", () => {
    const specs = level.segments.map(
      (segment) => road.situations.find(({ startM }) => startM === segment.startM)?.spec,
    );

    expect(specs).toMatchObject(level.segments.map((segment) => getSegmentConditions(level, segment)));
  });

  test('puts each scenario on a road that fits it', () => {
    expect(findInvalid(road.situations, fitsRoad)).toEqual([]);
  });

  test('demands the requiredAction of each event', () => {
    expect(
      findInvalid(situations, (situation) => demandsAction(situation, situation.spec.request.requiredAction)),
    ).toEqual([]);
  });

  test('checks each requiredLane at its atM', () => {
    const laneChecks = road.situations
      .flatMap(({ checks }) => checks)
      .filter(({ kind }) => kind === 'requiredLane');
    const laneEvents = getEvents(level).filter(({ requiredLane }) => requiredLane !== null);

    expect(laneChecks).toMatchObject(
      laneEvents.map(({ atM, requiredLane }) => ({ atM, lane: requiredLane })),
    );
  });

  test('has a voiceText for each direction, and speaks it', () => {
    expect(situations.map(({ directions }) => directions.at(-1)?.voiceText ?? null)).toEqual(
      placedEvents.map(({ event }) => event.voiceText && expect.stringContaining(event.voiceText)),
    );
  });

  test('asks 3 to 6 questions', () => {
    expect(range(3, 7)).toContain(road.situations.flatMap(({ askedSignIds }) => askedSignIds).length);
  });

  test('has the flags of its railways, tolls and tunnels', () => {
    const flags = getEvents(level).map(({ type }) => (type === 'rail' ? 'railway' : type));

    expect(new Set(difference(level.flags, ['night']))).toEqual(
      new Set(flags.filter((flag) => ['railway', 'toll', 'tunnel'].includes(flag))),
    );
  });
});

test('the levels are numbered 1 to 20', () => {
  expect(LEVELS.map(({ id }) => id)).toEqual(range(1, 21));
});

test.each(SETTINGS)('at least three levels have the setting %s', (setting) => {
  expect(countBy(LEVELS, 'setting')[setting]).toBeGreaterThanOrEqual(3);
});

test.each(['night', 'tunnel', 'railway', 'toll'])('at least two levels have the flag %s', (flag) => {
  expect(countBy(LEVELS.flatMap(({ flags }) => flags))[flag]).toBeGreaterThanOrEqual(2);
});

test('the levels use all 11 event types', () => {
  expect(uniq(events.map(({ type }) => type))).toHaveLength(11);
});

test('the levels use all 6 required actions', () => {
  expect(uniq(events.map(({ requiredAction }) => requiredAction))).toHaveLength(6);
});

test('the level files name at least 220 signs', () => {
  expect(signIds.length).toBeGreaterThanOrEqual(220);
});

test('the level files name every sign that a violation can name', () => {
  expect(difference(uniq(buildEverySign().flatMap(getEnforcedSignIds)), signIds)).toEqual([]);
});

describe('the first level', () => {
  const opening = createLevelRoad(getLevel(1), 1).situations[1];

  test('opens with 300 m of three lanes, without checks or questions', () => {
    expect(opening).toMatchObject({
      startM: 0,
      endM: 300,
      spec: { lanes: 3 },
      checks: [],
      askedSignIds: [],
    });
  });

  test('opens under P.127 at 50 km/h', () => {
    expect(describeMounts(opening)).toEqual(['p127_50']);
  });

  test('teaches each control once', () => {
    expect(getEvents(getLevel(1)).flatMap(({ hint }) => hint ?? [])).toEqual([
      'accelerator',
      'brake',
      'decelerator',
      'lane',
      'turn',
    ]);
  });
});
