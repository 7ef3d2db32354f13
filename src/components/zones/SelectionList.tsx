import { isPaired, planByRegion, type Choice } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { Card, Text } from '../kit';

interface SelectionListProps {
  selections: readonly Choice[];
}

/** Read-only list of the selected procedures, grouped by region. */
export function SelectionList({ selections }: SelectionListProps): ReactElement {
  const { t } = useTranslation();
  const plan = planByRegion(selections);
  if (plan.length === 0) return <Text color="textSoft">{t('zones.nothingChosen')}</Text>;
  return (
    <Card role="list" aria-label={t('zones.summary')}>
      {plan.map(({ region, procedureCodes }, index) => (
        <View key={region} role="listitem" style={[styles.item, index > 0 && styles.divided]}>
          <View style={styles.header}>
            <Text variant="strong" style={styles.name}>
              {t(`catalog.regions.${region}`)}
            </Text>
            {isPaired(region) && (
              <Text variant="caption" color="textFaint">
                {t('zones.bothSides')}
              </Text>
            )}
          </View>
          {procedureCodes.map(code => (
            <Text key={code} variant="note" color="textSoft">
              {t(`catalog.procedures.${code}`)}
            </Text>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.xxs, paddingVertical: space.md },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
});
