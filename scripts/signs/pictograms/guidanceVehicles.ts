import { drawCircle, drawPath, transformMarkup } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawCarSilhouette } from './vehicleHazards';
import { createCirclePath, drawBody, drawWheels } from './vehicleParts';

/** The front half of a bus. Box: 156 x 96, facing left. */
export function drawHalfBus(colors: PictogramColors): Markup {
  const body = 'M13 0H156V77H4q-4 0-4-4V47l5-5V8q0-8 8-8Z';
  const door = 'M23 6h8q8 0 8 8V52q0 8-8 8H23Z';
  const windows = ['M53 31V16q0-4 4-4h48q4 0 4 4V31Z', 'M122 31V16q0-4 4-4h28V31Z'];
  return drawBody(body, [door, ...windows], colors) + drawCircle([69, 76.5], 19.5, { fill: colors.color });
}

/** Box: 203 x 67, facing left. */
export function drawCityBus(colors: PictogramColors): Markup {
  const body =
    'M7 0H189Q203 0 203 15V51L160 59a13 13 0 1 0-25.5 0H58.5a13 13 0 1 0-25.5 0H4q-4 0-4-4V32l3-2V4q0-4 4-4Z';
  const door = 'M15 10h8q2 0 2 3V50q0 3-2 3H15q-2 0-2-3V13q0-3 2-3Z';
  const windows = [34, 76, 118, 160].map((x) => `M${x} 13q0-3 3-3h30q3 0 3 3V25q0 3-3 3h-30q-3 0-3-3Z`);
  const wheels = drawWheels({ centerXs: [45.75, 147.25], centerY: 56.5, radius: 10.3 }, colors.color);
  return drawBody(body, [door, ...windows], colors) + wheels;
}

/** The rear of a lorry and its trailer. Box: 203 x 76, facing left. */
export function drawTowedTrailer({ color }: PictogramColors): Markup {
  const lorryRear = drawPath('M7 0H76V62H3Q-4 31 7 0Z', { fill: color });
  const drawbar = drawPath('M75 53h42v5H75Z', { fill: color });
  const trailer = drawPath('M116 21h86q2 20 0 40H116Z', { fill: color });
  return (
    lorryRear + drawbar + trailer + drawWheels({ centerXs: [34, 150], centerY: 63, radius: 12.5 }, color)
  );
}

/** A car without a grille, for small sizes. Box: 117 x 100. */
export function drawCompactCarFront(colors: PictogramColors): Markup {
  const body = `M32 0H85Q92 0 95 7L106 33Q117 38 117 48V80H108V94q0 6-6 6H94q-6 0-6-6V80H29V94q0 6-6 6H15q-6 0-6-6V80H0
    V48Q0 38 11 33L22 7Q25 0 32 0Z`;
  const headlights = [19, 98].map((x) => createCirclePath([x, 52], 7.5));
  return drawBody(body, ['M31 11H86L95 33H22Z', ...headlights], colors);
}

/** A car on two wheels above wide tyre marks. Box: 240 x 240. */
export function drawSwervingCar(colors: PictogramColors): Markup {
  const car = transformMarkup(drawCarSilhouette(colors), {
    x: 80,
    y: 23,
    scale: 1.12,
    scaleY: 0.95,
    rotationDeg: 28,
  });
  const longTyreMark = drawPath(
    `M60 131C34 138 34 148 48 151C90 161 150 155 186 158C222 161 224 180 217 206H187C212 182 204 170 166 169
     C110 168 70 168 30 156C8 148 18 132 41 128Z`,
    { fill: colors.color },
  );
  const shortTyreMark = drawPath(
    'M138 144C108 150 98 162 118 170C150 180 153 194 143 206H113C130 196 128 188 114 182C78 166 88 146 124 141Z',
    { fill: colors.color },
  );
  return car + longTyreMark + shortTyreMark;
}
