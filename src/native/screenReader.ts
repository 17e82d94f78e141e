import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../services';

/** Observes the system setting for the lifetime of the process, so `isEnabled` is synchronous. */
export function createScreenReader(): ScreenReader {
  let isEnabled = false;

  function setEnabled(value: boolean): void {
    isEnabled = value;
  }

  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled, () => {});
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: () => isEnabled,
    // `queue` makes VoiceOver speak the message after the control that was just activated.
    announce: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  };
}
