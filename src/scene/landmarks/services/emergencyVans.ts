import { SERVICES_SPRITES } from '../../assets.generated';
import { type Color, setOpacity } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Sprite } from '../../graphics/sprite';
import { createRearPlanes, createRoofPlane } from '../../traffic/boxBody';
import { createFlanks, createGroundPlane, fillPair, paintWheels, VEHICLE_COLORS } from '../../traffic/parts';
import { getCenteredBox } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';

const VAN = { widthM: 2, lengthM: 4.8, floorM: 0.35, heightM: 2.3 };
const BEACONS = [
  { x: -0.62, color: '#ff3b30' },
  { x: 0.02, color: '#3f8fff' },
];

function paintBody(painter: Painter, widthM: number, stripeColor: Color): void {
  painter.fillRect(
    getCenteredBox(widthM + 0.02, VAN.floorM, VAN.heightM - VAN.floorM + 0.01),
    VEHICLE_COLORS.white,
  );
  painter.fillRect(getCenteredBox(widthM + 0.02, 0.76, 0.56), stripeColor);
  painter.fillRect(getCenteredBox(widthM + 0.04, VAN.floorM, 0.2), VEHICLE_COLORS.trim);
  fillPair(
    painter,
    { x: 0.06, y: 1.46, width: widthM / 2 - 0.26, height: 0.6 },
    VEHICLE_COLORS.glassHighlight,
  );
}

function paintBeacons(painter: Painter): void {
  for (const { x, color } of BEACONS) {
    if (painter.isNight)
      painter.fillGlow({ x: x + 0.3, y: VAN.heightM + 0.1, radius: 1 }, setOpacity(color, 0.7));
    painter.paintEmissive(() => painter.fillRect({ x, y: VAN.heightM, width: 0.6, height: 0.22 }, color));
  }
}

/** A parked van is seen only from behind, so it has no front. */
function createVan(caption: Sprite, stripeColor: Color) {
  const { widthM, lengthM, heightM } = VAN;
  const body = [
    createGroundPlane({ widthM, lengthM, beamM: 0 }),
    ...createFlanks(widthM / 2, (painter, isDetailed) => {
      paintBody(painter, lengthM, stripeColor);
      paintWheels(painter, { xs: [-1.4, 1.5], radiusM: 0.38 }, isDetailed);
    }),
    createRoofPlane(heightM, (painter) =>
      painter.fillRect(getCenteredBox(lengthM, -widthM / 2, widthM), '#e6e9ef'),
    ),
    ...createRearPlanes(-lengthM / 2, (painter) => {
      fillPair(painter, { x: 0.6, y: 0.05, width: 0.36, height: 0.4 }, VEHICLE_COLORS.tyre);
      paintBody(painter, widthM, stripeColor);
      paintBeacons(painter);
      painter.drawDecal(caption, { y: 1, scale: 0.27 });
    }),
  ];
  return { body };
}

export const AMBULANCE = createVan(SERVICES_SPRITES.emergencyCaption, LANDMARK_COLORS.red);
export const POLICE_VAN = createVan(SERVICES_SPRITES.policeCaption, LANDMARK_COLORS.blue);
