/** The headings at which each rider is baked, from straight away to head-on. The left half is mirrored. */
export const RIDER_AZIMUTHS_DEG = [0, 7, 14, 21, 33, 49, 68, 90, 112, 131, 147, 159, 169, 180];

/** People are baked as seen from above at this slope, which the camera has 17 m away. */
export const RIDER_ELEVATION_SLOPE = 0.3;
