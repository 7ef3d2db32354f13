import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { Icon, layout, Text, Touchable } from '../kit';

interface FoldingPanelProps {
  title: string;
  children: ReactNode;
}

/** Folds down to its title, which gives the picture above it more of the screen. */
export function FoldingPanel({ title, children }: FoldingPanelProps): ReactElement {
  const [open, setOpen] = useState(true);
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[layout.center, styles.header]}
      >
        <Text variant="label" color="textSoft" centered style={styles.title}>
          {title}
        </Text>
        <Icon name={open ? 'chevron-down' : 'chevron-up'} color="textSoft" />
      </Touchable>
      {open && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.side },
  title: { flexShrink: 1 },
  body: { gap: space.sm },
});
