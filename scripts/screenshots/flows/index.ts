import type { Flow } from '../previewDriver';
import {
  captureDrive,
  captureEndings,
  captureModes,
  captureRetry,
  captureSituations,
  captureViolations,
} from './drive';
import { captureFailures } from './failures';
import { captureHandbook, captureSignDetail } from './handbook';
import { captureDeletedMistake, captureMistakes } from './mistakes';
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
  deleted: captureDeletedMistake,
  progress: captureProgress,
  failures: captureFailures,
  drive: captureDrive,
  violations: captureViolations,
  situations: captureSituations,
  endings: captureEndings,
  modes: captureModes,
  retry: captureRetry,
};
