import PropTypes from 'prop-types';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AT_REST, holdWithin, zoomAround } from './zoomGeometry';

const SWIPE_DISTANCE = 60;
const WHEEL_PER_DOUBLING = 300;

/**
 * Pinch or wheel to zoom, drag to pan, double-tap to reset. A sideways drag at rest calls
 * `onSwipe` with 1 or -1. `ref` gives `zoomBy(factor)`, for buttons.
 */
export const ZoomablePhoto = ({ ref, address, label, onSwipe }) => {
  const view = useSharedValue(AT_REST);
  const [stage, setStage] = useState({ width: 1, height: 1 });
  const [ratio, setRatio] = useState(1);
  const frame = { width: stage.width, height: stage.height, ratio };
  const scaleAtStart = useSharedValue(1);
  const isSwiping = useSharedValue(false);

  useEffect(() => {
    Image.getSize(
      address,
      (width, height) => setRatio(width / height),
      () => {}
    );
  }, [address]);

  const zoomBy = (factor, point = { x: frame.width / 2, y: frame.height / 2 }) =>
    view.set(zoomAround(view.get(), view.get().scale * factor, point, frame));
  useImperativeHandle(ref, () => ({ zoomBy }));

  const pinch = usePinchGesture({
    testID: 'pinch',
    onActivate: () => {
      scaleAtStart.set(view.get().scale);
      isSwiping.set(false);
    },
    onUpdate: ({ scale, focalX, focalY }) => {
      const point = { x: focalX, y: focalY };
      view.set(zoomAround(view.get(), scaleAtStart.get() * scale, point, frame));
    },
  });
  const pan = usePanGesture({
    testID: 'pan',
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => {
      isSwiping.set(view.get().scale === 1 && numberOfPointers === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      view.set(isSwiping.get() ? { ...moved, y: 0 } : holdWithin(moved, frame));
    },
    onDeactivate: ({ translationX }) => {
      if (!isSwiping.get()) return;
      view.set(withTiming(AT_REST));
      if (Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    },
  });
  const doubleTap = useTapGesture({
    testID: 'double-tap',
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      view.set(withTiming(AT_REST));
    },
  });
  // An even pinch has a still centre, and two of them would otherwise pass for a double tap.
  const gestures = useCompetingGestures(useSimultaneousGestures(pinch, pan), doubleTap);

  const zoom = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const onWheel = ({ currentTarget, clientX, clientY, deltaY }) => {
    const { left, top } = currentTarget.getBoundingClientRect();
    zoomBy(2 ** (-deltaY / WHEEL_PER_DOUBLING), { x: clientX - left, y: clientY - top });
  };
  const onLayout = event => setStage(event.nativeEvent.layout);

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} onLayout={onLayout} onWheel={onWheel} style={styles.stage}>
        <Animated.View testID="zoomed-photo" style={[styles.fill, zoom]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri: address }}
            resizeMode="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

ZoomablePhoto.propTypes = {
  ref: PropTypes.object,
  address: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onSwipe: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  fill: { width: '100%', height: '100%', pointerEvents: 'none' },
});
