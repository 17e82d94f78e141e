import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services';

const FEEDBACK_TYPES = { success: 'notificationSuccess', impact: 'impactMedium' } as const;

/** The library's defaults respect the system's touch feedback setting. */
export function createHaptics(): Haptics {
  return { play: effect => trigger(FEEDBACK_TYPES[effect]) };
}
