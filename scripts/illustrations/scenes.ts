import { createCar } from './models/car';
import { createBarrier, createCone } from './models/roadworks';
import { createGreenLight, createLoudspeaker, createShrub, createSignpost } from './models/streetFurniture';
import { createBarChart, createMagnifier, createTrophy } from './models/studyObjects';
import { placeSolid, type Solid } from './solids';

/** The solids of each illustration, by file name. */
export async function createScenes(): Promise<Record<string, Solid[]>> {
  const speedLimit = await createSignpost({ style: 'prohibitory', text: '50', height: 2.15 });
  const warning = await createSignpost({ style: 'warning', text: '!', height: 1.5 });
  const unknownSign = await createSignpost({ style: 'prohibitory', text: '?', height: 2.15 });

  return {
    car: [placeSolid(await createCar(), { yawDeg: 36, scale: 1.08, z: -0.25 })],
    signposts: [
      placeSolid(speedLimit, { x: -0.7, z: -0.2, yawDeg: 18 }),
      placeSolid(warning, { x: 0.78, z: 0.6, yawDeg: -20 }),
    ],
    search: [
      placeSolid(unknownSign, { x: -0.7, z: -0.2, yawDeg: 16 }),
      placeSolid(createMagnifier(), { x: 0.55, y: 1.5, z: 0.8, rollDeg: 34, yawDeg: -14 }),
    ],
    greenLight: [
      placeSolid(createGreenLight(), { z: 0.3, yawDeg: -22 }),
      placeSolid(createShrub(), { x: 1, z: -0.3 }),
      placeSolid(createShrub(), { x: -1, z: 0.1, scale: 0.7, yawDeg: 150 }),
    ],
    trophy: [placeSolid(await createTrophy(), { z: 0.2, yawDeg: -14, scale: 1.04 })],
    chart: [
      placeSolid(createBarChart(), { x: -0.2, yawDeg: 24 }),
      placeSolid(createCone(), { x: 1.25, z: 0.9, scale: 0.8, yawDeg: 30 }),
    ],
    loudspeaker: [
      placeSolid(createLoudspeaker(), { z: 0.2 }),
      placeSolid(createShrub(), { x: 0.9, z: -0.3, scale: 0.8 }),
    ],
    barrier: [
      placeSolid(createBarrier(), { x: -0.2, z: -0.1, yawDeg: 22 }),
      placeSolid(createCone(), { x: 1.35, z: 1, scale: 0.9, yawDeg: 30 }),
    ],
    cones: [
      placeSolid(createCone(), { x: -0.55, z: -0.3, scale: 2, yawDeg: 28 }),
      placeSolid(createCone(), { x: 1.15, z: 0.8, scale: 1.2, yawDeg: -20 }),
    ],
  };
}
