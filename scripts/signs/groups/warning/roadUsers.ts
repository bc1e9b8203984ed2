import { drawAeroplane } from '../../pictograms/aeroplane';
import { drawCow, drawDeer } from '../../pictograms/animals';
import { drawPedestrianCrossing } from '../../pictograms/pedestrians';
import { drawChildren, drawCyclist, drawRoadWorker } from '../../pictograms/people';
import { drawCarQueue } from '../../pictograms/vehicleHazards';
import type { ArtworkCatalog } from '../../types';
import { createWarning, placePictogram } from './frame';

export const ROAD_USER_ARTWORK: ArtworkCatalog = {
  w224: () => createWarning(placePictogram(drawPedestrianCrossing, { x: 100, y: 139 })),
  w225: () => createWarning(placePictogram(drawChildren, { x: 121, y: 163 })),
  w226: () => createWarning(placePictogram(drawCyclist, { x: 112, y: 136 })),
  w227: () => createWarning(placePictogram(drawRoadWorker, { x: 97, y: 122 })),
  w229: () => createWarning(placePictogram(drawAeroplane, { x: 82, y: 236, rotationDeg: -60 })),
  w230: () => createWarning(placePictogram(drawCow, { x: 105, y: 188 })),
  w231: () => createWarning(placePictogram(drawDeer, { x: 134, y: 145 })),
  w241: () => createWarning(placePictogram(drawCarQueue, { x: 114, y: 172 })),
};
