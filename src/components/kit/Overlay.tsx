import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../config/theme';
import { layout } from './layout';

interface OverlayProps {
  visible: boolean;
  label: string;
  /** When false, the backdrop is transparent. A tap on it still calls `onClose`. */
  hasScrim?: boolean;
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal with a scrim. A scrim tap, Android's back button or the escape gesture calls `onClose`. */
export function Overlay({
  visible,
  label,
  hasScrim = true,
  onClose,
  style,
  children,
}: OverlayProps): ReactElement {
  // An open keyboard would cover the modal's controls, or take the first tap to dismiss itself.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onRequestClose={() => onClose()}
    >
      <View style={[layout.fill, style]} onAccessibilityEscape={onClose}>
        <View
          style={[StyleSheet.absoluteFill, hasScrim && styles.scrim]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
