import type { Landmark } from '../../road/landmarks';
import type { Section } from '../../road/sectionTypes';
import type { LandmarkScenery } from '../world/types';

const LANDMARK_SCENERY: Partial<Record<Landmark, LandmarkScenery>> = {};

export function getLandmarkScenery({ landmark }: Section): LandmarkScenery | undefined {
  return landmark ? LANDMARK_SCENERY[landmark] : undefined;
}
