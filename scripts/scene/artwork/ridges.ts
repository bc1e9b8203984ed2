// Ranges of faceted peaks for panoramas. All sizes are design units.
import { pickItem, pickNumber, type Random } from '../../../src/content/random';
import { getHazeColor, PANORAMA } from '../../../src/scene/atmosphere/palette';
import { type Color, mixColors, setOpacity } from '../../../src/scene/graphics/color';
import { getBoxCorners } from '../../../src/scene/graphics/shapes';
import type { ArtPainter } from '../artPainter';
import type { PaintArtwork } from '../types';

/** Path data from x = -1 to 1 and y = 0 to 1. */
interface PeakShape {
  outline: string;
  litFacets: string;
  brightFacets: string;
  darkFacets: string;
}

export const MOUNTAIN_SHAPES: PeakShape[] = [
  {
    outline: 'M-1 0L-.56 .52L-.4 .58L-.14 .94L0 1L.2 .84L.34 .8L.6 .42L1 0Z',
    litFacets: 'M-1 0L-.56 .52L-.4 .58L-.14 .94L0 1L-.04 .7L.1 .48L-.08 0ZM.34 .8L.2 .5L.3 0L.4 .46Z',
    brightFacets: 'M-.4 .58L-.14 .94L0 1L-.2 .56L-.52 .1Z',
    darkFacets: 'M0 1L-.04 .7L.1 .48L-.08 0L.3 0L.2 .5Z',
  },
  {
    outline: 'M-1 0L-.62 .44L-.36 .8L-.22 .76L.06 1L.2 .95L.5 .5L.66 .42L1 0Z',
    litFacets: 'M-1 0L-.62 .44L-.36 .8L-.34 .46L-.5 0ZM-.22 .76L.06 1L.16 .62L.04 .36L.14 0L-.36 0Z',
    brightFacets: 'M-.22 .76L.06 1L-.06 .58L-.26 .3Z',
    darkFacets: 'M.2 .95L.5 .5L.56 0L.34 .42Z',
  },
  {
    outline: 'M-1 0L-.5 .56L-.26 .92L-.1 1L.08 .9L.3 .62L.46 .66L.68 .34L1 0Z',
    litFacets: 'M-1 0L-.5 .56L-.26 .92L-.1 1L-.02 .64L-.16 .38L0 0ZM.3 .62L.46 .66L.44 .3L.2 0Z',
    brightFacets: 'M-.5 .56L-.26 .92L-.28 .5L-.6 .1Z',
    darkFacets: 'M.08 .9L.3 .62L.2 0L.1 .46Z',
  },
];

export const KARST_SHAPES: PeakShape[] = [
  {
    outline: 'M-1 0L-.62 .42L-.46 .8L-.2 .98L.1 1L.38 .84L.58 .46L1 0Z',
    litFacets: 'M-1 0L-.62 .42L-.46 .8L-.2 .98L.1 1L-.1 .55L.05 0Z',
    brightFacets: 'M-.46 .8L-.2 .98L-.32 .55L-.6 .2Z',
    darkFacets: 'M.38 .84L.58 .46L1 0H.4L.28 .45Z',
  },
  {
    outline: 'M-1 0L-.78 .46L-.6 .62L-.38 .58L-.2 .88L.06 1L.3 .93L.5 .6L1 0Z',
    litFacets: 'M-1 0L-.78 .46L-.6 .62L-.55 0ZM-.38 .58L-.2 .88L.06 1L.1 .5L-.05 0H-.4Z',
    brightFacets: 'M-.2 .88L.06 1L-.14 .5L-.3 .3Z',
    darkFacets: 'M.3 .93L.5 .6L1 0H.45Z',
  },
  {
    outline: 'M-1 0L-.6 .55L-.42 .9L-.2 1L.02 .92L.24 .66L.46 .72L.68 .54L1 0Z',
    litFacets: 'M-1 0L-.6 .55L-.42 .9L-.2 1L-.22 .5L-.1 0ZM.24 .66L.46 .72L.42 0H.15Z',
    brightFacets: 'M-.6 .55L-.42 .9L-.4 .5L-.65 .1Z',
    darkFacets: 'M.02 .92L.24 .66L.15 0L0 .45Z',
  },
];

export type DayNightColors = Record<'day' | 'night', Color>;

interface Range {
  baseY: number;
  maxHeight: number;
  halfWidth: number;
  peakCount: number;
  /** Defaults to the haze. */
  mistColors?: DayNightColors;
}

export function selectColor({ isNight }: ArtPainter, { day, night }: DayNightColors): Color {
  return isNight ? night : day;
}

function paintMist(painter: ArtPainter, { baseY, maxHeight, mistColors }: Range): void {
  const color = mistColors ? selectColor(painter, mistColors) : getHazeColor(painter.isNight);
  const topY = baseY + maxHeight * 0.62;
  const bounds = { x: 0, y: topY - PANORAMA.width, width: PANORAMA.width, height: PANORAMA.width };
  painter.fillGradient(getBoxCorners(bounds), [
    { y: baseY + maxHeight * 0.04, color },
    { y: baseY + maxHeight * 0.3, color: setOpacity(color, 0.42) },
    { y: topY, color: setOpacity(color, 0) },
  ]);
}

/** Returns a layer of peaks and the mist at their feet. `paintPeak` paints from x = -1 to 1 and y = 0 to 1. */
export function createRange(range: Range, paintPeak: PaintArtwork): PaintArtwork[] {
  const { baseY, maxHeight, halfWidth, peakCount } = range;
  const paintPeaks = (painter: ArtPainter, random: Random) => {
    for (let index = 0; index < peakCount; index++) {
      const transform = {
        x: ((index + pickNumber(random, 0, 0.6)) * PANORAMA.width) / peakCount,
        y: baseY,
        scale: halfWidth * pickNumber(random, 0.85, 1.15),
        scaleY: maxHeight * pickNumber(random, 0.62, 1),
      };
      painter.paintTransformed(transform, () => paintPeak(painter, random));
    }
  };
  return [
    (painter, random) => painter.paintEmissive(() => paintPeaks(painter, random)),
    (painter) => painter.paintEmissive(() => paintMist(painter, range)),
  ];
}

export function createPeak(shapes: PeakShape[], colors: DayNightColors): PaintArtwork {
  return (painter, random) => {
    const { outline, litFacets, brightFacets, darkFacets } = pickItem(random, shapes);
    const color = selectColor(painter, colors);
    const lightColor = painter.isNight ? '#6f7cc4' : '#fff6c8';
    painter.fillPath(outline, color);
    painter.fillPath(litFacets, mixColors(color, lightColor, 0.17));
    painter.fillPath(brightFacets, mixColors(color, lightColor, 0.28));
    painter.fillPath(darkFacets, mixColors(color, '#142a58', 0.08));
  };
}
