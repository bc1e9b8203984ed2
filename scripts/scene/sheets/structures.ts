import { createCaption } from '../artwork/caption';
import type { SheetArtwork } from '../types';

const TUNNEL_NAMES = ['HẦM HẢI VÂN', 'HẦM ĐÈO CẢ', 'HẦM CÙ MÔNG', 'HẦM ĐÈO NGANG'];
const OVERPASS_SLOGANS = ['CHÚC THƯỢNG LỘ BÌNH AN', 'LÁI XE BẰNG CẢ TRÁI TIM'];

export default {
  tunnelNames: TUNNEL_NAMES.map((name) => createCaption(name, { pixelsPerM: 36 })),
  overpassSlogans: OVERPASS_SLOGANS.map((slogan) => createCaption(slogan, { color: '#ffe27a' })),
} satisfies SheetArtwork;
