import { createCaption } from '../artwork/caption';
import { VILLAGERS } from '../artwork/rural/farmers';
import { CATTLE, DEER } from '../artwork/village/herds';
import { createProduceStall } from '../artwork/village/market';
import { PAGODA_GATE, PAGODA_TOWER } from '../artwork/village/pagoda';
import { PUPILS, SCHOOL_GATE } from '../artwork/village/school';
import type { SheetArtwork } from '../types';

const GOLD = '#ffe680';

export default {
  schoolGate: SCHOOL_GATE,
  schoolMotto: createCaption('DẠY TỐT - HỌC TỐT', { color: GOLD, pixelsPerM: 14 }),
  pupils: PUPILS,
  marketName: createCaption('CHỢ AN PHÚ', { color: GOLD, pixelsPerM: 22 }),
  produceStalls: [
    createProduceStall({ canopy: '#2f7fd0', produce: ['#f2584a', '#7cc552', '#ffc233'] }),
    createProduceStall({ canopy: '#e2453a', produce: ['#3f9d58', '#ff9a3c', '#ee4f93'] }),
  ],
  villagers: VILLAGERS,
  pagodaGate: PAGODA_GATE,
  pagodaTower: PAGODA_TOWER,
  cattle: CATTLE,
  deer: DEER,
} satisfies SheetArtwork;
