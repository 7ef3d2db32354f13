import type { Angle, Region } from '@semblante/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
  const polygons = useZonePolygons(captures.frontal);
  const [viewport, onViewportLayout] = useMeasuredSize();
  const [footerSize, onFooterLayout] = useMeasuredSize();
  const [sheetSize, onSheetLayout] = useMeasuredSize();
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
  const sheetProps = {
    selections,
    errorCode: plan.toggleErrorCode,
    onToggle: plan.toggleSelection,
    onClose: closeSheet,
  };
  const sheetOverlap = Math.max(0, (sheetSize?.height ?? 0) - (footerSize?.height ?? 0));
  const selectionHint = t(polygons ? 'zones.hint' : 'zones.listHint');

  return (
    <Screen ground="photoGround">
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

      <View testID="zones-viewport" onLayout={onViewportLayout} style={layout.fill}>
        <View style={StyleSheet.absoluteFill}>
          {viewport && isRotateMode && (
            <RotateView captures={captures} selections={selections} viewport={viewport} />
          )}
          {viewport && !isRotateMode && captures.frontal && (
            <ZoneMap
              frontal={captures.frontal}
              polygons={polygons}
              selections={selections}
              activeRegion={openSheet === 'procedures' ? region : null}
              viewport={viewport}
              bottomInset={sheetOverlap}
              onPressRegion={openRegion}
            />
          )}
        </View>
      </View>

      <View onLayout={onFooterLayout}>
        <Footer>
          {!polygons && !isRotateMode && (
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
      </View>

      <ProcedureSheet
        visible={openSheet === 'procedures'}
        region={region}
        onLayout={onSheetLayout}
        {...sheetProps}
      />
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
