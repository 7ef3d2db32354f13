import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { Icon, layout, Text, Touchable } from '../kit';

interface PhotoLoadErrorProps {
  /** Omits the retry button, because a thumbnail is nested in another pressable control. */
  compact: boolean;
  onRetry(): void;
}

export function PhotoLoadError({ compact, onRetry }: PhotoLoadErrorProps): ReactElement {
  const { t } = useTranslation();
  const icon = <Icon name="image-off-outline" color="textFaint" />;
  if (compact) return <View style={[layout.center, styles.container]}>{icon}</View>;
  return (
    <Touchable onPress={() => onRetry()} style={[layout.center, styles.container]}>
      {icon}
      <Text variant="note" color="textSoft" centered style={styles.message}>
        {t('zones.photo.failed')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: space.sm, backgroundColor: colors.surfaceStrong },
  message: { maxWidth: '55%' },
});
