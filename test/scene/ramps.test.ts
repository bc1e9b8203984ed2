import range from 'lodash/range';

import { ORIGIN } from '../../src/road/geometry';
import { createFirstPlacement } from '../../src/road/placement';
import type { Section } from '../../src/road/sectionTypes';
import { findRailExtent, GUARD_RAIL_SETBACK_M } from '../../src/scene/settings/expressway/guardRail';
import { createChunk, finishBuild } from '../../src/scene/world/chunk';
import { getChord } from '../../src/scene/world/course';
import { createSectionScenery } from '../../src/scene/world/sectionScenery';
import { createStretch } from '../../src/scene/world/stretch';
import { getSetback, getSurroundings } from '../../src/scene/world/surroundings';
import type { Roadside } from '../../src/scene/world/types';
import { createSimulation } from '../../src/simulation/simulation';
import { RAMP } from '../../src/road/layout/ramps';
import { SCENARIOS } from '../../src/road/scenarios';
import { getSections } from '../road/inspect';
import { createSpecRoad, listSignSpecs } from '../road/signSpecs';

const STRETCH_M = 18;

function listRoadsides(section: Section): Roadside[] {
  const roadsides: Roadside[] = [];
  const surroundings = getSurroundings(createFirstPlacement(section));
  const chunk = createChunk({ section, isNight: false, runSeed: 1, surroundings }, 1, {
    center: ORIGIN,
    halfLengthM: 0,
    halfWidthM: 0,
    *decorate(site) {
      for (const strip of section.strips) {
        for (const startM of range(0, strip.lengthM - STRETCH_M, STRETCH_M)) {
          roadsides.push(
            ...Object.values(createStretch(site, { strip, index: 0, startM, lengthM: STRETCH_M }).roadsides),
          );
        }
      }
    },
  });
  finishBuild(chunk);
  return roadsides;
}

/** Returns both ends and the middle of the rail of `roadside`. */
function listRailPoses(roadside: Roadside) {
  const extent = findRailExtent(roadside);
  if (!extent) return [];
  const [start, end] = [extent.startM, extent.endM].map((alongM) =>
    roadside.getPose(alongM, GUARD_RAIL_SETBACK_M),
  );
  return [start, getChord(start, end).pose, end];
}

describe.each(['expresswayEntry', 'joiningLane', 'expresswayExit'])('the ramp of %s', (scenario) => {
  const [signId] = Object.keys(SCENARIOS[scenario].signs);
  const road = createSpecRoad(listSignSpecs(signId)[0]);
  const [section] = getSections(...road.situations).filter(({ strips }) =>
    strips.some(({ to }) => to === RAMP),
  );

  test('has no guard rail on any carriageway', () => {
    const poses = listRoadsides(section).flatMap(listRailPoses);

    expect(poses).not.toEqual([]);
    expect(poses.filter((pose) => getSetback(section.strips, pose) === 0)).toEqual([]);
  });

  test('has no scenery on it with any of 10 seeds', () => {
    const rampStrips = section.strips.filter(({ to }) => to === RAMP);

    const props = range(10)
      .flatMap(
        (seed) =>
          createSectionScenery(createFirstPlacement(section), createSimulation({ road, seed })).chunks,
      )
      .flatMap((chunk) => finishBuild(chunk).props);

    expect(props.filter(({ pose }) => getSetback(rampStrips, pose) === 0)).toEqual([]);
  });
});
