import { useVoiceId } from './queries/useVoiceId';
import { useServices } from './useServices';

// Directions are spoken in Vietnamese in either interface language.
const SAMPLE_TEXT = 'Sau 200 mét, rẽ phải.';

/** Returns a function that speaks a sample direction at `rate`, or does nothing without a voice. */
export function useSpeakSample() {
  const { speech } = useServices();
  const voiceId = useVoiceId();
  return (rate: number) => {
    if (voiceId) speech.speak({ text: SAMPLE_TEXT, voiceId, rate });
  };
}
