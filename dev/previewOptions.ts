import type { Language } from '../src/storage/types';

export type Fault = 'databaseOpen' | 'newerDatabase' | 'write' | 'capture' | 'noVoice' | 'render';

const parameters = new URLSearchParams(window.location.search);

function getNumber(name: string): number | null {
  const value = parameters.get(name);
  return value === null ? null : Number(value);
}

/** The URL parameters that dev/README.md describes. */
export const previewOptions = {
  data: parameters.get('data') as 'empty' | 'sample' | 'complete' | null,
  language: parameters.get('language') as Language | null,
  seed: getNumber('seed'),
  faults: parameters.getAll('fault') as Fault[],
  isGallery: parameters.get('screen') === 'gallery',
  hasManualFrames: parameters.get('frames') === 'manual',
  insets: { top: getNumber('insetTop') ?? 47, bottom: getNumber('insetBottom') ?? 34, left: 0, right: 0 },
};
