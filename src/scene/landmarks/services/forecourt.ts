// The buildings of a roadside landmark stand at the far end of its plot and face the approaching driver, whose
// view is too narrow to show a front that faces the road.
import { TREES_SPRITES } from '../../assets.generated';
import { ROAD_COLORS } from '../../carriageway/palette';
import type { Color } from '../../graphics/color';
import { createModelProp } from '../../props/model';
import type { Plane } from '../../props/plane';
import { getCenterDistance } from '../../props/prop';
import { addDetail, type LotPosition } from '../../settings/lot';
import type { GroundPaint, Roadside } from '../../world/types';
import { addLightPool, paintGroundAt } from '../parts/ground';
import { fillBoxArea } from '../parts/painting';

export const SERVICE_PLOT = { lengthM: 44, rightM: 20 };

const LAWN = { lengthM: 9, shrubSetbacksM: [2.4, 5, 7.6, 10.2] };
const JOINTS = { spacingM: 4, widthM: 0.08, color: '#40305018' };
const VEHICLE_FOOTPRINT = { widthM: 3, lengthM: 11 };

/** For `paint`, x is the setback and y the distance from the middle of the section. */
export function paintPlot(lot: Roadside, paint: GroundPaint): void {
  paintGroundAt(lot, 'verge', lot.getPose(0, 0), paint);
}

export function addParkedVehicle(lot: Roadside, { body }: { body: Plane[] }, position: LotPosition): void {
  const prop = createModelProp({ ...VEHICLE_FOOTPRINT, planes: body }, lot.getPose(...position));
  lot.addProp({ ...prop, getSortDistance: getCenterDistance });
}

/** Paves the plot with slabs, behind a strip of lawn at its near end. */
export function addForecourt(lot: Roadside, color: Color): void {
  const { lengthM, rightM } = SERVICE_PLOT;
  const nearM = -lengthM / 2;
  const paving = { x: 0, y: nearM + LAWN.lengthM, width: rightM, height: lengthM - LAWN.lengthM };
  paintPlot(lot, (painter) => {
    fillBoxArea(painter, { ...paving, y: nearM }, ROAD_COLORS.lawn);
    fillBoxArea(painter, paving, color);
    for (let x = JOINTS.spacingM / 2; x < rightM; x += JOINTS.spacingM / 2)
      painter.fillRect({ ...paving, x, width: JOINTS.widthM }, JOINTS.color);
    for (let y = paving.y; y < -nearM; y += JOINTS.spacingM)
      painter.fillRect({ ...paving, y, height: 2 * JOINTS.widthM }, JOINTS.color);
    for (const y of [nearM, paving.y, -nearM])
      painter.fillRect({ ...paving, y: y - 0.15, height: 0.3 }, ROAD_COLORS.kerb);
  });
  const { shrubs } = TREES_SPRITES;
  LAWN.shrubSetbacksM.forEach((setbackM, index) =>
    addDetail(lot, shrubs[(index + 1) % shrubs.length], [paving.y - 2.5, setbackM]),
  );
  addLightPool(lot, lot.getPose(3, 6), 11);
}
