import type { Landmark } from '../../road/landmarks';
import type { Section } from '../../road/sectionTypes';
import type { LandmarkScenery } from '../world/types';
import { archway } from './overhead/archway';
import { footbridge } from './overhead/footbridge';
import { heightBarrier } from './overhead/heightBarrier';
import { powerLine } from './overhead/powerLine';
import { overpass } from './overpass/overpass';
import { RAILWAY_SCENERY } from './railway/railways';
import { RIVER_SCENERY } from './river';
import { airfield } from './services/airfield';
import { busStop } from './services/busStop';
import { campsite } from './services/campsite';
import { checkpoint } from './services/checkpoint';
import { fuelStation } from './services/fuelStation';
import { garage } from './services/garage';
import { hospital } from './services/hospital';
import { hotel } from './services/hotel';
import { pedestrianUnderpass } from './services/pedestrianUnderpass';
import { restArea } from './services/restArea';
import { windsock } from './services/windsock';
import { createCliff, createDrop } from './slopes/slopes';
import { gravel } from './surfaces/gravel';
import { parkingBay } from './surfaces/parkingBay';
import { potholes } from './surfaces/potholes';
import { speedHump } from './surfaces/speedHump';
import { wetSurface } from './surfaces/wetSurface';
import { tollStation } from './toll/tollStation';
import { tunnel } from './tunnel/tunnel';
import { VILLAGE_SCENERY } from './village';

const LANDMARK_SCENERY: Partial<Record<Landmark, LandmarkScenery>> = {
  ...RAILWAY_SCENERY,
  ...RIVER_SCENERY,
  ...VILLAGE_SCENERY,
  tollStation,
  footbridge,
  archway,
  heightBarrier,
  powerLine,
  speedHump,
  potholes,
  wetSurface,
  gravel,
  tunnel,
  overpass,
  cliffLeft: createCliff('left'),
  cliffRight: createCliff('right'),
  dropLeft: createDrop('left'),
  dropRight: createDrop('right'),
  parkingBay,
  hospital,
  hotel,
  fuelStation,
  garage,
  restArea,
  checkpoint,
  busStop,
  pedestrianUnderpass,
  campsite,
  airfield,
  windsock,
};

export function getLandmarkScenery({ landmark }: Section): LandmarkScenery | undefined {
  return landmark ? LANDMARK_SCENERY[landmark] : undefined;
}
