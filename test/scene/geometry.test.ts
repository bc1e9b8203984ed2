import { getArcPose } from '../../src/road/geometry';
import { createDrive, type DriveSpec } from '../../scripts/scene/drives';
import { getJunctionEdges } from '../../src/scene/carriageway/junction';
import { getArcCoordinates, getStripEdge, SIDES } from '../../src/scene/world/stripGeometry';
import { findJunctionAhead } from '../../src/simulation/lookahead';

test.each([0, 1 / 40, -1 / 40])('getArcCoordinates inverts getArcPose at curvature %p', (curvature) => {
  const arc = { start: { x: 5, z: -3, yawRad: 2 }, lengthM: 150, curvature };

  expect(getArcCoordinates(arc, getArcPose(arc, 140, -7))).toEqual({
    alongM: expect.closeTo(140),
    lateralM: expect.closeTo(-7),
  });
});

test.each<DriveSpec>([
  { scenario: 'trafficLight', lanes: 2 },
  { scenario: 'roundabout', sign: 'r303', lanes: 1 },
  { scenario: 'uTurn', sign: 'p124a', lanes: 2 },
  { scenario: 'equalJunction', sign: 'w205e', setting: 'rural' },
])('the edges of $scenario end on the edges of its strips', (spec) => {
  const section = findJunctionAhead(createDrive(spec).simulation.car, 500)!;
  const stripCorners = section.strips.flatMap((strip) =>
    [0, strip.lengthM].flatMap((alongM) =>
      SIDES.map((side) => getArcPose(strip, alongM, getStripEdge(strip, side, alongM))),
    ),
  );
  const edgeEnds = getJunctionEdges(section, section.junction).flatMap((arc) => [
    arc.start,
    getArcPose(arc, arc.lengthM),
  ]);

  const joinedEnds = edgeEnds.filter((end) =>
    stripCorners.some(({ x, z }) => Math.hypot(x - end.x, z - end.z) < 0.01),
  );

  expect(joinedEnds).toHaveLength(2 * section.junction.arms.length);
});
