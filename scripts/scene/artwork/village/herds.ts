import { mirrorCapsules } from '../capsules';
import { createAnimal, type Species } from '../rural/animals';

const COW: Species = {
  color: '#cf8a45',
  bodyDiameterM: 0.82,
  legDiameterM: 0.16,
  // prettier-ignore
  horns: [[[0.1, 0, 0], [0.2, 0.2, 0]]],
  hornDiameterM: 0.08,
  markings: [{ from: [0, 1.42, 0.42], diameterM: 0.36, color: '#b87438' }],
};
const DOE: Species = {
  color: '#c9783c',
  bodyDiameterM: 0.6,
  legDiameterM: 0.09,
  horns: [],
  hornDiameterM: 0.07,
  markings: mirrorCapsules(
    [-0.45, -0.28, -0.1, 0.08, 0.25].map((z, index) => ({
      from: [0.28, 1.1 + (index % 2) * 0.14, z],
      diameterM: 0.08,
      color: '#fff3dc',
    })),
  ),
};
// prettier-ignore
const STAG: Species = {
  ...DOE,
  horns: [
    [[0.07, 0, 0], [0.26, 0.3, -0.14], [0.3, 0.72, -0.2]],
    [[0.16, 0.15, -0.07], [0.22, 0.36, 0.16]],
    [[0.27, 0.4, -0.15], [0.46, 0.6, -0.36]],
  ],
};

export const CATTLE = [
  createAnimal(COW, { azimuthDeg: -115, headHeightM: 1.4 }),
  createAnimal(COW, { azimuthDeg: 110, headHeightM: 0.55 }),
];
export const DEER = [
  createAnimal(STAG, { azimuthDeg: -112, headHeightM: 1.8 }),
  createAnimal(DOE, { azimuthDeg: -100, headHeightM: 0.55 }),
];
