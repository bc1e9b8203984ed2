/** The overhead signal, centred on its anchor. */
export const SIGNAL_HEAD = { widthM: 5.6, heightM: 1.8, lampX: 1.92, lampRadiusM: 0.58 };
/** The roadside signal, anchored at the foot of its post. */
export const SIGNAL_POST = { lampX: 0.42, lampY: 3.3, lampRadiusM: 0.26 };
