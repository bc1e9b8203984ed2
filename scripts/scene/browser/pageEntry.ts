export { compareBackends } from './backendComparison';
export { measurePlayback } from './playback';
