import * as ExpoSpeech from 'expo-speech';
import sortBy from 'lodash/sortBy';

import type { Logger } from '../storage/types';
import type { Speech } from './types';

/** Allows for a cold start of the speech engine on a slow phone. No screen waits for the list. */
const VOICE_LIST_TIMEOUT_MS = 20_000;
const VIETNAMESE_TAG_PATTERN = /^vi([-_]|$)/i;

export function createDeviceSpeech(logger: Logger): Speech {
  const logSpeechError = (error: unknown) => logger.logError('Speech engine failed', error);

  function stop(): void {
    ExpoSpeech.stop().catch(logSpeechError);
  }

  return {
    async findVoiceId() {
      try {
        return selectVoiceId(await listVoices());
      } catch (error) {
        logSpeechError(error);
        return null;
      }
    },

    speak({ text, voiceId, rate }) {
      // Utterances queue. Both calls run in order on the module's native queue, so stop needs no await.
      stop();
      // Android passes `language` to Locale(String), which does not parse a region.
      ExpoSpeech.speak(text, { language: 'vi', voice: voiceId, rate, onError: logSpeechError });
    },

    stop,
  };
}

/** Android never settles the request if its speech engine does not start. */
function listVoices(): Promise<ExpoSpeech.Voice[]> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`getAvailableVoicesAsync did not settle in ${VOICE_LIST_TIMEOUT_MS} ms`)),
      VOICE_LIST_TIMEOUT_MS,
    );
    ExpoSpeech.getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}

/** On Android, only the identifier's suffix tells whether a voice needs the network. */
function selectVoiceId(voices: ExpoSpeech.Voice[]): string | null {
  const usableVoices = voices.filter(
    ({ language, identifier }) => VIETNAMESE_TAG_PATTERN.test(language) && !identifier.endsWith('-network'),
  );
  const [bestVoice] = sortBy(usableVoices, [
    ({ identifier }) => !identifier.endsWith('-local'),
    ({ quality }) => quality !== ExpoSpeech.VoiceQuality.Enhanced,
  ]);
  return bestVoice?.identifier ?? null;
}
