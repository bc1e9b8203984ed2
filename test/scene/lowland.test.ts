import { createDrive, type DriveSpec } from '../../scripts/scene/drives';
import { getNextPlacement, type Placement } from '../../src/road/placement';
import { createSectionScenery } from '../../src/scene/world/sectionScenery';
import { getSurroundings, getZoneDistance } from '../../src/scene/world/surroundings';

function findJunctionPlacement(placement: Placement): Placement {
  const next = getNextPlacement(placement, placement.section.exits[0]);
  return placement.section.junction || !next ? placement : findJunctionPlacement(next);
}

function buildJunction(spec: DriveSpec) {
  const { simulation } = createDrive(spec);
  const placement = findJunctionPlacement(simulation.car.placement);
  const { chunks } = createSectionScenery(placement, simulation);
  return {
    poses: chunks.flatMap((chunk) => chunk.build().props).map(({ pose }) => pose),
    zones: getSurroundings(placement).zones,
  };
}

describe.each(['suburb', 'rural'] as const)('%s', (setting) => {
  test.each([
    { junction: 'a crossroads', sign: 'w205a', lanes: 1 },
    { junction: 'a wide crossroads', sign: 'w205a', lanes: 4 },
    { junction: 'a T-junction', sign: 'w205d', lanes: 2 },
    { junction: 'a Y-junction', sign: 'w205e', lanes: 1 },
  ])('no prop stands on a carriageway at $junction', ({ sign, lanes }) => {
    const { poses, zones } = buildJunction({ setting, sign, lanes });

    expect(poses.length).toBeGreaterThan(50);
    expect(poses.filter((pose) => getZoneDistance(zones, pose) === 0)).toEqual([]);
  });

  test('the same seed builds the same scenery', () => {
    const spec = { setting, sign: 'w205a', seed: 7 };

    expect(buildJunction(spec).poses).toEqual(buildJunction(spec).poses);
  });
});
