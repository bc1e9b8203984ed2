import { drawPath } from '../svg';
import type { Markup, PictogramColors } from '../types';

/** Box: 170 × 148. */
export function drawTunnelPortal({ color }: PictogramColors): Markup {
  const opening = 'M34 148 V80 A51 51 0 0 1 136 80 V148 Z';
  const facade = 'M0 148 V43 L43 0 H127 L170 43 V148 Z';
  const archJoints =
    'M0 43 L40 65 M21 22 L50 50 M43 0 L62 40 M72 0 L76 32 M98 0 L94 32 M127 0 L108 40 M149 22 L120 50 M170 43 L130 65';
  const wallJoints = 'M0 79 H170 M0 102 H170 M0 125 H170';
  return (
    drawPath(opening, { fill: color }) +
    drawPath(`${facade} ${archJoints} ${wallJoints}`, { stroke: color, strokeWidth: 2.5 })
  );
}

/** Box: 354 × 192. */
export function drawSkyline({ color }: PictogramColors): Markup {
  const leftHouse = 'M0 192 V140 L32 107 L63 140 V163';
  const church = 'H72 V104 L79 94 V36 L96 0 L114 36 V94 L120 104 V128 L141 117 L181 141 V177';
  const towerBlock = 'H191 V88 H196 V52 H199 V16 H235 V63 H241 V125 H255 V162';
  const rightHouses = 'H261 V102 L285 80 L312 104 V134 L334 116 L354 137 V192 Z';
  return drawPath(`${leftHouse} ${church} ${towerBlock} ${rightHouses}`, { fill: color });
}
