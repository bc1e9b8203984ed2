import { getAxisOffset, getHalfWidth } from '../../../road/crossSection';
import type { Pose } from '../../../road/geometry';
import type { Painter } from '../../graphics/painter';
import { createModelProp, type Model } from '../../props/model';
import { createPlane } from '../../props/plane';
import type { Prop } from '../../props/prop';
import type { LandmarkSite } from '../../world/types';

/** A plot this narrow removes the trees and lamps on the verge, but keeps the houses and fields behind it. */
export const VERGE_CLEARANCE_M = 0.3;

/** The whole carriageway at the middle of a landmark's section. */
interface Span {
  center: Pose;
  halfWidthM: number;
}

export function getSpan({ section: { profile }, getPose }: LandmarkSite): Span {
  return { center: getPose(0, getAxisOffset(profile)), halfWidthM: getHalfWidth(profile) };
}

/** Returns a single upright plane that stands across the heading of `pose`. */
export function createFlatProp(
  pose: Pose,
  options: Pick<Model, 'widthM' | 'sortBiasM'>,
  paint: (painter: Painter) => void,
): Prop {
  const plane = createPlane({ origin: [0, 0, 0], shade: 0.1, isTwoSided: true }, paint);
  return createModelProp({ ...options, lengthM: 0, planes: [plane] }, pose);
}
