import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useImageUri } from '@/hooks/journal/useImageUri';
import { useBottomInset } from '@/hooks/useBottomInset';

import { EmptyState } from '../ui/EmptyState';

/** Shows a whole photo. It zooms and pans while two fingers are down. */
export function PhotoViewer({ imageKey }: { imageKey: string }): ReactElement {
  const uri = useImageUri(imageKey);
  const bottomInset = useBottomInset();
  const scale = useSharedValue(1);
  const translation = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onEnd(() => scale.set(withTiming(1)));
  const panGesture = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onUpdate((event) => translation.set({ x: event.translationX, y: event.translationY }))
    .onEnd(() => translation.set(withTiming({ x: 0, y: 0 })));
  const zoomStyle = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { scale: scale.get() },
    ],
  }));

  if (uri === null) {
    return (
      <EmptyState
        icon="image"
        title="This photo isn’t on this phone yet"
        description="It arrives once the phone that took it has backed it up."
      />
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
      <View
        collapsable={false}
        className="-mx-4 flex-1 overflow-hidden"
        style={{ marginBottom: bottomInset }}
      >
        <Animated.View style={zoomStyle}>
          <Image
            source={uri}
            accessible
            accessibilityLabel="Session photo"
            contentFit="contain"
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
