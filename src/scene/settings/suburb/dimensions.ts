/** The baked pole and the wires between poles must agree on these. */
export const WIRE_HEIGHTS_M = [8.7, 7.9, 6.9, 6.55];
