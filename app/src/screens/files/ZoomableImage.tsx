import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { INITIAL_ZOOM, panImage, scaleImage, toggleZoom, type Size } from './zoomGeometry';

const UNMEASURED_SIZE: Size = { width: 1, height: 1 };

interface ZoomableImageProps {
  uri: string;
  label: string;
  onCorrupt(): void;
}

/** Fits the image to its parent, with pinch, pan and double-tap zoom. */
export function ZoomableImage({ uri, label, onCorrupt }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const [viewportSize, setViewportSize] = useState(UNMEASURED_SIZE);
  const [imageSize, setImageSize] = useState(UNMEASURED_SIZE);
  const layout = { viewportSize, imageSize };
  const zoom = useSharedValue(INITIAL_ZOOM);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleImage(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panImage(zoom.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((point) => {
      zoom.set(withTiming({ ...toggleZoom(zoom.get(), point, layout) }));
    });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View style={styles.viewport} onLayout={(event) => setViewportSize(event.nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            accessibilityHint={t('files.viewer.zoomHint')}
            source={{ uri }}
            contentFit="contain"
            // The default decodes at the size of the view, which is blurred when zoomed.
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setImageSize({ width: source.width, height: source.height })}
            onError={onCorrupt}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
