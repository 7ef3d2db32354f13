import type { AccessibilityProps } from 'react-native';

/** Answers a screen reader's double tap, and no finger's. iOS sends a tap, Android an action. */
export const screenReaderPress = (label: string, onPress: () => void): AccessibilityProps => ({
  onAccessibilityTap: onPress,
  accessibilityActions: [{ name: 'activate', label }],
  onAccessibilityAction: onPress,
});
