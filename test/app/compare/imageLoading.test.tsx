import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import frontal from '../../../dev/samplePatient/frontal.json';
import {
  createImageSource,
  finishAnimations,
  getImage,
  getImages,
  loadImages,
  renderLoadedSlider,
  renderSlider,
} from './renderSlider';

jest.useFakeTimers();

function getVisibleUris() {
  return getImages()
    .filter(image => StyleSheet.flatten(image.props.style).opacity !== 0)
    .map(image => image.props.source.uri);
}

function pressRetry() {
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
}

describe('full-resolution decoding', () => {
  test('disables downsampling on Android', () => {
    renderSlider();
    expect(getImages().map(image => image.props.resizeMethod)).toEqual(['none', 'none']);
  });

  test('sizes the view to the photo, because iOS decodes at the view size', () => {
    renderSlider();
    expect(StyleSheet.flatten(getImage('after.jpg').props.style)).toMatchObject({
      width: frontal.width / PixelRatio.get(),
      height: frontal.height / PixelRatio.get(),
    });
  });
});

describe('reveal', () => {
  test.each(['before.jpg', 'after.jpg'])('does not start when only %s has loaded', async uri => {
    renderSlider();
    fireEvent(getImage(uri), 'load');
    await finishAnimations();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('sweeps the divider from the right edge to the center', () => {
    const { divider } = renderSlider();
    loadImages();
    expect(divider.get()).toBe(1);
    jest.advanceTimersByTime(550);
    expect(divider.get()).toBeCloseTo(0.75, 1);
    jest.advanceTimersByTime(600);
    expect(divider.get()).toBe(0.5);
  });

  test('skips the sweep under reduced motion', () => {
    // ReducedMotionConfig logs a warning in development.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    render(<ReducedMotionConfig mode={ReduceMotion.Always} />);
    const { divider } = renderSlider();
    loadImages();
    expect(divider.get()).toBe(0.5);
  });
});

describe('a regenerated image', () => {
  test.each([
    { phase: 'downloads', after: createImageSource(null, 'loading') },
    { phase: 'decodes', after: createImageSource('second.jpg') },
  ])('leaves the previous image visible while it $phase', async ({ after }) => {
    const { updateProps } = await renderLoadedSlider();
    updateProps({ after });
    expect(getVisibleUris()).toEqual(['before.jpg', 'after.jpg']);
  });

  test('replaces the previous image once decoded', async () => {
    const { updateProps } = await renderLoadedSlider();
    updateProps({ after: createImageSource('second.jpg') });
    fireEvent(getImage('second.jpg'), 'load');
    expect(getVisibleUris()).toEqual(['before.jpg', 'second.jpg']);
  });
});

test('setting `after` to null removes the previous image', async () => {
  const { updateProps } = await renderLoadedSlider();
  updateProps({ after: null });
  expect(getVisibleUris()).toEqual(['before.jpg']);
});

describe('a load failure', () => {
  test('shows an error message', () => {
    renderSlider();
    fireEvent(getImage('after.jpg'), 'error');
    expect(screen.getByText('The image could not be loaded')).toBeOnTheScreen();
  });

  test('recovers when a retry decodes the image', () => {
    renderSlider();
    fireEvent(getImage('after.jpg'), 'error');
    pressRetry();
    loadImages();
    expect(screen.getByRole('adjustable')).toBeOnTheScreen();
  });

  test('retries only the failed download', () => {
    const before = createImageSource('before.jpg');
    const after = createImageSource(null, 'failed');
    renderSlider({ before, after });
    pressRetry();
    expect(after.retry).toHaveBeenCalledTimes(1);
    expect(before.retry).not.toHaveBeenCalled();
  });
});
