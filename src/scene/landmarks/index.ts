import type { Landmark } from '../../road/landmarks';
import type { Section } from '../../road/sectionTypes';
import type { LandmarkScenery } from '../world/types';
import { archway } from './overhead/archway';
import { footbridge } from './overhead/footbridge';
import { heightBarrier } from './overhead/heightBarrier';
import { powerLine } from './overhead/powerLine';
import { overpass } from './overpass/overpass';
import { RAILWAY_SCENERY } from './railway/railways';
import { createCliff, createDrop } from './slopes/slopes';
import { gravel } from './surfaces/gravel';
import { potholes } from './surfaces/potholes';
import { speedHump } from './surfaces/speedHump';
import { wetSurface } from './surfaces/wetSurface';
import { tollStation } from './toll/tollStation';
import { tunnel } from './tunnel/tunnel';

const LANDMARK_SCENERY: Partial<Record<Landmark, LandmarkScenery>> = {
  ...RAILWAY_SCENERY,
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
};

export function getLandmarkScenery({ landmark }: Section): LandmarkScenery | undefined {
  return landmark ? LANDMARK_SCENERY[landmark] : undefined;
}
