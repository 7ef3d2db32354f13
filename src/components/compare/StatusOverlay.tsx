import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../config/theme';

interface StatusOverlayProps {
  children: ReactNode;
}

/** Opaque, so that no text or control is drawn across the patient's face. */
export function StatusOverlay({ children }: StatusOverlayProps): ReactElement {
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.overlay]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.photoGround },
  content: { flexGrow: 1 },
});
