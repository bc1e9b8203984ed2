// What the baked artwork and the planes around it must agree on.
export const WIRE_HEIGHTS_M = [8.7, 7.9, 6.9, 6.55];
export const GATE_WIDTH_M = 3.6;
