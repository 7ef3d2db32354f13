import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../config/theme';
import { Icon, layout, Text, Touchable } from '../kit';

interface CollapsiblePanelProps {
  title: string;
  children: ReactNode;
}

/** In a shorter window, the expanded panel leaves the face only half of the screen. */
const MIN_WINDOW_HEIGHT_TO_EXPAND = 700;

export function CollapsiblePanel({ title, children }: CollapsiblePanelProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(windowHeight >= MIN_WINDOW_HEIGHT_TO_EXPAND);
  return (
    <>
      <Touchable
        aria-label={`${title}, ${t('projection.actions')}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layout.column, layout.row, styles.header]}
      >
        <Text variant="label" color="textSoft" style={layout.fill}>
          {title}
        </Text>
        <Text variant="label" color="accent">
          {t('projection.actions')}
        </Text>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="accent" />
      </Touchable>
      {isExpanded && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
  content: { gap: space.sm },
});
