import { planByRegion, type Choice, type Region } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { zoneSize } from '../../config/zones';
import { layout, Text, Touchable } from '../kit';
import { ZoneListButton } from './ZoneListButton';

interface SummaryBarProps {
  selections: readonly Choice[];
  /** Rendered while `selections` is empty. */
  hint: string;
  onOpenList(): void;
  onOpenRegion(region: Region): void;
}

export function SummaryBar({
  selections,
  hint,
  onOpenList,
  onOpenRegion,
}: SummaryBarProps): ReactElement {
  const { t } = useTranslation();
  const plan = planByRegion(selections);
  return (
    <View style={styles.bar}>
      <ZoneListButton selectedRegionCount={plan.length} onPress={onOpenList} />
      {plan.length === 0 ? (
        <Text variant="note" color="textSoft" style={layout.fill}>
          {hint}
        </Text>
      ) : (
        <ScrollView
          horizontal
          role="group"
          aria-label={t('zones.summary')}
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.items}
        >
          {plan.map(({ region, procedureCodes }) => (
            <Touchable key={region} onPress={() => onOpenRegion(region)} style={styles.item}>
              <Text variant="label" color="accent">
                {t(`catalog.regions.${region}`)}
              </Text>
              <Text variant="caption">
                {procedureCodes.map(code => t(`catalog.procedures.${code}`)).join(' + ')}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: zoneSize.summaryBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  scrollView: { marginRight: -space.side },
  items: { gap: space.sm, paddingRight: space.side },
  item: {
    justifyContent: 'center',
    minHeight: zoneSize.summaryBar,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.accentWash,
  },
});
