import { createDrive, type DriveSpec } from '../../scripts/scene/drives';
import { getLaneCenter } from '../../src/road/crossSection';
import { getArcPose } from '../../src/road/geometry';
import { getNextPlacement, type Placement } from '../../src/road/placement';
import { finishBuild } from '../../src/scene/world/chunk';
import { createSectionScenery } from '../../src/scene/world/sectionScenery';
import { getSurroundings, getZoneDistance } from '../../src/scene/world/surroundings';
import { DIMENSIONS } from '../../src/simulation/dimensions';
import { LAY_BY } from '../../src/simulation/traffic/pullOver';

function findJunctionPlacement(placement: Placement): Placement {
  const next = getNextPlacement(placement, placement.section.exits[0]);
  return placement.section.junction || !next ? placement : findJunctionPlacement(next);
}

function buildJunction(spec: DriveSpec) {
  const { simulation } = createDrive(spec);
  const placement = findJunctionPlacement(simulation.car.placement);
  const { chunks } = createSectionScenery(placement, simulation);
  return {
    poses: chunks.flatMap((chunk) => finishBuild(chunk).props).map(({ pose }) => pose),
    zones: getSurroundings(placement).zones,
    strips: placement.section.strips,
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

test('a row of houses stands across a dead end in the city', () => {
  const { poses, strips } = buildJunction({ setting: 'city', sign: 'i405c', lanes: 2 });
  const [end] = strips.filter(({ isDeadEnd }) => isDeadEnd).map((strip) => getArcPose(strip, strip.lengthM));

  expect(poses.filter(({ x, z }) => z > end.z && Math.abs(x - end.x) < 10)).not.toEqual([]);
});

test.each([1, 2, 3, 4])('no prop stands where a lorry stops on a rural verge, with seed %i', (seed) => {
  const { simulation } = createDrive({ setting: 'rural', seed });
  const { chunks } = createSectionScenery(simulation.car.placement, simulation);
  const lorryEdgeM = getLaneCenter(1) + DIMENSIONS.lorry.widthM / 2;

  const poses = chunks.flatMap((chunk) => finishBuild(chunk).props).map(({ pose }) => pose);

  expect(poses.filter(({ x, z }) => x > 0 && x < lorryEdgeM && z > 20 && z < LAY_BY.toM)).toEqual([]);
});
