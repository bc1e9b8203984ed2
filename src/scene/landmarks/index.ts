import type { Landmark } from '../../road/landmarks';
import type { Section } from '../../road/sectionTypes';
import type { LandmarkScenery } from '../world/types';
import { archway } from './overhead/archway';
import { footbridge } from './overhead/footbridge';
import { heightBarrier } from './overhead/heightBarrier';
import { powerLine } from './overhead/powerLine';
import { RAILWAY_SCENERY } from './railway/railways';
import { gravel } from './surfaces/gravel';
import { potholes } from './surfaces/potholes';
import { speedHump } from './surfaces/speedHump';
import { wetSurface } from './surfaces/wetSurface';
import { tollStation } from './toll/tollStation';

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
};

export function getLandmarkScenery({ landmark }: Section): LandmarkScenery | undefined {
  return landmark ? LANDMARK_SCENERY[landmark] : undefined;
}
