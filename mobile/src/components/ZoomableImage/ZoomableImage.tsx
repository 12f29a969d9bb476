import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, useImageResolution } from 'react-native-zoom-toolkit';
import { useLayoutSize } from '../../hooks/useLayoutSize';

interface ZoomableImageProps {
  uri: string;
  /** The accessibility label. */
  label: string;
  onError?: () => void;
}

/** Fills its parent. Zooms by pinch and by double tap. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactElement {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const { resolution = { width, height } } = useImageResolution({ uri });
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <ResumableZoom extendGestures>
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode a local file at the unzoomed size.
          resizeMethod="scale"
          onError={onError}
          style={fitContainer(resolution.width / resolution.height, { width, height })}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
