import { getSignImage } from '../assets/signImages';
import type { Section } from '../road/sectionTypes';
import type { Simulation } from '../simulation/types';
import { VIEW_DISTANCE_M } from '../simulation/view';
import { getPanoramaSource } from './atmosphere/backdrop';

// Leaves an image at least 1.5 s to load at the highest speed.
const PRELOAD_RANGE_M = VIEW_DISTANCE_M + 100;

/** Returns the asset ids of the signs and panoramas that the car is about to see. */
export function getNearbyImageSources({ car, road }: Simulation): number[] {
  const sources: number[] = [];
  const horizonM = car.distanceM + PRELOAD_RANGE_M;
  let section: Section | null = car.placement.section;
  for (; section && section.startM < horizonM; section = section.next) {
    sources.push(getPanoramaSource(section.profile.setting, road.isNight));
    for (const { atM, faces } of section.signs) {
      if (atM < car.distanceM || atM > horizonM) continue;
      for (const { signId, variant } of faces) sources.push(getSignImage(signId, variant).source);
    }
  }
  return sources;
}
