import type { Speech, Utterance } from '../services/types';
import type { SimulationEvent } from '../simulation/types';

const REROUTING_TEXT = 'Đang tìm lại đường';

type Voice = Omit<Utterance, 'text'>;

export function createVoiceGuide(speech: Speech) {
  let activeVoice: Voice | null = null;

  return {
    /** Null mutes at once. */
    setVoice(voice: Voice | null): void {
      if (activeVoice && !voice) speech.stop();
      activeVoice = voice;
    },

    handleEvent(event: SimulationEvent): void {
      if (!activeVoice) return;
      if (event.type === 'directionIssued') speech.speak({ ...activeVoice, text: event.direction.voiceText });
      if (event.type === 'directionMissed') speech.speak({ ...activeVoice, text: REROUTING_TEXT });
    },
  };
}
