import { LANE_WIDTH_M } from '../../../road/crossSection';
import type { Painter } from '../../graphics/painter';
import type { LandmarkScenery } from '../../world/types';
import { addRumbleStrips, paintGroundAt } from '../parts/ground';
import { getLaneCenters } from '../parts/lanes';
import { fillStripes, HAZARD_STRIPES } from '../parts/stripes';

const HUMP_POSITIONS_M = [0, 12];
const RUMBLE_STRIP_POSITIONS_M = [-18, -10];
const HUMP_LENGTH_M = 1.8;
/** Translucent bands along the hump, from its near edge, that round it. */
const SHADING = [
  { y: -0.14, height: 0.4, color: '#20204058' },
  { y: 0.26, height: 0.36, color: '#20204028' },
  { y: 0.95, height: 0.4, color: '#ffffff40' },
  { y: HUMP_LENGTH_M, height: 0.3, color: '#20204040' },
];

function paintHump(painter: Painter, laneCenterM: number, alongM: number): void {
  const across = { x: laneCenterM - LANE_WIDTH_M / 2, width: LANE_WIDTH_M };
  fillStripes(painter, { ...across, y: alongM, height: HUMP_LENGTH_M }, { ...HAZARD_STRIPES, stripeM: 0.4 });
  for (const { y, height, color } of SHADING) painter.fillRect({ ...across, y: alongM + y, height }, color);
}

export const speedHump: LandmarkScenery = {
  decorateSite(site) {
    addRumbleStrips(site, RUMBLE_STRIP_POSITIONS_M);
    paintGroundAt(site, 'lines', site.getPose(0, 0), (painter) =>
      painter.paintReflective(() => {
        for (const centerM of getLaneCenters(site.section.profile)) {
          for (const alongM of HUMP_POSITIONS_M) paintHump(painter, centerM, alongM);
        }
      }),
    );
  },
};
