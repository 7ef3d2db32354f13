import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../config/theme';
import { layout } from './layout';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface TopBarProps {
  title?: string;
  subtitle?: string;
  onBack(): void;
  /** For a screen that rose from the bottom: a cross in place of the arrow. */
  closes?: boolean;
  /** Lies over the picture beneath it and takes no room. */
  floating?: boolean;
  /** Controls at the right end. */
  children?: ReactNode;
}

/** Clears the status bar by itself. */
export function TopBar({
  title,
  subtitle,
  onBack,
  closes = false,
  floating = false,
  children,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + space.sm }, floating && styles.floating]}>
      <RoundButton
        icon={closes ? 'close' : 'chevron-left'}
        label={t(closes ? 'common.close' : 'common.back')}
        onPress={() => onBack()}
      />
      <View style={layout.fill}>
        {title !== undefined && (
          <Text role="heading" variant="strong" centered numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textSoft" centered numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  floating: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  controls: { minWidth: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
