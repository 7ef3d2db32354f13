import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { space } from '../../config/theme';

interface FocusedInputScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the view that wraps the scroll view's children. */
  contentRef: RefObject<View | null>;
}

// Keeps the hint or error below the input visible too.
const INPUT_BOTTOM_MARGIN = space.xxl;

/**
 * Scrolls the focused input into view after the keyboard has shrunk the scroll view. Android does
 * this natively; iOS does not for a multiline input.
 */
export function useScrollToFocusedInput(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) return;
      // The callback is not called for an input on another screen.
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minimumOffset = top + height + INPUT_BOTTOM_MARGIN - viewportHeight.current;
        if (scrollOffset.current < minimumOffset)
          scrollViewRef.current?.scrollTo({ y: minimumOffset });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onLayout: event => {
        viewportHeight.current = event.nativeEvent.layout.height;
      },
      onScroll: event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
