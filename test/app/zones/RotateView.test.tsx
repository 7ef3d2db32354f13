import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { RotateView } from '../../../src/components/zones/RotateView';
import type { SessionView } from '../../../src/types/session';
import { renderWithServices } from '../../support/renderWithServices';
import { launchSignedInApp, type TestApp } from '../../support/testApp';

jest.useFakeTimers();

const INCLUDE_HIDDEN = { includeHiddenElements: true };

let app: TestApp;
let allCaptures: Required<SessionView['captures']>;

beforeEach(async () => {
  app = await launchSignedInApp();
  const sessionId = await app.createDraft(await app.createPatient());
  allCaptures = app.getSession(sessionId)!.captures as typeof allCaptures;
});

function renderRotateView(captures: SessionView['captures'] = allCaptures) {
  return renderWithServices(app, <RotateView captures={captures} selections={[]} />);
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(300));
}

async function dragPhoto(changeX: number) {
  getByGestureTestId('rotate-pan').config.onUpdate({ changeX });
  await finishAnimations();
}

async function releaseDrag(velocityX = 0) {
  getByGestureTestId('rotate-pan').config.onDeactivate({ velocityX });
  await finishAnimations();
}

function getLayers() {
  return screen.getAllByTestId('rotate-layer', INCLUDE_HIDDEN);
}

function getLayerOpacities() {
  return getLayers().map(layer => getAnimatedStyle(layer).opacity);
}

function getAngleControl() {
  return screen.getByRole('adjustable');
}

it('starts on the frontal photo', async () => {
  await renderRotateView();
  expect(getLayerOpacities()).toEqual([0, 0, 1, 0, 0]);
});

it('draws zones on the frontal layer only', async () => {
  await renderRotateView();
  const zoneCounts = getLayers().map(
    layer => within(layer).queryAllByTestId(/^zone-/, INCLUDE_HIDDEN).length,
  );
  expect(zoneCounts).toEqual([0, 0, 26, 0, 0]);
});

it('fades the next photo in over an opaque one during a drag', async () => {
  await renderRotateView();
  await dragPhoto(-40);
  expect(getLayerOpacities()).toEqual([0, 0, 1, expect.closeTo(0.5), 0]);
});

it.each([
  ['returns after a short drag', -30, 0, [0, 0, 1, 0, 0]],
  ['snaps to the next angle past the midpoint', -50, 0, [0, 0, 0, 1, 0]],
  ['advances only one angle after a fast fling', 20, 5000, [0, 1, 0, 0, 0]],
  ['stops at the first angle', 1000, 5000, [1, 0, 0, 0, 0]],
  ['stops at the last angle', -1000, -5000, [0, 0, 0, 0, 1]],
])('%s', async (_title, changeX, velocityX, expectedOpacities) => {
  await renderRotateView();
  await dragPhoto(changeX);
  await releaseDrag(velocityX);
  expect(getLayerOpacities()).toEqual(expectedOpacities);
});

it.each([
  ['Next angle', 'Left three-quarter'],
  ['Previous angle', 'Right three-quarter'],
])('the "%s" button shows %s', async (name, expectedAngle) => {
  await renderRotateView();
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
  expect(getAngleControl()).toHaveAccessibilityValue({ text: expectedAngle });
});

it.each([
  ['increment', 'Left three-quarter'],
  ['decrement', 'Right three-quarter'],
])('the %s accessibility action shows %s', async (actionName, expectedAngle) => {
  await renderRotateView();
  fireEvent(getAngleControl(), 'accessibilityAction', { nativeEvent: { actionName } });
  await finishAnimations();
  expect(getAngleControl()).toHaveAccessibilityValue({ text: expectedAngle });
});

it('labels a profile that was taken without the angle check', async () => {
  const leftProfile = { ...allCaptures.leftProfile, yawDeg: null, faceBox: null };
  await renderRotateView({ ...allCaptures, leftProfile });
  expect(screen.queryByText('Angle unverified')).toBeNull();
  await dragPhoto(-160);
  expect(screen.getByText('Angle unverified')).toBeOnTheScreen();
});

it('omits the angle control when there is one photo', async () => {
  await renderRotateView({ frontal: allCaptures.frontal });
  expect(screen.queryByRole('adjustable')).toBeNull();
});
