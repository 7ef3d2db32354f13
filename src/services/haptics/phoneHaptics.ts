import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './Haptics';

const EFFECTS = {
  light: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const phoneHaptics: Haptics = {
  play: kind => trigger(EFFECTS[kind]),
};
