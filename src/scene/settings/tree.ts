import { offsetPose, type Pose } from '../../road/geometry';
import { SHADOW_COLOR, SHADOW_OFFSET } from '../graphics/lighting';
import { getOvalPoints } from '../graphics/shapes';
import type { Sprite } from '../graphics/sprite';
import { createBillboard, type SpriteOptions } from '../props/spriteProps';
import type { Site } from '../world/types';

const SHADOW = { casterHeightRatio: 0.45, radiusRatio: 0.4, pointCount: 18 };

/** Adds a billboard that casts a round shadow by day. `pose` points along the road. */
export function addTree(site: Site, sprite: Sprite, pose: Pose, options: SpriteOptions = {}): void {
  site.addProp(createBillboard(sprite, pose, options));
  if (site.isNight) return;
  site.paintGround('overlay', (painter) => {
    const { scale = 1 } = options;
    const casterM = sprite.bounds.height * scale * SHADOW.casterHeightRatio;
    const { x, z } = offsetPose(pose, casterM * SHADOW_OFFSET.rightM, casterM * SHADOW_OFFSET.forwardM);
    const radius = sprite.bounds.width * scale * SHADOW.radiusRatio;
    painter.fillArea(getOvalPoints({ x, y: z, radius }, SHADOW.pointCount), SHADOW_COLOR);
  });
}
