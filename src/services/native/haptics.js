import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const FEEDBACK_BY_KIND = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics = {
  play(kind) {
    // Feedback is optional: a device without a vibrator must not fail the user's action.
    FEEDBACK_BY_KIND[kind]().catch(() => {});
  },
};
