import { AccessibilityInfo } from 'react-native';
import { type MessageOptions, showMessage } from 'react-native-flash-message';

const DURATION_MILLISECONDS = 3000;
const LONG_DURATION_MILLISECONDS = 7000;

export interface FlashOptions extends MessageOptions {
  onUndo?(): void;
}

function showFlashMessage(options: FlashOptions): void {
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showSuccessMessage(message: string, onUndo?: () => void): void {
  const duration = onUndo ? LONG_DURATION_MILLISECONDS : DURATION_MILLISECONDS;
  showFlashMessage({ message, type: 'success', duration, onUndo });
}

export function showErrorMessage(message: string): void {
  showFlashMessage({ message, type: 'danger', duration: LONG_DURATION_MILLISECONDS });
}
