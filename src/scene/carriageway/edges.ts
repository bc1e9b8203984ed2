import type { Painter } from '../graphics/painter';
import { fillBand } from '../world/course';
import type { EdgeBand, Roadside, SettingScenery } from '../world/types';
import { ROAD_COLORS } from './palette';

// Each band starts inside the one before, so that nothing shows between them.
const BAND_OVERLAP_M = 0.08;
// Anti-aliases the edge of the asphalt where no kerb does.
const BARE_EDGE: EdgeBand[] = [{ widthM: 0.15, color: ROAD_COLORS.asphalt }];

function fillBands(painter: Painter, roadside: Roadside, bands: EdgeBand[]): void {
  let setbackM = 0;
  for (const { widthM, color } of bands) {
    fillBand(
      painter,
      roadside,
      { fromOffsetM: setbackM - BAND_OVERLAP_M, toOffsetM: setbackM + widthM },
      color,
    );
    setbackM += widthM;
  }
}

export function paintEdge(roadside: Roadside, { kerb, verge }: Pick<SettingScenery, 'kerb' | 'verge'>): void {
  if (verge.length > 0) roadside.paintGround('verge', (painter) => fillBands(painter, roadside, verge));
  const { strips, junction } = roadside.section;
  // A ramp's edges lie on the main road, where they must stay under its markings.
  const hasRamp = strips.length > 1 && !junction?.arms.length;
  roadside.paintGround(hasRamp ? 'road' : 'lines', (painter) =>
    kerb.length > 0
      ? painter.paintReflective(() => fillBands(painter, roadside, kerb))
      : fillBands(painter, roadside, BARE_EDGE),
  );
}
