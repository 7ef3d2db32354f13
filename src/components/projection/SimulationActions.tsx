import { LIMITS } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useExport } from '../../hooks/projection/useExport';
import type { ProjectionView, SessionView } from '../../types/session';
import { layout } from '../kit';
import { ActionTile } from './ActionTile';

interface SimulationActionsProps {
  session: SessionView;
  projection: ProjectionView;
  onRegenerate(): void;
}

export function SimulationActions({
  session: { status, generationsLeft },
  projection,
  onRegenerate,
}: SimulationActionsProps): ReactElement {
  const { t } = useTranslation();
  const { shareImage, isSharing, saveImage, isSavingImage } = useExport(projection);
  return (
    <View style={[layout.column, styles.row]}>
      <ActionTile
        icon="refresh"
        label={t('projection.regenerate')}
        detail={t('projection.left', {
          count: generationsLeft,
          limit: LIMITS.generationsPerSession,
        })}
        busy={status === 'generating'}
        disabled={generationsLeft === 0}
        onPress={onRegenerate}
      />
      <ActionTile
        icon="share-variant-outline"
        label={t('projection.share')}
        detail={t('projection.forPatient')}
        busy={isSharing}
        onPress={shareImage}
      />
      <ActionTile
        icon="tray-arrow-down"
        label={t('projection.photos.save')}
        busy={isSavingImage}
        onPress={saveImage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.xs },
});
