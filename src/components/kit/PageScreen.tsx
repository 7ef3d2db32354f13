import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Footer } from './Footer';
import { layout } from './layout';
import { Screen } from './Screen';
import { Text } from './Text';
import { TopBar } from './TopBar';

interface PageScreenProps {
  title: string;
  intro?: string;
  onBack(): void;
  /** At the right end of the top bar. */
  controls?: ReactNode;
  /** Stays in reach above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A titled page that scrolls: forms and reading. */
export function PageScreen({
  title,
  intro,
  onBack,
  controls,
  footer,
  children,
}: PageScreenProps): ReactElement {
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <TopBar onBack={onBack}>{controls}</TopBar>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.column, styles.content]}
        >
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {intro !== undefined && <Text color="textSoft">{intro}</Text>}
          </View>
          {children}
        </ScrollView>
        <Footer>{footer}</Footer>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.side, paddingVertical: space.sm },
  heading: { gap: space.xs },
});
