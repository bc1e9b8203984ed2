import type { Logger } from '../storage/types';

/** Writes to the device's own log; nothing leaves the phone. */
export const consoleLogger: Logger = {
  logError: (message, error) => console.warn(message, error),
};
