import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 4;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onCorrupt(): void;
}

/** Fits the image to its parent, with pinch, pan and double-tap zoom. */
export function ZoomableImage({ uri, label, onCorrupt }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<LayoutRectangle>();
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <View style={styles.viewport} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      {viewport?.height ? (
        <ResumableZoom extendGestures maxScale={MAX_SCALE}>
          <Image
            accessible
            accessibilityLabel={label}
            accessibilityHint={t('files.viewer.zoomHint')}
            source={{ uri }}
            contentFit="contain"
            // The default decodes at the size of the view, which is blurred when zoomed.
            allowDownscaling={false}
            cachePolicy="none"
            style={fitContainer(aspectRatio ?? viewport.width / viewport.height, viewport)}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={onCorrupt}
          />
        </ResumableZoom>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
