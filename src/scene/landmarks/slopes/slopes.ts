// The mountain setting shapes the cliff or the drop itself (settings/mountain/relief.ts). These add its hazards.
import { pickItem, pickNumber } from '../../../content/random';
import type { Side } from '../../../simulation/types';
import { MOUNTAIN_SPRITES } from '../../assets.generated';
import { createBillboard } from '../../props/spriteProps';
import { addGuardRail } from '../../settings/expressway/guardRail';
import { getEvenPositions, getSegmentCount } from '../../world/course';
import type { LandmarkScenery, Roadside } from '../../world/types';

const FALLEN_ROCKS = { spacingM: 3.6, minSetbackM: 0.35, maxSetbackM: 1.6, maxDepthM: 110 };

function addFallenRocks(roadside: Roadside): void {
  const { random } = roadside;
  const { spacingM, minSetbackM, maxSetbackM, maxDepthM } = FALLEN_ROCKS;
  for (const alongM of getEvenPositions(roadside, spacingM)) {
    const setbackM = pickNumber(random, minSetbackM, maxSetbackM);
    const pose = roadside.getPose(alongM + pickNumber(random, -1.5, 1.5), setbackM);
    // A pile is about 2 m wide, so at this scale it just reaches the asphalt.
    roadside.addProp(
      createBillboard(pickItem(random, MOUNTAIN_SPRITES.rocks), pose, { scale: setbackM, maxDepthM }),
    );
  }
}

function addCurvedGuardRail(roadside: Roadside): void {
  const segmentM = roadside.lengthM / getSegmentCount(roadside, roadside.lengthM);
  for (const alongM of getEvenPositions(roadside, segmentM)) {
    addGuardRail(roadside, { startM: alongM - segmentM / 2, endM: alongM + segmentM / 2 });
  }
}

export function createCliff(side: Side): LandmarkScenery {
  return { decorateStretch: ({ roadsides }) => addFallenRocks(roadsides[side]) };
}

export function createDrop(side: Side): LandmarkScenery {
  return { decorateStretch: ({ roadsides }) => addCurvedGuardRail(roadsides[side]) };
}
