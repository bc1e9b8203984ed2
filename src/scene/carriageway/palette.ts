export const ROAD_COLORS = {
  asphalt: '#63677d',
  whitePaint: '#f8f4ea',
  yellowPaint: '#ffc933',
  kerb: '#fbf2e2',
  lawn: '#86c160',
};

export const LINE_WIDTH_M = 0.15;

/** Masts, gantries and lamp posts. */
export const STEEL_COLOR = '#5c697c';
