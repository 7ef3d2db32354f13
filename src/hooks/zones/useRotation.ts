import { useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { duration } from '../../config/theme';

// Distances in points.
const DRAG_DISTANCE_PER_ANGLE = 80;
const ACTIVE_OFFSET_X = 8;
const FAIL_OFFSET_Y = 16;

const MOMENTUM_SECONDS = 0.08;
/** In angles. Under 0.5, so that a fling never skips an angle. */
const MAX_MOMENTUM = 0.35;

interface Rotation {
  /** An angle index, fractional during a drag. */
  position: SharedValue<number>;
  /** `position` rounded. A drag re-renders only when this changes. */
  activeIndex: number;
  gesture: PanGesture;
  stepAngle(offset: number): void;
}

export function useRotation(angleCount: number, initialIndex: number): Rotation {
  const lastIndex = angleCount - 1;
  const position = useSharedValue(initialIndex);
  const sharedActiveIndex = useSharedValue(initialIndex);
  const [activeIndex, setActiveIndex] = useState(initialIndex);

  const updateActiveIndex = (index: number): void => {
    'worklet';
    if (index === sharedActiveIndex.get()) return;
    sharedActiveIndex.set(index);
    scheduleOnRN(setActiveIndex, index);
  };
  const snapPosition = (targetPosition: number): void => {
    'worklet';
    const index = clamp(Math.round(targetPosition), 0, lastIndex);
    position.set(withTiming(index, { duration: duration.quick }));
    updateActiveIndex(index);
  };

  const gesture = usePanGesture({
    testID: 'rotate-pan',
    activeOffsetX: [-ACTIVE_OFFSET_X, ACTIVE_OFFSET_X],
    failOffsetY: [-FAIL_OFFSET_Y, FAIL_OFFSET_Y],
    onActivate: () => {
      'worklet';
      cancelAnimation(position);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      // A leftward drag increases the index, so that the nose follows the finger.
      position.set(clamp(position.get() - changeX / DRAG_DISTANCE_PER_ANGLE, 0, lastIndex));
      updateActiveIndex(Math.round(position.get()));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const momentum = (velocityX * MOMENTUM_SECONDS) / DRAG_DISTANCE_PER_ANGLE;
      snapPosition(position.get() - clamp(momentum, -MAX_MOMENTUM, MAX_MOMENTUM));
    },
  });

  return {
    position,
    activeIndex: Math.min(activeIndex, lastIndex),
    gesture,
    stepAngle: offset => snapPosition(sharedActiveIndex.get() + offset),
  };
}
