import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { finishAnimations, renderLoadedSlider } from './renderSlider';

jest.useFakeTimers();
setUpTests();

async function performAction(actionName: string, repeatCount = 1) {
  for (let index = 0; index < repeatCount; index += 1) {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  await finishAnimations();
}

test.each([
  { actionName: 'increment', repeatCount: 2, expected: 0.7 },
  { actionName: 'decrement', repeatCount: 1, expected: 0.4 },
  { actionName: 'decrement', repeatCount: 9, expected: 0 },
])(
  '$repeatCount $actionName action(s) move the divider to $expected',
  async ({ actionName, repeatCount, expected }) => {
    const { divider } = await renderLoadedSlider();
    await performAction(actionName, repeatCount);
    expect(divider.get()).toBe(expected);
  },
);

test('the accessibility value follows the divider', async () => {
  await renderLoadedSlider();
  await performAction('increment');
  expect(screen.getByRole('adjustable')).toHaveAnimatedProps({
    accessibilityValue: { min: 0, max: 100, now: 60, text: '60% before, 40% after' },
  });
});

test.each([
  ['en', '40% before, 60% after'],
  ['es', '40\u00a0% antes, 60\u00a0% después'],
  ['pt', '40% antes, 60% depois'],
] as const)('an action announces the new position in %s', async (language, expected) => {
  await renderLoadedSlider({}, language);
  await performAction('decrement');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected);
});

describe.each(['accessibilityTap', 'accessibilityAction'])('%s on the hold button', eventName => {
  function activateButton() {
    fireEvent(screen.getByRole('button', { name: 'Hold to see the before' }), eventName);
  }

  test('shows the complete before image', async () => {
    const { peeking } = await renderLoadedSlider();
    activateButton();
    expect(peeking.get()).toBe(true);
  });

  test('restores the comparison when repeated', async () => {
    const { peeking } = await renderLoadedSlider();
    activateButton();
    activateButton();
    expect(peeking.get()).toBe(false);
  });
});
