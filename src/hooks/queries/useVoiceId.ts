import { useQuery } from '@tanstack/react-query';

import { useServices } from '../useServices';

/** Undefined until the first check ends, and null without a Vietnamese voice. */
export function useVoiceId(): string | null | undefined {
  const { speech } = useServices();
  // The learner may return from the system settings with a voice installed.
  return useQuery({ queryKey: ['voiceId'], queryFn: speech.findVoiceId, refetchOnWindowFocus: 'always' })
    .data;
}
