import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../../config/theme';
import { Footer } from './Footer';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  hasScrim?: boolean;
  onLayout?(event: LayoutChangeEvent): void;
  onClose(): void;
  footer?: ReactNode;
  /** Scrolls when it does not fit. */
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  subtitle,
  hasScrim,
  onLayout,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      label={title}
      hasScrim={hasScrim}
      onClose={onClose}
      style={[styles.container, { paddingTop: top + space.xl }]}
    >
      <View onLayout={onLayout} style={styles.sheet}>
        <View style={[layout.row, styles.header]}>
          <View style={layout.fill}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="textSoft">
                {subtitle}
              </Text>
            )}
          </View>
          <RoundButton icon="close" label={t('common.close')} onPress={() => onClose()} />
        </View>
        <ScrollView contentContainerStyle={[layout.column, styles.content]}>{children}</ScrollView>
        <Footer>{footer}</Footer>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  header: { paddingLeft: space.side, paddingRight: space.md, paddingVertical: space.md },
  content: { gap: space.md },
});
