import { planByRegion, REGIONS, type Choice, type Region } from '@semblante/domain';
import xor from 'lodash-es/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import { Icon, ListRow, Sheet } from '../kit';
import { ProcedureList } from './ProcedureList';
import { SelectionSheetFooter, type SelectionSheetFooterProps } from './SelectionSheetFooter';

interface ZoneListSheetProps extends SelectionSheetFooterProps {
  visible: boolean;
  selections: readonly Choice[];
  onToggle(choice: Choice): void;
}

/** Selects regions by name: for screen readers, and for photos without contours. */
export function ZoneListSheet({
  visible,
  errorCode,
  selections,
  onToggle,
  onClose,
}: ZoneListSheetProps): ReactElement {
  const { t } = useTranslation();
  const [expandedRegions, setExpandedRegions] = useState<readonly Region[]>([]);
  const plan = planByRegion(selections);

  const closeSheet = (): void => {
    setExpandedRegions([]);
    onClose();
  };

  const renderRegion = (region: Region): ReactElement => {
    const selectedCodes = plan.find(entry => entry.region === region)?.procedureCodes;
    const isExpanded = expandedRegions.includes(region);
    return (
      <View key={region} style={styles.region}>
        <ListRow
          aria-expanded={isExpanded}
          title={t(`catalog.regions.${region}`)}
          detail={selectedCodes?.map(code => t(`catalog.procedures.${code}`)).join(', ')}
          color={selectedCodes ? 'accent' : 'text'}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textFaint" />}
          // Other regions stay expanded: collapsing one above would shift this row.
          onPress={() => setExpandedRegions(xor(expandedRegions, [region]))}
        />
        {isExpanded && (
          <View style={styles.procedures}>
            <ProcedureList region={region} selections={selections} onToggle={onToggle} />
          </View>
        )}
      </View>
    );
  };

  return (
    <Sheet
      visible={visible}
      title={t('zones.list')}
      subtitle={t('zones.pairedNote')}
      onClose={closeSheet}
      footer={<SelectionSheetFooter errorCode={errorCode} onClose={closeSheet} />}
    >
      <View>{REGIONS.map(renderRegion)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  region: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  procedures: { gap: space.md, paddingBottom: space.lg },
});
