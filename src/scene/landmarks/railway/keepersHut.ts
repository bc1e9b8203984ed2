import { CROSSINGS_SPRITES } from '../../assets.generated';
import { createModelProp } from '../../props/model';
import { createBillboard } from '../../props/spriteProps';
import { type Building, createBuilding } from '../../settings/building';
import type { LandmarkSite } from '../../world/types';
import { getCenteredBox } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { paintFramedWindow } from '../parts/windows';

const HUT_POSITION = { alongM: 7.5, setbackM: 3.7, sortBiasM: 6 };
const KEEPER_POSITION = { alongM: -5, setbackM: 1.5 };

const HUT: Building = {
  widthM: 4.2,
  lengthM: 3.8,
  heightM: 3.5,
  wallColor: '#ffd466',
  roof: { shape: 'hip', ridgeAxis: 'x', riseM: 1.4, color: '#dc6a42' },
  paintWall(painter, { side, widthM }) {
    painter.fillRect(getCenteredBox(widthM, 0, 0.6), '#c98f5c');
    painter.fillRect(getCenteredBox(2.7, 1, 1.2), '#1f7f6c');
    paintFramedWindow(painter, getCenteredBox(1.4, 1.05, 1.1));
    if (side !== 'near') return;
    paintSignboard(painter, {
      caption: CROSSINGS_SPRITES.hutCaption,
      color: LANDMARK_COLORS.blue,
      capHeightM: 0.3,
      y: 2.75,
    });
  },
};

export function addKeepersHut({ roadsides: { right }, addProp }: LandmarkSite): void {
  const { alongM, setbackM, sortBiasM } = HUT_POSITION;
  addProp(
    createModelProp({ ...HUT, planes: createBuilding(HUT), sortBiasM }, right.getPose(alongM, setbackM)),
  );
  addProp(
    createBillboard(
      CROSSINGS_SPRITES.keeper,
      right.getPose(KEEPER_POSITION.alongM, KEEPER_POSITION.setbackM),
    ),
  );
}
