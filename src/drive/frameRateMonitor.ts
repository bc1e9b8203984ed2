/** Between one and two frames of a 60 Hz display. */
const SLOW_FRAME_MS = 25;
/** Long enough that shader compilation at the start is a minority of a window's frames. */
const WINDOW_FRAME_COUNT = 90;
const MAX_SLOW_FRAME_COUNT = WINDOW_FRAME_COUNT / 3;

/** Returns a function that takes each frame's delta. It calls `onSlow` after each window with sustained slow frames. */
export function createFrameRateMonitor(onSlow: () => void): (deltaMs: number) => void {
  let frameCount = 0;
  let slowFrameCount = 0;

  return (deltaMs) => {
    frameCount += 1;
    if (deltaMs > SLOW_FRAME_MS) slowFrameCount += 1;
    if (frameCount < WINDOW_FRAME_COUNT) return;
    if (slowFrameCount > MAX_SLOW_FRAME_COUNT) onSlow();
    frameCount = 0;
    slowFrameCount = 0;
  };
}
