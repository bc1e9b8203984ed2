// Layers that panoramas share.
import { pickItem, pickNumber } from '../../../src/content/random';
import { PANORAMA } from '../../../src/scene/atmosphere/palette';
import { setOpacity } from '../../../src/scene/graphics/color';
import type { PaintArtwork } from '../types';
import { CLOUD_OUTLINES, paintCloud } from './cloud';

const LOW_CLOUD_COUNT = 6;
const LOW_STAR_COUNT = 46;

/** Small clouds and, at night, faint stars. */
export const paintLowSky: PaintArtwork = (painter, random) => {
  for (let index = 0; index < LOW_CLOUD_COUNT; index++) {
    const x = ((index + pickNumber(random, 0.3, 0.7)) * PANORAMA.width) / LOW_CLOUD_COUNT;
    const outline = pickItem(random, CLOUD_OUTLINES);
    painter.paintTransformed(
      { x, y: pickNumber(random, 112, 140), scale: pickNumber(random, 0.4, 0.62) },
      () => paintCloud(painter, outline),
    );
  }
  if (!painter.isNight) return;
  painter.paintEmissive(() => {
    for (let index = 0; index < LOW_STAR_COUNT; index++) {
      const star = { x: random() * PANORAMA.width, y: pickNumber(random, 90, 170), radius: 0.6 };
      painter.fillOval(star, setOpacity('#ffffff', pickNumber(random, 0.2, 0.7)));
    }
  });
};
