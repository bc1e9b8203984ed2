import uniqBy from 'lodash/uniqBy';

import { resolveSelection, SCENARIO_NAMES } from '../../dev/gallery/gallerySelection';
import { SETTINGS } from '../../src/content/types';
import { getNextPlacement, type Placement } from '../../src/road/placement';
import { createRunRoad } from '../../src/road/runRoad';
import type { SituationSpec } from '../../src/road/types';
import { loadResources } from '../../src/scene/graphics/resources';
import { finishBuild } from '../../src/scene/world/chunk';
import { createSectionScenery } from '../../src/scene/world/sectionScenery';
import { createSimulation } from '../../src/simulation/simulation';
import { createCountingSkia } from './countingSkia';

/** Builds every chunk of the situation, paints its ground, and returns its props. */
async function buildScenery(situation: SituationSpec) {
  const { skia, loadImage } = createCountingSkia();
  const resources = await loadResources(skia, loadImage, situation.isNight);
  const road = createRunRoad({ mode: 'retry', mistakeId: 'mistake', situation }, 1);
  const simulation = createSimulation({ road, seed: 1 });
  const { sections } = road.situations[road.situations.length - 2];
  const contents = [];
  let placement: Placement | null = simulation.car.placement;
  for (; placement; placement = getNextPlacement(placement, placement.section.exits[0])) {
    if (!sections.includes(placement.section)) continue;
    contents.push(...createSectionScenery(placement, simulation).chunks.map(finishBuild));
  }
  for (const artwork of contents.flatMap(({ ground }) => ground)) if (artwork) resources.getPicture(artwork);
  return contents.flatMap(({ props }) => props);
}

test.each(SCENARIO_NAMES)('every prop of %s has a finite pose in every setting', async (scenario) => {
  const situations = SETTINGS.map(
    (setting, index) =>
      resolveSelection({ scenario, signId: null, setting, lanes: 2, isNight: index % 2 === 1 }, 1).situation,
  );

  const props = (await Promise.all(uniqBy(situations, 'setting').map(buildScenery))).flat();

  expect(props.filter(({ pose }) => !Number.isFinite(pose.x + pose.z + pose.yawRad))).toEqual([]);
});
