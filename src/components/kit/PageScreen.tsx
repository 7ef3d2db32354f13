import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../config/theme';
import { useScrollToFocusedInput } from '../../hooks/form/useScrollToFocusedInput';
import { Footer } from './Footer';
import { layout } from './layout';
import { Screen } from './Screen';
import { Text } from './Text';
import { TopBar } from './TopBar';

interface PageScreenProps {
  title: string;
  intro?: string;
  onBack(): void;
  /** Rendered at the right end of the top bar. */
  controls?: ReactNode;
  /** Fixed below the scroll view and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrollable screen with a title, for forms and long text. */
export function PageScreen({
  title,
  intro,
  onBack,
  controls,
  footer,
  children,
}: PageScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { scrollViewProps, contentRef } = useScrollToFocusedInput();
  // `Footer` pads for the bottom inset, which the keyboard covers.
  const keyboardOffset = -insets.bottom;

  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={layout.fill}
      >
        <TopBar onBack={onBack}>{controls}</TopBar>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...scrollViewProps}>
          <View ref={contentRef} style={[layout.column, styles.content]}>
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {intro !== undefined && <Text color="textSoft">{intro}</Text>}
            </View>
            {children}
          </View>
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
