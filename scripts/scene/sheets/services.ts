import { LANDMARK_COLORS } from '../../../src/scene/landmarks/parts/palette';
import { type Capsule, createFigure } from '../artwork/capsules';
import { createCaption } from '../artwork/caption';
import { FLAG_STAR } from '../artwork/flag';
import { createLabel } from '../artwork/label';
import { createPerson, PERSON_FOOTPRINT } from '../artwork/person';
import { AVIATION_ARTWORK } from '../artwork/services/aviation';
import { CAMPING_ARTWORK } from '../artwork/services/camping';
import { FORECOURT_ARTWORK } from '../artwork/services/forecourts';
import { STALLS } from '../artwork/stalls';
import type { SheetArtwork, SpriteArtwork } from '../types';

const { white, red, gold, black, blue } = LANDMARK_COLORS;
const POLICE_KHAKI = '#e3bd72';
const SMALL = { pixelsPerM: 16 };
const LARGE = { pixelsPerM: 24 };

const OFFICER: Capsule[] = [
  ...createPerson({ shirt: POLICE_KHAKI, trousers: POLICE_KHAKI }),
  { from: [-0.09, 1.72, 0.06], to: [0.09, 1.72, 0.06], diameterM: 0.12, color: red },
  { from: [-0.12, 1.8, 0.07], to: [0.12, 1.8, 0.07], diameterM: 0.14, color: POLICE_KHAKI },
  { from: [-0.17, 0.98, 0.2], to: [0.17, 0.98, 0.2], diameterM: 0.07, color: '#6d4c40' },
  ...[white, black, white].map((color, index): Capsule => ({
    from: [0.3 + index * 0.15, 0.88 + index * 0.1, 0.1],
    to: [0.45 + index * 0.15, 0.98 + index * 0.1, 0.1],
    diameterM: 0.07,
    color,
  })),
];

const star: SpriteArtwork = {
  bounds: { x: -0.35, y: -0.35, width: 0.7, height: 0.7 },
  pixelsPerM: 64,
  paint: (painter) => painter.paintEmissive(() => painter.fillPolygon(FLAG_STAR, gold)),
};

function createBystander(capsules: Capsule[]): SpriteArtwork {
  return createFigure(capsules, {
    azimuthDeg: -165,
    pixelsPerM: 56,
    scale: 1.1,
    footprint: PERSON_FOOTPRINT,
  });
}

export default {
  ...FORECOURT_ARTWORK,
  ...CAMPING_ARTWORK,
  ...AVIATION_ARTWORK,
  star,
  stalls: STALLS.slice(1).map((stall) => ({ ...stall, pixelsPerM: 44 })),
  officer: createBystander(OFFICER),
  nurse: createBystander(createPerson({ shirt: white, trousers: '#86d0bf' })),
  attendant: createBystander(createPerson({ shirt: blue })),
  hospitalCaption: createCaption('BỆNH VIỆN', LARGE),
  emergencyCaption: createCaption('CẤP CỨU', SMALL),
  fuelCaption: createCaption('XĂNG DẦU', LARGE),
  fuelGrades: ['A95', 'E10', 'DẦU'].map((text) => createCaption(text, SMALL)),
  garageCaption: createCaption('GARA Ô TÔ', LARGE),
  garageServices: ['SỬA XE', 'RỬA XE'].map((text) => createCaption(text, SMALL)),
  hotelCaption: createCaption('KHÁCH SẠN', LARGE),
  restAreaCaption: createCaption('TRẠM DỪNG NGHỈ', LARGE),
  restAreaServices: ['CƠM', 'PHỞ', 'TRÀ'].map((text) => createCaption(text, SMALL)),
  checkpointCaption: createCaption('TRẠM KIỂM SOÁT', { pixelsPerM: 20 }),
  policeCaption: createCaption('CSGT', SMALL),
  shelterCaption: createCaption('NHÀ CHỜ', SMALL),
  underpassCaption: createCaption('HẦM ĐI BỘ', { pixelsPerM: 20 }),
  campsiteCaption: createCaption('KHU CẮM TRẠI', { pixelsPerM: 20 }),
  airfieldCaption: createCaption('SÂN BAY', SMALL),
  // It is painted on the road, and passes right under the camera.
  parkingCaption: createLabel('P', { widthM: 0.8, capHeightM: 1, color: white, pixelsPerM: 220 }),
} satisfies SheetArtwork;
