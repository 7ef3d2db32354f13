import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { zoneSize } from '../../config/zones';
import { RoundButton, Text } from '../kit';

interface ZoneListButtonProps {
  selectedRegionCount: number;
  onPress(): void;
}

/** Shows the count because the summary bar fits only one or two regions on a phone. */
export function ZoneListButton({
  selectedRegionCount,
  onPress,
}: ZoneListButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <RoundButton icon="format-list-checks" label={t('zones.list')} onPress={() => onPress()} />
      {selectedRegionCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="label" color="onAccent" centered>
            {selectedRegionCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.xxs,
    right: -space.xxs,
    minWidth: zoneSize.countBadge,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
