import { setOpacity } from '../../../src/scene/graphics/color';
import { STEEL_COLOR } from '../../../src/scene/carriageway/palette';
import { createLabel } from '../artwork/label';
import { ROADWORKS_ARTWORK } from '../artwork/roadworks';
import { createLamp, TRAFFIC_LIGHT_ARTWORK } from '../artwork/trafficLight';
import type { SheetArtwork, SpriteArtwork } from '../types';

const BALLOON_COLORS = ['#ffcf3f', '#2fbcae', '#ff7fb0', '#3f8fe0', '#fffaf0', '#f2503f'];

const signPost: SpriteArtwork = {
  bounds: { x: -0.125, y: 0, width: 0.25, height: 4 },
  pixelsPerM: 64,
  paint: (painter) =>
    painter.paintEmissive(() => {
      painter.fillRect({ x: -0.1, y: 0, width: 0.2, height: 4 }, '#ffffff');
      for (let y = 0; y < 4; y += 0.8) painter.fillRect({ x: -0.1, y, width: 0.2, height: 0.4 }, '#e0202a');
      painter.fillRect({ x: 0.03, y: 0, width: 0.07, height: 4 }, '#20204030');
    }),
};

const truss: SpriteArtwork = {
  bounds: { x: 0, y: -0.1, width: 12, height: 1.2 },
  pixelsPerM: 56,
  paint: (painter) =>
    painter.paintReflective(() => {
      for (let x = 0; x < 12; x++) {
        // prettier-ignore
        painter.strokePoints([[x, 0.05], [x + 0.5, 0.95], [x + 1, 0.05]], 0.09, STEEL_COLOR);
      }
      for (const y of [-0.04, 0.86]) painter.fillRect({ x: 0, y, width: 12, height: 0.18 }, STEEL_COLOR);
    }),
};

/** `reachSign` is the direction of the arm along x. */
function createStreetLamp(reachSign: number): SpriteArtwork {
  return {
    bounds: { x: reachSign > 0 ? -0.2 : -3.8, y: 0, width: 4, height: 10.2 },
    pixelsPerM: 44,
    paint: (painter) =>
      painter.paintTransformed({ scale: reachSign, scaleY: 1 }, () => {
        painter.fillPath('M-0.09 0H0.09L0.06 7.6Q0.1 8.7 2 8.88V8.99Q-0.02 8.85 -0.06 7.6Z', STEEL_COLOR);
        painter.fillRoundRect({ x: -0.15, y: -0.1, width: 0.3, height: 1.1, radius: 0.08 }, STEEL_COLOR);
        painter.fillRoundRect({ x: 1.85, y: 8.84, width: 0.98, height: 0.22, radius: 0.1 }, STEEL_COLOR);
        if (painter.isNight) painter.fillGlow({ x: 2.35, y: 8.72, radius: 1.45 }, '#ffd68ac0');
        painter.paintEmissive(() =>
          painter.fillRoundRect({ x: 1.97, y: 8.74, width: 0.76, height: 0.13, radius: 0.06 }, '#fff6d8'),
        );
      }),
  };
}

const balloons: SpriteArtwork = {
  bounds: { x: -1, y: 0, width: 2, height: 6.8 },
  pixelsPerM: 50,
  paint: (painter) =>
    painter.paintEmissive(() => {
      for (let index = 0; index < 26; index++) {
        const balloon = { x: 0.5 * Math.sin(index * 2.2), y: 0.5 + index * 0.23, radius: 0.4, radiusY: 0.45 };
        painter.fillOval(balloon, BALLOON_COLORS[index % BALLOON_COLORS.length]);
        painter.fillOval(
          { x: balloon.x - 0.13, y: balloon.y + 0.16, radius: 0.09, radiusY: 0.12 },
          '#ffffff80',
        );
      }
    }),
};

/** One metre square, to be stretched over a footprint. */
const vehicleShadow: SpriteArtwork = {
  bounds: { x: -0.8, y: -0.65, width: 1.6, height: 1.3 },
  pixelsPerM: 70,
  paint(painter) {
    for (let ratio = 0; ratio < 1; ratio += 0.05) {
      const halfWidth = 0.76 - 0.34 * ratio;
      const halfLength = 0.61 - 0.16 * ratio;
      const outline = {
        x: -halfWidth,
        y: -halfLength,
        width: 2 * halfWidth,
        height: 2 * halfLength,
        radius: 0.3 - 0.2 * ratio,
      };
      painter.fillRoundRect(outline, setOpacity('#181634', 0.01 + 0.1 * ratio));
    }
  },
};

function createPlate(text: string, color = '#ffffff'): SpriteArtwork {
  return {
    bounds: { x: -0.3, y: -0.1, width: 0.6, height: 0.2 },
    pixelsPerM: 190,
    paint: (painter) =>
      painter.paintReflective(() => {
        painter.fillRoundRect({ x: -0.28, y: -0.085, width: 0.56, height: 0.17, radius: 0.02 }, color);
        painter.fillLabel({ text, capHeight: 0.095, maxWidth: 0.5 }, '#252836');
      }),
  };
}

const DESTINATION_STYLE = { widthM: 2, capHeightM: 0.24, color: '#ffc845', pixelsPerM: 80 };

export default {
  ...TRAFFIC_LIGHT_ARTWORK,
  ...ROADWORKS_ARTWORK,
  signPost,
  truss,
  leftStreetLamp: createStreetLamp(1),
  rightStreetLamp: createStreetLamp(-1),
  balloons,
  finishLabel: createLabel('VỀ ĐÍCH', { widthM: 6, capHeightM: 0.95, color: '#fff3c4', pixelsPerM: 70 }),
  vehicleShadow,
  learnerPlate: createPlate('30A-168'),
  privatePlates: ['51K-204', '43A-579', '29A-836', '65A-312', '79A-457', '15K-690'].map((text) =>
    createPlate(text),
  ),
  // Taxis, buses and lorries for hire have yellow plates.
  commercialPlate: createPlate('29E-725', '#ffd23f'),
  learnerLabel: createLabel('TẬP LÁI', {
    widthM: 0.92,
    capHeightM: 0.145,
    color: '#ffffff',
    pixelsPerM: 170,
  }),
  taxiLabel: createLabel('TAXI', { widthM: 0.6, capHeightM: 0.16, color: '#128a82', pixelsPerM: 120 }),
  busDestination: createLabel('09 BỜ HỒ', DESTINATION_STYLE),
  coachDestination: createLabel('BẮC – NAM', DESTINATION_STYLE),
  brakeGlow: createLamp('#ff3b30', 0.08),
  indicatorGlow: createLamp('#ffab1a', 0.07),
} satisfies SheetArtwork;
