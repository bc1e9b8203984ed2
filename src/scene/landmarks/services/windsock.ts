import { SERVICES_SPRITES } from '../../assets.generated';
import { createBillboard } from '../../props/spriteProps';
import type { LotPosition } from '../../settings/lot';
import type { LandmarkScenery, Roadside } from '../../world/types';
import { VERGE_CLEARANCE_M } from '../parts/span';

const SOCK = { elevationM: 6.4, scale: 1.15 };
const FRAMES_PER_SEC = 9;

export function addWindsock(lot: Roadside, position: LotPosition): void {
  const pose = lot.getPose(...position);
  const frames = SERVICES_SPRITES.sockFrames.map((sprite) => [createBillboard(sprite, pose, SOCK)]);
  lot.addProp(createBillboard(SERVICES_SPRITES.windsockMast, pose));
  lot.addAnimation(({ timeSec }) => frames[Math.floor(timeSec * FRAMES_PER_SEC) % frames.length]);
}

export const windsock: LandmarkScenery = {
  plot: { lengthM: 44, rightM: VERGE_CLEARANCE_M },
  decorateSite({ roadsides: { right: lot } }) {
    for (const alongM of [-6, 18]) addWindsock(lot, [alongM, 2]);
  },
};
