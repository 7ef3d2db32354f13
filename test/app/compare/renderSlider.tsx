import type { Language } from '@semblante/domain';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Image } from 'react-native';
import frontal from '../../../dev/samplePatient/frontal.json';
import {
  ComparisonSlider,
  type ComparisonSliderProps,
} from '../../../src/components/compare/ComparisonSlider';
import { KitProvider } from '../../../src/components/kit';
import { useComparison } from '../../../src/hooks/compare/useComparison';
import { ServicesContext } from '../../../src/hooks/useServices';
import type { LoadStatus } from '../../../src/types/failure';
import { createMemoryServices } from '../../support/memoryServices';

export const SLIDER_SIZE = { width: 400, height: 540 };

type SliderProps = Partial<ComparisonSliderProps>;

export function createImageSource(uri: string | null, status: LoadStatus = 'ready') {
  return { uri, status, retry: jest.fn() };
}

export function getImages() {
  return screen.UNSAFE_queryAllByType(Image);
}

export function getImage(uri: string) {
  return getImages().find(image => image.props.source.uri === uri)!;
}

export function loadImages() {
  for (const image of getImages()) fireEvent(image, 'load');
}

export function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1500));
}

/** Renders a slider of `SLIDER_SIZE` whose images have not loaded. Requires fake timers. */
export function renderSlider(initialProps: SliderProps = {}, language: Language = 'en') {
  const services = createMemoryServices();
  const comparison = renderHook(useComparison).result.current;
  const props = {
    comparison,
    photo: frontal,
    before: createImageSource('before.jpg'),
    after: createImageSource('after.jpg'),
    ...initialProps,
  };

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <KitProvider language={language}>{children}</KitProvider>
      </ServicesContext>
    );
  }

  function updateProps(changedProps: SliderProps) {
    screen.rerender(<ComparisonSlider {...props} {...changedProps} />);
  }

  render(<ComparisonSlider {...props} />, { wrapper: Providers });
  fireEvent(screen.getByTestId('comparison'), 'layout', { nativeEvent: { layout: SLIDER_SIZE } });
  return { ...comparison, haptics: services.haptics, updateProps };
}

/** `renderSlider`, with the images loaded and the reveal animation finished. */
export async function renderLoadedSlider(initialProps?: SliderProps, language?: Language) {
  const slider = renderSlider(initialProps, language);
  loadImages();
  await finishAnimations();
  return slider;
}
