import type { Clock } from './types';

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),

  subscribeToFrames(onFrame) {
    let requestId = requestAnimationFrame(function handleFrame(timestampMs) {
      // Requested first, so that onFrame can unsubscribe.
      requestId = requestAnimationFrame(handleFrame);
      onFrame(timestampMs);
    });
    return () => cancelAnimationFrame(requestId);
  },
};
