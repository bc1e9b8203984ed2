import { getHalfWidth } from '../../../road/crossSection';
import type { CrossSection } from '../../../road/sectionTypes';
import type { Point } from '../../graphics/shapes';

export const BORE = { walkwayM: 1.3, plinthM: 1.1, wallM: 4.6, haunchM: 6.7, crownM: 7.9 };

export function getBoreHalfWidth(crossSection: CrossSection): number {
  return getHalfWidth(crossSection) + BORE.walkwayM;
}

/** Returns the right half of the lining, from the floor to the crown, with x = 0 on the road's axis. */
export function getBoreOutline(halfWidthM: number): Point[] {
  return [
    [halfWidthM, 0],
    [halfWidthM, BORE.plinthM],
    [halfWidthM, BORE.wallM],
    [halfWidthM * 0.78, BORE.haunchM],
    [halfWidthM * 0.32, BORE.crownM],
  ];
}
