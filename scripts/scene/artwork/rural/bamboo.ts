import times from 'lodash/times';

import { pickNumber, type Random } from '../../../../src/content/random';
import { mixColors } from '../../../../src/scene/graphics/color';
import type { Point } from '../../../../src/scene/graphics/shapes';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';

const NODE_COUNT = 12;
const FIRST_LEAFY_NODE = 5;
/** From the back of the clump to its front. */
// prettier-ignore
const CULM_TIPS: Point[] = [[2.5, 5.4], [1.2, 7.6], [2.3, 6.7], [-2.5, 5.2], [0.3, 8], [1.6, 5.6], [-2.2, 6.8], [-1, 7.6], [-1.2, 5.7]];

function paintSpray(painter: ArtPainter, random: Random, [x, y]: Point, brightness: number): void {
  for (const angleRad of [-2.3, 2.3, -1.5, 1.5, pickNumber(random, -0.7, 0.7)]) {
    const rotationRad = angleRad + pickNumber(random, -0.3, 0.3);
    painter.paintTransformed({ x, y, rotationRad, scale: pickNumber(random, 0.75, 1.05) }, () =>
      painter.fillPath('M0 0L0.17 0.4L0 1L-0.17 0.4Z', mixColors('#27794f', '#bfe066', brightness)),
    );
  }
}

export const BAMBOO: SpriteArtwork = {
  bounds: { x: -3.6, y: -0.1, width: 7.2, height: 9.1 },
  pixelsPerM: 31,
  paint(painter, random) {
    CULM_TIPS.forEach(([tipX, tipY], index) => {
      const nearness = index / CULM_TIPS.length;
      const nodes = times(NODE_COUNT + 1, (node): Point => {
        const ratio = node / NODE_COUNT;
        return [tipX * (0.26 + 0.2 * ratio + 0.54 * ratio ** 3), tipY * ratio * (1.3 - 0.3 * ratio ** 2)];
      });
      painter.strokePoints(nodes.slice(0, -2), 0.12, mixColors('#4f8f48', '#d3d468', nearness));
      nodes.forEach(([x, y], node) => {
        if (node >= FIRST_LEAFY_NODE)
          paintSpray(painter, random, [x, y], 0.62 * nearness + (node - 4) * 0.05);
        else painter.fillRect({ x: x - 0.07, y, width: 0.14, height: 0.05 }, '#3f7444');
      });
    });
  },
};
