export const COUNTDOWN_TICK_MS = 700;
export const COUNTDOWN_MS = 3 * COUNTDOWN_TICK_MS;
/** The road stays on screen after the end, for the car to pass the finish or a last violation to be read and captured. */
export const ENDING_MS = 1800;
/** Leaves room, within ten commits a second, for the changes that are shown at once. */
export const HUD_INTERVAL_MS = 125;
/** The options appear under a thumb that may be about to press a pedal. */
export const QUIZ_TOUCH_GUARD_SEC = 0.4;
