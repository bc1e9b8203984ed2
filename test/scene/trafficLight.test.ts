import { createDrive } from '../../scripts/scene/drives';
import { createCamera, getViewpoint } from '../../src/scene/camera';
import { collectProps, type DrawItem } from '../../src/scene/props/drawList';
import { createTrafficLightProps } from '../../src/scene/signs/trafficLight';
import { createView } from '../../src/scene/viewport';
import { findJunctionAhead } from '../../src/simulation/lookahead';
import { getFront, moveForward } from '../../src/simulation/vehicle';
import { createImageFrame } from './imageCanvas';

const VIEW = createView({ width: 390, height: 844, pixelRatio: 2 });

/** Returns the housing, the lamp and the digits that a car sees with its bumper on the line. */
function drawLightFromLine({ lane, remainingSec }: { lane: number; remainingSec: number | null }) {
  const { simulation } = createDrive({ scenario: 'trafficLight', variant: 'red', lanes: 4, lane });
  const { car } = simulation;
  const section = findJunctionAhead(car, 500)!;
  moveForward(car, section.junction.lineM - getFront(car), 0);
  simulation.lights[0].remainingSec = remainingSec;
  const { frame, drawnImages } = createImageFrame({
    simulation,
    camera: createCamera(simulation),
    view: VIEW,
  });
  const drawList: DrawItem[] = [];
  collectProps(
    drawList,
    createTrafficLightProps(section, section.junction),
    getViewpoint(frame.camera, car.placement.origin),
    frame,
  );
  for (const item of drawList) item.draw(frame, item);
  return drawnImages.map(({ box }) => box);
}

test.each([0, 3])('the whole light is on screen from the line in lane %i of 4', (lane) => {
  const [housing] = drawLightFromLine({ lane, remainingSec: 8 });

  expect(Math.max(-housing.x, housing.x + housing.width)).toBeLessThan(VIEW.halfWidth);
});

test.each([
  [null, 0],
  [8.2, 1],
  [9.1, 2],
])('a remainingSec of %p shows %i digits', (remainingSec, digitCount) => {
  const [, , ...digits] = drawLightFromLine({ lane: 1, remainingSec });

  expect(digits).toHaveLength(digitCount);
});
