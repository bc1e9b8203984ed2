import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import noop from 'lodash/noop';

import type { Haptics } from './types';

export const deviceHaptics: Haptics = {
  signalViolation() {
    notificationAsync(NotificationFeedbackType.Error).catch(noop);
  },
};
