import { MARKER_POST } from '../artwork/markerPost';
import { BUFFALO, createAnimal, DUCKS, EGRETS, FIREFLIES } from '../artwork/rural/animals';
import { BAMBOO } from '../artwork/rural/bamboo';
import { createLotus, createTuftRow, HAYSTACK } from '../artwork/rural/crops';
import { createCarryingFarmer, createStoopingFarmer, HERDER, VILLAGERS } from '../artwork/rural/farmers';
import { createBananaPlant, createCoconutPalm } from '../artwork/rural/palms';
import { createGrove, createKilometreStone } from '../artwork/rural/village';
import type { SheetArtwork } from '../types';

const RICE_ROW = { tuftCount: 13, spacingM: 0.46 };

export default {
  coconutPalms: [createCoconutPalm([-1.1, 7.2]), createCoconutPalm([0.9, 5.2])],
  bananaPlants: [createBananaPlant(0.85), createBananaPlant(-0.85)],
  bamboo: BAMBOO,
  groves: [
    createGrove([]),
    createGrove([{ x: -2, floorCount: 1, wallColor: '#ffdf94', roofColor: '#dc6a42' }]),
  ],
  seedlings: createTuftRow({ tuftCount: 10, spacingM: 0.62, heightM: 0.42, colors: ['#3f9d58', '#7cc552'] }),
  greenRice: createTuftRow({ ...RICE_ROW, heightM: 0.75, colors: ['#58ad4a', '#a8dc5c'] }),
  ripeRice: createTuftRow({
    ...RICE_ROW,
    heightM: 0.85,
    colors: ['#b9b03e', '#dcb63e'],
    grainColor: '#ffe68a',
  }),
  stubble: createTuftRow({ tuftCount: 10, spacingM: 0.62, heightM: 0.26, colors: ['#b8924c', '#cfac5c'] }),
  grass: createTuftRow({
    tuftCount: 3,
    spacingM: 0.3,
    heightM: 0.55,
    colors: ['#3f9d58', '#6dbb58'],
    grainColor: '#fffaf0',
  }),
  lotuses: [createLotus([-1.1, 0.1, 1.2]), createLotus([-0.5, 0.8])],
  haystack: HAYSTACK,
  buffaloes: [
    createAnimal(BUFFALO, { azimuthDeg: -125, headHeightM: 1.25, rider: HERDER }),
    createAnimal(BUFFALO, { azimuthDeg: 122, headHeightM: 0.62 }),
  ],
  stoopingFarmers: [createStoopingFarmer('#7a62c9', -105), createStoopingFarmer('#f2705c', 115)],
  carryingFarmer: createCarryingFarmer('#3f8fd0', -125),
  villagers: VILLAGERS,
  markerPost: { ...MARKER_POST, pixelsPerM: 76 },
  egrets: EGRETS,
  ducks: DUCKS,
  fireflies: FIREFLIES,
  kilometreStones: [251, 252, 253, 254].map(createKilometreStone),
} satisfies SheetArtwork;
