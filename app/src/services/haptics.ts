import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Haptics are optional: a phone without a vibration motor rejects these calls.

export function playSelectionHaptic(): void {
  selectionAsync().catch(() => {});
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
