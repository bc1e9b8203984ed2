import { LANDMARK_COLORS } from '../../../../src/scene/landmarks/parts/palette';
import { fillStripes, RED_STRIPES } from '../../../../src/scene/landmarks/parts/stripes';
import { SIGNAL_HEAD, SIGNAL_POST } from '../../../../src/scene/landmarks/railway/signalHead';
import type { ArtPainter } from '../../artPainter';
import type { SheetArtwork, SpriteArtwork } from '../../types';
import { createFigure } from '../capsules';
import { createCaption } from '../caption';
import { createPerson, PERSON_FOOTPRINT } from '../person';
import { createLamp } from '../trafficLight';

const { white, red, gold, black, blue, darkSteel } = LANDMARK_COLORS;
const HOUSING_COLOR = '#1f2433';
const UNLIT_LAMP_COLOR = '#43303c';

interface Housing {
  widthM: number;
  heightM: number;
  lampX: number;
  lampRadiusM: number;
}

function paintHousing(painter: ArtPainter, { widthM, heightM, lampX, lampRadiusM }: Housing): void {
  const getOutline = (insetM: number) => ({
    x: insetM - widthM / 2,
    y: insetM - heightM / 2,
    width: widthM - 2 * insetM,
    height: heightM - 2 * insetM,
    radius: heightM / 2 - insetM,
  });
  painter.paintReflective(() => painter.fillRoundRect(getOutline(0), white));
  painter.paintEmissive(() => {
    painter.fillRoundRect(getOutline(heightM * 0.06), HOUSING_COLOR);
    for (const x of [-lampX, lampX]) painter.fillOval({ x, y: 0, radius: lampRadiusM }, UNLIT_LAMP_COLOR);
  });
}

const signalHead: SpriteArtwork = {
  bounds: { x: -2.9, y: -1, width: 5.8, height: 2 },
  pixelsPerM: 60,
  paint: (painter) => paintHousing(painter, SIGNAL_HEAD),
};

const signalMessage: SpriteArtwork = {
  bounds: { x: -1.3, y: -0.8, width: 2.6, height: 1.6 },
  pixelsPerM: 70,
  paint: (painter) =>
    painter.paintEmissive(() => {
      painter.fillLabel({ text: 'DỪNG', y: 0.2, capHeight: 0.62, maxWidth: 2.3 }, '#ff6a5c');
      painter.fillLabel({ text: 'CÓ TÀU', y: -0.48, capHeight: 0.34, maxWidth: 2.3 }, gold);
    }),
};

const signalPost: SpriteArtwork = {
  bounds: { x: -0.9, y: 0, width: 1.8, height: 4.1 },
  pixelsPerM: 70,
  paint(painter) {
    painter.paintReflective(() => {
      fillStripes(painter, { x: -0.08, y: 0, width: 0.16, height: 3.8 }, RED_STRIPES);
      painter.fillRect({ x: -0.2, y: 0, width: 0.4, height: 0.25 }, darkSteel);
      painter.fillPath('M-0.22 3.78Q-0.2 4.06 0 4.06T0.22 3.78Z', darkSteel);
      painter.fillRoundRect({ x: -0.66, y: 2, width: 1.32, height: 0.76, radius: 0.07 }, white);
      painter.fillRoundRect({ x: -0.62, y: 2.04, width: 1.24, height: 0.68, radius: 0.04 }, blue);
      ['DỪNG LẠI', 'KHI ĐÈN ĐỎ'].forEach((text, line) =>
        painter.fillLabel({ text, y: 2.52 - line * 0.31, capHeight: 0.17, maxWidth: 1.1 }, white),
      );
    });
    painter.paintTransformed({ y: SIGNAL_POST.lampY }, () =>
      paintHousing(painter, { ...SIGNAL_POST, widthM: 1.68, heightM: 0.84 }),
    );
  },
};

const boomPedestal: SpriteArtwork = {
  bounds: { x: -0.3, y: -0.05, width: 0.6, height: 1.55 },
  pixelsPerM: 110,
  paint: (painter) =>
    painter.paintReflective(() => {
      painter.fillRoundRect({ x: -0.22, y: 0, width: 0.44, height: 1.46, radius: 0.06 }, '#ffe38a');
      painter.fillRect({ x: -0.22, y: 0, width: 0.44, height: 1.32 }, gold);
      for (const y of [0.2, 0.52]) painter.fillPath(`M-0.22 ${y}l0.44 0.2v0.15l-0.44 -0.2Z`, black);
      painter.fillRect({ x: -0.27, y: -0.03, width: 0.54, height: 0.13 }, darkSteel);
    }),
};

const guidePost: SpriteArtwork = {
  bounds: { x: -0.14, y: 0, width: 0.28, height: 1.04 },
  pixelsPerM: 120,
  paint: (painter) =>
    painter.paintReflective(() => {
      fillStripes(painter, { x: -0.1, y: 0, width: 0.2, height: 1 }, { ...RED_STRIPES, stripeM: 0.25 });
      painter.fillRect({ x: 0.04, y: 0, width: 0.06, height: 1 }, '#30204028');
    }),
};

const keeper = createFigure(
  [
    ...createPerson({ shirt: '#5b9be0', hat: 'hardHat' }),
    { from: [0.3, 0.88, 0.1], to: [0.55, 1.95, 0.1], diameterM: 0.04, color: black },
    ...[1.6, 1.72, 1.84].map((y) => ({
      from: [0.52 + (y - 1.6) / 4, y, 0.1] as const,
      to: [0.98, y - 0.08, 0.1] as const,
      diameterM: 0.17,
      color: red,
    })),
  ],
  { azimuthDeg: 180, pixelsPerM: 70, footprint: PERSON_FOOTPRINT },
);

export const RAILWAY_ARTWORK = {
  signalHead,
  signalMessage,
  signalLamp: createLamp('#ff3b30', SIGNAL_HEAD.lampRadiusM),
  signalPost,
  boomPedestal,
  guidePost,
  keeper,
  hutCaption: createCaption('GÁC CHẮN', { pixelsPerM: 20 }),
} satisfies SheetArtwork;
