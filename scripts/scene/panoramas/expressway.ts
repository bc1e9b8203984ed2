import { PANORAMA } from '../../../src/scene/atmosphere/palette';
import { paintLowSky } from '../artwork/horizon';
import { createPeak, createRange, KARST_SHAPES, MOUNTAIN_SHAPES, selectColor } from '../artwork/ridges';
import { paintTreeLine } from '../artwork/rural/skyline';
import type { PaintArtwork, PanoramaArtwork } from '../types';

const BRIDGE = { pylonXs: [-96, -38], deckY: 16, pylonHeight: 58, cableCount: 5, cablePitch: 5.6 };

const paintCableStayedBridge: PaintArtwork = (painter) => {
  const { pylonXs, deckY, pylonHeight, cableCount, cablePitch } = BRIDGE;
  const color = selectColor(painter, { day: '#fffaf0', night: '#e58fc4' });
  const paintPylon = () => {
    for (let index = -cableCount; index <= cableCount; index++) {
      const anchorY = pylonHeight - 3 * (cableCount + 1 - Math.abs(index));
      painter.fillLine({ from: [0, anchorY], to: [index * cablePitch, deckY], width: 0.45 }, color);
    }
    painter.fillPath(`M-1.8 0L-.8 ${pylonHeight}H.8L1.8 0Z`, color);
    painter.fillPath(`M-110 0L-32 ${deckY}H32L110 0H102L32 ${deckY - 2}H-32L-102 0Z`, color);
  };
  painter.paintEmissive(() =>
    pylonXs.forEach((x) => painter.paintTransformed({ x: PANORAMA.width / 2 + x }, paintPylon)),
  );
};

export default {
  layers: [
    paintLowSky,
    ...createRange(
      { baseY: 0, maxHeight: 104, halfWidth: 170, peakCount: 6 },
      createPeak(MOUNTAIN_SHAPES, { day: '#b4cfe0', night: '#383a7c' }),
    ),
    ...createRange(
      { baseY: -14, maxHeight: 88, halfWidth: 42, peakCount: 16 },
      createPeak(KARST_SHAPES, { day: '#7fb2ba', night: '#282c62' }),
    ),
    paintCableStayedBridge,
    paintTreeLine,
  ],
} satisfies PanoramaArtwork;
