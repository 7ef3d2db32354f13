import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import type { ZonePlan } from '../../hooks/zones/useZonePlan';
import { Button } from '../kit';

interface PlanActionsProps {
  plan: ZonePlan;
}

export function PlanActions({ plan }: PlanActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('zones.save')}
        busy={plan.isSaving}
        disabled={!plan.canSave}
        onPress={plan.saveSession}
        style={styles.action}
      />
      <Button
        label={t(plan.hasProjection ? 'zones.viewProjection' : 'zones.generate')}
        disabled={!plan.canGenerate}
        onPress={plan.openProjection}
        style={[styles.action, styles.primary]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 3 },
});
