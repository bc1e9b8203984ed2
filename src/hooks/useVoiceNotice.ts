import { useState } from 'react';

import { useUpdateSettings } from './mutations/useUpdateSettings';
import { useSettings } from './queries/useSettings';
import { useVoiceId } from './queries/useVoiceId';

/** The one-time notice that the device has no Vietnamese voice. */
export function useVoiceNotice() {
  const voiceId = useVoiceId();
  const { voiceNoticeShown } = useSettings();
  const updateSettings = useUpdateSettings();
  // The notice must close even if the flag cannot be saved.
  const [isDismissed, setIsDismissed] = useState(false);

  return {
    isVisible: voiceId === null && !voiceNoticeShown && !isDismissed,
    dismiss() {
      setIsDismissed(true);
      updateSettings.mutate({ voiceNoticeShown: true });
    },
  };
}
