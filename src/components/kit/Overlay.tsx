import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../config/theme';
import { layout } from './layout';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims the screen. A tap outside, Android's back button and the escape gesture all close it. */
export function Overlay({ visible, label, onClose, style, children }: OverlayProps): ReactElement {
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
          style={[StyleSheet.absoluteFill, styles.scrim]}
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
