import noop from 'lodash/noop';

export type ManualFrames = ReturnType<typeof createManualFrames>;

/** Display frames that arrive only on request, so that a drive is reproducible and runs faster than real time. */
export function createManualFrames() {
  const listeners = new Set<(timestampMs: number) => void>();
  let timestampMs = 0;
  let notifySubscription = noop;

  return {
    getTimestampMs: () => timestampMs,

    subscribeToFrames(onFrame: (timestampMs: number) => void) {
      listeners.add(onFrame);
      onFrame(timestampMs);
      notifySubscription();
      return () => void listeners.delete(onFrame);
    },

    /** Drive subscribes once its scene has loaded. */
    async waitForSubscriber(): Promise<void> {
      if (listeners.size === 0) await new Promise((resolve) => (notifySubscription = resolve));
    },

    advanceFrames(frameCount: number, deltaMs: number): void {
      for (let index = 0; index < frameCount; index += 1) {
        timestampMs += deltaMs;
        for (const onFrame of listeners) onFrame(timestampMs);
      }
    },
  };
}
