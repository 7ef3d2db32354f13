import { GestureStateManager } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isSharedValue } from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';
import { finishAnimations, renderLoadedSlider, SLIDER_SIZE } from './renderSlider';

jest.useFakeTimers();

function createWorkletMock() {
  return Object.assign(jest.fn(), { __workletHash: 1, __closure: [] });
}

beforeEach(() => {
  Object.assign(GestureStateManager, { activate: createWorkletMock(), fail: createWorkletMock() });
});

function getGestureConfig() {
  return getByGestureTestId('comparison').config;
}

function createTouch(x: number, { y = 200, id = 0 } = {}) {
  return { id, x, y };
}

type Touch = ReturnType<typeof createTouch>;

function startTouches(...touches: Touch[]) {
  getGestureConfig().onTouchesDown({ allTouches: touches, changedTouches: touches });
}

function moveTouches(...touches: Touch[]) {
  getGestureConfig().onTouchesMove({ allTouches: touches, changedTouches: touches });
}

function endTouch(touch: Touch, remainingTouches: Touch[] = []) {
  const allTouches = [touch, ...remainingTouches];
  getGestureConfig().onTouchesUp({ allTouches, changedTouches: [touch] });
}

function endGesture(touch: Touch, velocityX = 0) {
  endTouch(touch);
  getGestureConfig().onDeactivate({ velocityX, canceled: false });
}

function performTap(touch: Touch) {
  startTouches(touch);
  endTouch(touch);
}

/** Searches worklet closures recursively. Calling a non-worklet on the UI thread crashes. */
function findNonWorkletFunctions(value: unknown): unknown[] {
  if (isWorkletFunction(value)) return findNonWorkletFunctions(value.__closure);
  if (typeof value === 'function') return value === scheduleOnRN ? [] : [value];
  if (value === null || typeof value !== 'object' || isSharedValue(value)) return [];
  return Object.values(value).flatMap(findNonWorkletFunctions);
}

describe('on the UI thread', () => {
  test('the haptic callback is the only captured non-worklet', async () => {
    const { haptics } = await renderLoadedSlider();
    const callbacks = Object.entries(getGestureConfig()).filter(([name]) => /^on[A-Z]/.test(name));
    const [nonWorklet, ...otherNonWorklets] = new Set(findNonWorkletFunctions(callbacks));
    (nonWorklet as () => void)();
    expect(haptics.play).toHaveBeenCalledWith('light');
    expect(otherNonWorklets).toEqual([]);
  });

  test('the haptic callback is scheduled, not called synchronously', async () => {
    const { haptics } = await renderLoadedSlider();
    startTouches(createTouch(200));
    moveTouches(createTouch(0));
    expect(haptics.play).not.toHaveBeenCalled();
    await finishAnimations();
    expect(haptics.play).toHaveBeenCalledTimes(1);
  });
});

test.each([
  { drag: 'within one side', positions: [150, 100, 190], expectedCount: 0 },
  { drag: 'across the center', positions: [150, 210, 300], expectedCount: 1 },
  { drag: 'past the left edge', positions: [150, 5, -20], expectedCount: 1 },
  { drag: 'past the right edge', positions: [300, 399, 420], expectedCount: 1 },
])('a drag $drag plays $expectedCount haptic(s)', async ({ positions, expectedCount }) => {
  const { haptics } = await renderLoadedSlider();
  startTouches(createTouch(200));
  for (const x of positions) moveTouches(createTouch(x));
  await finishAnimations();
  expect(haptics.play).toHaveBeenCalledTimes(expectedCount);
});

test('a fling released before the edge ends at the edge', async () => {
  const { divider } = await renderLoadedSlider();
  startTouches(createTouch(200));
  moveTouches(createTouch(320));
  endGesture(createTouch(330), 2000);
  await finishAnimations();
  expect(divider.get()).toBe(1);
});

test('the gesture excludes the iOS back-swipe area', async () => {
  await renderLoadedSlider();
  expect(getGestureConfig().hitSlop).toEqual({ left: -20 });
});

describe('in a scroll view', () => {
  test('a vertical drag fails the gesture', async () => {
    await renderLoadedSlider({ inScrollView: true });
    startTouches(createTouch(100, { y: 200 }));
    moveTouches(createTouch(107, { y: 215 }));
    expect(GestureStateManager.fail).toHaveBeenCalledTimes(1);
  });

  test('a horizontal drag moves the divider', async () => {
    const { divider } = await renderLoadedSlider({ inScrollView: true });
    startTouches(createTouch(100, { y: 200 }));
    moveTouches(createTouch(107, { y: 203 }));
    expect(divider.get()).toBe(107 / SLIDER_SIZE.width);
  });
});

describe('a pinch', () => {
  test('reverts the drag that its first touch started', async () => {
    const { divider } = await renderLoadedSlider();
    startTouches(createTouch(130));
    moveTouches(createTouch(120));
    startTouches(createTouch(120), createTouch(220, { id: 1 }));
    expect(divider.get()).toBe(0.5);
  });

  test('ignores the touch that remains after the other ends', async () => {
    const { divider } = await renderLoadedSlider();
    startTouches(createTouch(120), createTouch(220, { id: 1 }));
    endTouch(createTouch(120), [createTouch(220, { id: 1 })]);
    moveTouches(createTouch(390, { id: 1 }));
    endGesture(createTouch(390, { id: 1 }), 3000);
    await finishAnimations();
    expect(divider.get()).toBe(0.5);
  });

  test('keeps its scale when a third touch replaces the first', async () => {
    const { zoom } = await renderLoadedSlider();
    const first = createTouch(100);
    const second = createTouch(300, { id: 1 });
    const third = createTouch(320, { y: 500, id: 2 });
    startTouches(createTouch(150), createTouch(250, { id: 1 }));
    moveTouches(first, second);
    startTouches(first, second, third);
    endTouch(first, [second, third]);
    moveTouches(second, third);
    expect(zoom.get().scale).toBeCloseTo(2);
  });
});

test.each([
  { intervalMs: 100, distance: 10, expectedScale: 2.5 },
  { intervalMs: 400, distance: 10, expectedScale: 1 },
  { intervalMs: 100, distance: 90, expectedScale: 1 },
])(
  'two taps $intervalMs ms and $distance points apart set the scale to $expectedScale',
  async ({ intervalMs, distance, expectedScale }) => {
    const { zoom } = await renderLoadedSlider();
    performTap(createTouch(100));
    jest.advanceTimersByTime(intervalMs);
    performTap(createTouch(100 + distance));
    await finishAnimations();
    expect(zoom.get().scale).toBe(expectedScale);
  },
);
