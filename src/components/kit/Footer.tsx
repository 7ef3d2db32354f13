import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/theme';
import { layout } from './layout';

interface FooterProps {
  children?: ReactNode;
}

/** The foot of a screen or sheet, clear of the home bar. */
export function Footer({ children }: FooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.column, styles.footer, { paddingBottom: bottom + space.md }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingTop: space.md },
});
