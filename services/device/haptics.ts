import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../system';

const FEEDBACK_FUNCTIONS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  // A phone without a vibrator rejects, which must not fail the action.
  playFeedback: (kind) => void FEEDBACK_FUNCTIONS[kind]().catch(() => undefined),
};
