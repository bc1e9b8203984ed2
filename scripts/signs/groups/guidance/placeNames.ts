import { createPanelArtwork } from '../../frames';
import { COLORS } from '../../palette';
import type { ArtworkCatalog } from '../../types';
import { drawCondensedLines, drawLines } from './lettering';
import { createBluePanel } from './panels';

export const PLACE_NAME_ARTWORK: ArtworkCatalog = {
  i419a: () =>
    createBluePanel({ height: 333, border: 'medium' }, [
      drawLines([
        { text: 'ĐỊA PHẬN', x: 186, baselineY: 101, capHeight: 49, width: 283 },
        { text: 'HÀ NAM', x: 202, baselineY: 216, capHeight: 65, width: 307 },
        { text: 'Km 215+700', x: 176, baselineY: 282, capHeight: 33, width: 221 },
      ]),
    ]),
  i419b: () =>
    createBluePanel({ height: 331, border: 'medium' }, [
      drawLines([
        { text: 'ĐỊA PHẬN', x: 193, baselineY: 57, capHeight: 30, width: 180 },
        { text: 'HÀ NAM', x: 193, baselineY: 166, capHeight: 63, width: 307 },
        { text: 'ZONE', x: 192, baselineY: 235, capHeight: 30, width: 99 },
        { text: 'Km 215+700', x: 187, baselineY: 305, capHeight: 30, width: 213 },
      ]),
    ]),
  i422a: () =>
    createBluePanel({ height: 322, border: 'medium' }, [
      drawCondensedLines([
        { text: 'VỊNH', x: 179, baselineY: 120, capHeight: 68, width: 111 },
        { text: 'HẠ LONG', x: 194, baselineY: 254, capHeight: 101, width: 306 },
      ]),
    ]),
  i422b: () =>
    createBluePanel({ height: 339, border: 'medium' }, [
      drawCondensedLines([
        { text: 'VỊNH', x: 192, baselineY: 86, capHeight: 48, width: 82 },
        { text: 'HẠ LONG', x: 191, baselineY: 218, capHeight: 96, width: 300 },
        { text: 'BAY', x: 194, baselineY: 302, capHeight: 48, width: 66 },
      ]),
    ]),
  i439: () =>
    createBluePanel({ height: 191, border: 'medium' }, [
      drawCondensedLines([
        { text: 'CẦU YÊN CHÂU', x: 203, baselineY: 85, capHeight: 50, width: 319 },
        { text: 'Km 252 + 831', x: 144, baselineY: 148, capHeight: 33, width: 204 },
        { text: 'QL.6', x: 319, baselineY: 148, capHeight: 33, width: 64 },
      ]),
    ]),
  i449: () =>
    createPanelArtwork(
      {
        width: 384,
        height: 202,
        color: COLORS.navy,
        borderColor: COLORS.white,
        borderInset: 4,
        borderWidth: 5,
      },
      [
        drawLines([
          { text: 'AH', x: 118, baselineY: 149, capHeight: 92, width: 153 },
          { text: '112', x: 279, baselineY: 149, capHeight: 92, width: 137 },
        ]),
      ],
    ),
};
