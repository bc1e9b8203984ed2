import type { Color } from '../../graphics/color';
import type { Sprite } from '../../graphics/sprite';
import type { LotPosition } from '../../settings/lot';
import type { Roadside } from '../../world/types';
import { getCenteredBox } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { createFlatProp } from '../parts/span';

const TOTEM = { widthM: 2.2, topM: 11.8, capM: 0.55, rowM: 1.25, capHeightM: 0.6 };

interface Totem {
  captions: Sprite[];
  color: Color;
  capColor: Color;
}

/** Adds a tall lit sign with one caption a row. */
export function addTotem(lot: Roadside, { captions, color, capColor }: Totem, position: LotPosition): void {
  const { widthM, topM, capM, rowM, capHeightM } = TOTEM;
  const bottomM = topM - captions.length * rowM;
  lot.addProp(
    createFlatProp(lot.getPose(...position), { widthM }, (painter) => {
      painter.paintReflective(() => {
        painter.fillRect(getCenteredBox(0.3, 0, topM), LANDMARK_COLORS.steel);
        painter.fillRect(getCenteredBox(0.8, 0, 0.4), LANDMARK_COLORS.darkSteel);
      });
      painter.paintEmissive(() => {
        painter.fillRect(
          getCenteredBox(widthM + 0.16, bottomM - 0.08, topM - bottomM + capM + 0.16),
          LANDMARK_COLORS.white,
        );
        painter.fillRect(getCenteredBox(widthM, topM, capM), capColor);
        captions.forEach((_caption, row) =>
          painter.fillRect(getCenteredBox(widthM, bottomM + row * rowM, rowM - 0.06), color),
        );
      });
      captions.forEach((caption, row) =>
        painter.drawDecal(caption, { y: topM - (row + 0.58) * rowM, scale: capHeightM }),
      );
    }),
  );
}
