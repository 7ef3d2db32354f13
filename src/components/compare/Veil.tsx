import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../config/theme';

interface VeilProps {
  children: ReactNode;
}

/** Darkens the photo beneath it enough for text to be read. */
export function Veil({ children }: VeilProps): ReactElement {
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.veil]} contentContainerStyle={styles.room}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  veil: { backgroundColor: colors.glass },
  room: { flexGrow: 1 },
});
