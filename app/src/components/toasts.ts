import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { formatError } from '../localization/formatters';

export type ToastType = 'success' | 'info' | 'error';

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'success' ? 2000 : 5000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(formatError(error), 'error');
}
