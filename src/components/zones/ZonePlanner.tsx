import { FRAME_ASPECT, type Angle, type Region } from '@semblante/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { ZonePlan } from '../../hooks/zones/useZonePlan';
import { useZonePolygons } from '../../hooks/zones/useZonePolygons';
import { Callout, Footer, IconButton, layout, RoundButton, Screen, TopBar } from '../kit';
import { PlanActions } from './PlanActions';
import { ProcedureSheet } from './ProcedureSheet';
import { RetakeSheet } from './RetakeSheet';
import { RotateView } from './RotateView';
import { SummaryBar } from './SummaryBar';
import { ZoneListSheet } from './ZoneListSheet';
import { ZoneMap } from './ZoneMap';

interface ZonePlannerProps {
  plan: ZonePlan;
  onBack(): void;
}

export function ZonePlanner({ plan, onBack }: ZonePlannerProps): ReactElement {
  const { t } = useTranslation();
  const { captures, selections } = plan.session;
  const hasZones = useZonePolygons(captures.frontal) !== null;
  const [viewport, onLayout] = useMeasuredSize();
  const [isRotateMode, setIsRotateMode] = useState(false);
  const [openSheet, setOpenSheet] = useState<'procedures' | 'list' | 'retake' | null>(null);
  // Not reset on close, because the sheet still renders it during the fade-out.
  const [region, setRegion] = useState<Region>('forehead');

  const closeSheet = (): void => setOpenSheet(null);
  const openRegion = (pressedRegion: Region): void => {
    setRegion(pressedRegion);
    setOpenSheet('procedures');
  };
  const retakePhoto = (angle: Angle): void => {
    closeSheet();
    plan.retakePhoto(angle);
  };
  const sheetProps = { selections, onToggle: plan.toggleSelection, onClose: closeSheet };
  const selectionHint = t(hasZones ? 'zones.hint' : 'zones.listHint');

  return (
    <Screen>
      <TopBar title={t('zones.title')} subtitle={plan.patientName} onBack={onBack}>
        <RoundButton
          icon="camera-retake-outline"
          label={t('zones.retake.title')}
          onPress={() => setOpenSheet('retake')}
        />
        <RoundButton
          icon="video-3d"
          label={t('zones.rotate.toggle')}
          role="switch"
          aria-checked={isRotateMode}
          highlighted={isRotateMode}
          onPress={() => setIsRotateMode(!isRotateMode)}
        />
      </TopBar>

      <View onLayout={onLayout} style={styles.viewport}>
        <View style={[StyleSheet.absoluteFill, layout.center]}>
          {viewport && isRotateMode && (
            <RotateView
              captures={captures}
              selections={selections}
              style={{ maxWidth: viewport.height * FRAME_ASPECT }}
            />
          )}
          {viewport && !isRotateMode && captures.frontal && (
            <ZoneMap
              frontal={captures.frontal}
              selections={selections}
              activeRegion={openSheet === 'procedures' ? region : null}
              viewport={viewport}
              onPressRegion={openRegion}
            />
          )}
        </View>
      </View>

      <Footer>
        {!hasZones && (
          <Callout alert tone="caution" message={t('zones.unavailable')}>
            <IconButton
              icon="camera-retake-outline"
              label={t('zones.retake.frontal')}
              onPress={() => retakePhoto('frontal')}
            />
          </Callout>
        )}
        <SummaryBar
          selections={selections}
          hint={isRotateMode ? t('zones.rotate.hint') : selectionHint}
          onOpenList={() => setOpenSheet('list')}
          onOpenRegion={openRegion}
        />
        <PlanActions plan={plan} />
      </Footer>

      <ProcedureSheet visible={openSheet === 'procedures'} region={region} {...sheetProps} />
      <ZoneListSheet visible={openSheet === 'list'} {...sheetProps} />
      <RetakeSheet
        visible={openSheet === 'retake'}
        captures={captures}
        onRetake={retakePhoto}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, backgroundColor: colors.photoGround },
});
