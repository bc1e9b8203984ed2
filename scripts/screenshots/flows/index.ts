import type { Flow } from '../previewDriver';
import { captureFailures } from './failures';
import { captureHandbook, captureSignDetail } from './handbook';
import { captureMistakes } from './mistakes';
import { capturePlay, captureSetup } from './play';
import { captureProgress } from './progress';
import { captureReview } from './review';

export const FLOWS: Record<string, Flow> = {
  play: capturePlay,
  setup: captureSetup,
  handbook: captureHandbook,
  sign: captureSignDetail,
  review: captureReview,
  mistakes: captureMistakes,
  progress: captureProgress,
  failures: captureFailures,
};
