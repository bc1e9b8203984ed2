/** In metres from the middle of the housing. It is about three times life size. */
export const TRAFFIC_LIGHT_HEAD = {
  widthM: 5,
  heightM: 1.4,
  lampRadiusM: 0.43,
  lampXs: { red: -1.8, yellow: -0.78, green: 0.24 },
  countdownX: 1.62,
  digitWidthM: 0.6,
};
