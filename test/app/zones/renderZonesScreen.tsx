import {
  centerOf,
  standardFraming,
  ZONE_CODES,
  zonePolygons,
  type Point,
  type ZoneCode,
} from '@semblante/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import samplePhoto from '../../../dev/samplePatient/frontal.json';
import { getZoneMapFrame } from '../../../src/components/zones/photoLayout';
import { zoneStyles } from '../../../src/config/zones';
import { ZonesScreen } from '../../../src/screens/ZonesScreen';
import { EmptyScreen, renderScreenStack, Stack } from '../../support/renderScreenStack';
import { actAndFlush } from '../../support/renderWithServices';
import { launchSignedInApp } from '../../support/testApp';

const VIEWPORT = { width: 390, height: 640 };

export async function createCapturedDraft() {
  const app = await launchSignedInApp();
  const patientId = await app.createPatient();
  const sessionId = await app.createDraft(patientId);
  return { app, patientId, sessionId };
}

export type CapturedDraft = Awaited<ReturnType<typeof createCapturedDraft>>;

/** Returns the navigation ref. The screens that Zones navigates to render nothing. */
export async function renderZonesScreen({ app, sessionId }: CapturedDraft) {
  const routes = [{ name: 'Zones', params: { sessionId } }];
  const navigation = await renderScreenStack(
    app,
    routes,
    <>
      <Stack.Screen name="Zones" component={ZonesScreen} />
      <Stack.Screen name="Capture" component={EmptyScreen} />
      <Stack.Screen name="PatientForm" component={EmptyScreen} />
      <Stack.Screen name="Projection" component={EmptyScreen} />
      <Stack.Screen name="SessionReview" component={EmptyScreen} />
    </>,
  );
  const viewport = screen.getByTestId('zones-viewport');
  await actAndFlush(() => fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT } }));
  return navigation;
}

/** `point` is normalized to the sample patient's frontal photo. */
export function tapPhoto(point: Point) {
  const frame = getZoneMapFrame(VIEWPORT);
  const framing = standardFraming(samplePhoto);
  const x = ((point.x - framing.x) / framing.width) * frame.width;
  const y = ((point.y - framing.y) / framing.height) * frame.height;
  return actAndFlush(() =>
    fireGestureHandler(getByGestureTestId('zone-tap'), [{ state: State.ACTIVE, x, y }]),
  );
}

export function tapZone(zoneCode: ZoneCode) {
  return tapPhoto(centerOf(zonePolygons(samplePhoto.contours, samplePhoto)![zoneCode]));
}

export function getZonePaths() {
  return screen.UNSAFE_queryAllByType(Path).filter(path => path.props.testID?.startsWith('zone-'));
}

export function getZoneCodesInState(state: keyof typeof zoneStyles) {
  const testIds = getZonePaths()
    .filter(path => path.props.fill === zoneStyles[state].fill)
    .map(path => path.props.testID);
  return ZONE_CODES.filter(code => testIds.includes(`zone-${code}`));
}
