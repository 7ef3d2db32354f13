import { ZONE_CODES, ZONES, type Selection } from '@semblante/domain';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { Chip } from '../kit';
import type { SliderHandle } from './ComparisonSlider';

interface ZoneChipsProps {
  selections: readonly Selection[];
  sliderRef: RefObject<SliderHandle | null>;
}

/** One chip for each selected zone that has a polygon to zoom to. */
export function ZoneChips({ selections, sliderRef }: ZoneChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const chips = ZONE_CODES.flatMap(code => {
    const polygon = selections.find(({ zoneCode }) => zoneCode === code)?.polygon;
    if (!polygon) return [];
    const { side, nameKey } = ZONES[code];
    return { code, polygon, name: t(`catalog.sides.${side}`, { region: t(nameKey) }) };
  });
  if (chips.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <Chip
        icon="fit-to-screen-outline"
        label={t('compare.wholeFace')}
        onPress={() => sliderRef.current?.resetView()}
      />
      {chips.map(({ code, polygon, name }) => (
        <Chip
          key={code}
          icon="magnify-plus-outline"
          label={name}
          aria-label={t('compare.zoomTo', { zone: name })}
          onPress={() => sliderRef.current?.zoomToZone(polygon)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.side },
});
