import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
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
import type { Routes } from '../../../src/types/navigation';
import { actAndFlush, renderWithServices } from '../../support/renderWithServices';
import { launchSignedInApp } from '../../support/testApp';

const VIEWPORT = { width: 390, height: 640 };
const Stack = createNativeStackNavigator<Routes>();

function EmptyScreen() {
  return null;
}

export async function createCapturedDraft() {
  const app = await launchSignedInApp();
  const patientId = await app.createPatient();
  const sessionId = await app.createDraft(patientId);
  return { app, patientId, sessionId };
}

export type CapturedDraft = Awaited<ReturnType<typeof createCapturedDraft>>;

/** Returns the navigation ref. The screens that Zones navigates to render nothing. */
export async function renderZonesScreen({ app, sessionId }: CapturedDraft) {
  const navigation = createNavigationContainerRef<Routes>();
  await renderWithServices(
    app,
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Zones" component={ZonesScreen} initialParams={{ sessionId }} />
        <Stack.Screen name="Capture" component={EmptyScreen} />
        <Stack.Screen name="PatientForm" component={EmptyScreen} />
        <Stack.Screen name="Projection" component={EmptyScreen} />
        <Stack.Screen name="SessionReview" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const viewport = screen.getByTestId('zones-viewport');
  await actAndFlush(() => fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT } }));
  return navigation;
}

export function pressControl(role: 'button' | 'checkbox' | 'switch', name: string | RegExp) {
  return actAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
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
