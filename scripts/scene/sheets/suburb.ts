import { createCaption } from '../artwork/caption';
import { FLAGPOLE } from '../artwork/flag';
import { ARECA_PALMS } from '../artwork/rural/palms';
import { createGrove, VILLAGE_GATE } from '../artwork/rural/village';
import { BOUGAINVILLEA, createGate } from '../artwork/suburb/gates';
import { CHIMNEY, WATER_TOWER } from '../artwork/suburb/industry';
import { createPennant, createSloganBoard } from '../artwork/suburb/posters';
import { LOUDSPEAKERS, UTILITY_POLE } from '../artwork/suburb/utilityPole';
import type { SheetArtwork } from '../types';

const FACTORY_NAMES = ['XƯỞNG MAY', 'GỖ MỸ NGHỆ', 'CƠ KHÍ', 'KHO GẠO', 'GỐM SỨ'];

export default {
  utilityPole: UTILITY_POLE,
  loudspeakers: LOUDSPEAKERS,
  flagpole: FLAGPOLE,
  pennants: ['#e2453a', '#ffd23f', '#3f8fd0', '#f78fb0'].map(createPennant),
  sloganBoards: [
    createSloganBoard(['AN TOÀN', 'LÀ HẠNH PHÚC']),
    createSloganBoard(['KHU PHỐ', 'VĂN HÓA']),
    createSloganBoard(['ĐÃ UỐNG RƯỢU BIA', 'KHÔNG LÁI XE']),
  ],
  gates: [
    createGate({ color: '#1f7f6c', hasRoof: true }),
    createGate({ color: '#2f6f9f', hasRoof: false }),
    createGate({ color: '#8a5038', hasRoof: true }),
    createGate({ color: '#3d4157', hasRoof: false }),
  ],
  villageGate: VILLAGE_GATE,
  bougainvillea: BOUGAINVILLEA,
  arecaPalms: ARECA_PALMS,
  neighborhoods: [
    createGrove([
      { x: -6, floorCount: 2, wallColor: '#fff0d4', roofColor: '#dc6a42' },
      { x: 4, floorCount: 1, wallColor: '#ffcb57', roofColor: '#c8553c' },
    ]),
    createGrove([
      { x: 6, floorCount: 3, wallColor: '#f9bfae', roofColor: '#dc6a42' },
      { x: -4, floorCount: 2, wallColor: '#ffdf94', roofColor: '#4f7fb8' },
    ]),
  ],
  factoryNames: FACTORY_NAMES.map((name) => createCaption(name, { pixelsPerM: 20 })),
  factoryTowers: [CHIMNEY, WATER_TOWER],
} satisfies SheetArtwork;
