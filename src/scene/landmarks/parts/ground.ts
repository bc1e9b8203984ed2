import { LANE_WIDTH_M } from '../../../road/crossSection';
import type { Pose } from '../../../road/geometry';
import { ROAD_COLORS } from '../../carriageway/palette';
import { SHADOW_COLOR, SHADOW_OFFSET } from '../../graphics/lighting';
import { paintAtPose } from '../../world/course';
import type { GroundLayer, GroundPaint, LandmarkSite, Site } from '../../world/types';
import { fillBoxArea } from './painting';
import { LANDMARK_COLORS } from './palette';

const RUMBLE_STRIPS = { count: 5, spacingM: 0.6, lengthM: 0.26, marginM: 0.3 };

/** Paints on the ground with the origin at `pose`, x to its right and y along its heading. */
export function paintGroundAt(site: Site, layer: GroundLayer, pose: Pose, paint: GroundPaint): void {
  site.paintGround(layer, (painter, random) => paintAtPose(painter, pose, () => paint(painter, random)));
}

export function addLightPool(site: Site, { x, z }: Pose, radiusM: number): void {
  if (!site.isNight) return;
  site.paintGround('overlay', (painter) =>
    painter.fillGlow({ x, y: z, radius: radiusM }, LANDMARK_COLORS.lightPool),
  );
}

/** Adds the daytime shadow of a slab that is centred `heightM` above `pose`. */
export function addSlabShadow(
  site: Site,
  pose: Pose,
  { widthM, lengthM, heightM }: { widthM: number; lengthM: number; heightM: number },
): void {
  if (site.isNight) return;
  const x = heightM * SHADOW_OFFSET.rightM - widthM / 2;
  const y = heightM * SHADOW_OFFSET.forwardM - lengthM / 2;
  paintGroundAt(site, 'overlay', pose, (painter) =>
    fillBoxArea(painter, { x, y, width: widthM, height: lengthM }, SHADOW_COLOR),
  );
}

/** Paints a group of yellow strips across the player's lanes at each of `positionsM`. */
export function addRumbleStrips(site: LandmarkSite, positionsM: number[]): void {
  const { count, spacingM, lengthM, marginM } = RUMBLE_STRIPS;
  const strip = {
    x: marginM,
    width: site.section.profile.lanes * LANE_WIDTH_M - 2 * marginM,
    height: lengthM,
  };
  paintGroundAt(site, 'lines', site.getPose(0, 0), (painter) =>
    painter.paintReflective(() => {
      for (const alongM of positionsM) {
        for (let index = 0; index < count; index++)
          painter.fillRect({ ...strip, y: alongM + index * spacingM }, ROAD_COLORS.yellowPaint);
      }
    }),
  );
}
