import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput } from 'react-native';
import { PageScreen, Sheet } from '../../../src/components/kit';
import { space } from '../../../src/config/theme';
import { renderWithServices } from '../../support/renderWithServices';
import { launchApp } from '../../support/testApp';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 100;

async function renderPageScreen() {
  const element = (
    <PageScreen title="New patient" onBack={jest.fn()}>
      <TextInput multiline />
    </PageScreen>
  );
  await renderWithServices(await launchApp(), element);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  return scrollView;
}

function showKeyboardForInput(inputTop: number) {
  const focusedInput = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 280, INPUT_HEIGHT),
  };
  Object.assign(TextInput, { State: { currentlyFocusedInput: () => focusedInput } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('PageScreen, when the keyboard opens', () => {
  test('scrolls a covered input to the bottom of the viewport', async () => {
    const scrollView = await renderPageScreen();
    showKeyboardForInput(500);
    const expectedOffset = 500 + INPUT_HEIGHT + space.xxl - VIEWPORT_HEIGHT;
    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
  });

  test('does not scroll when the input is already visible', async () => {
    const scrollView = await renderPageScreen();
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 450 } } });
    showKeyboardForInput(500);
    expect(scrollView.instance.scrollTo).not.toHaveBeenCalled();
  });
});

test.each([
  { visible: true, expectedCallCount: 1 },
  { visible: false, expectedCallCount: 0 },
])(
  'Sheet dismisses the keyboard only when visible: $visible',
  async ({ visible, expectedCallCount }) => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    const element = (
      <Sheet visible={visible} title="Language" onClose={jest.fn()}>
        {null}
      </Sheet>
    );
    await renderWithServices(await launchApp(), element);
    expect(dismissKeyboard).toHaveBeenCalledTimes(expectedCallCount);
  },
);
