import { ROAD_SPRITES } from '../assets.generated';
import { createPanel } from '../props/spriteProps';
import type { Roadside } from '../world/types';

const LIGHT_POOL = { reachM: 3, radiusM: 8, color: '#ffc47768' };
const MAX_DEPTH_M = 120;

/** Adds a lamp whose arm reaches over the road, and its pool of light at night. */
export function addStreetLamp(roadside: Roadside, alongM: number, setbackM: number): void {
  const pose = roadside.getPose(alongM, setbackM);
  if (roadside.isNearSign(pose)) return;
  const lamp = roadside.side === 'left' ? ROAD_SPRITES.leftStreetLamp : ROAD_SPRITES.rightStreetLamp;
  roadside.addProp(createPanel(lamp, pose, { maxDepthM: MAX_DEPTH_M, isDecoration: !roadside.isNight }));
  if (!roadside.isNight) return;
  const { x, z } = roadside.getPose(alongM, setbackM - LIGHT_POOL.reachM);
  roadside.paintGround('overlay', (painter) =>
    painter.fillGlow({ x, y: z, radius: LIGHT_POOL.radiusM }, LIGHT_POOL.color),
  );
}
