import { Images, MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '../../map';
import { createBaseMapStyle } from './baseMapStyle';
import { convertToPosition } from './coordinates';
import { MapboxCamera } from './MapboxCamera';
import { MapboxMarker } from './MapboxMarker';
import { MapboxSource } from './MapboxSource';
import { useMapEvents } from './useMapEvents';

/** The Android SDK throws when it creates a map with a blank token, even for an inline style. */
const PLACEHOLDER_ACCESS_TOKEN = 'pk.unconfigured';
const LOGO_WIDTH_PX = 88;

export function createMapView(accessToken: string | null): ComponentType<MapViewProps> {
  // The order matters: on Android, `setTelemetryEnabled` creates a map.
  void setAccessToken(accessToken ?? PLACEHOLDER_ACCESS_TOKEN);
  setTelemetryEnabled(false);

  return function MapboxMapView(props: MapViewProps): ReactElement {
    const { draggableMarker } = props;
    // The library rejects a position that has other than two edges.
    const { bottom, left } = props.attributionOffsetPx;
    const { handleCameraChange, handleFeaturePress, handleTouchStart } = useMapEvents(props);
    return (
      <MapView
        accessibilityLabel={props.accessibilityLabel}
        style={StyleSheet.absoluteFill}
        styleJSON={createBaseMapStyle(accessToken, props.colorScheme, props.backgroundColor)}
        projection="mercator"
        rotateEnabled={false}
        pitchEnabled={false}
        compassEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ bottom, left }}
        attributionPosition={{ bottom, left: left + LOGO_WIDTH_PX }}
        // An Android SurfaceView ignores its parent's rounded corners.
        surfaceView={false}
        requestDisallowInterceptTouchEvent
        onTouchStart={handleTouchStart}
        onCameraChanged={handleCameraChange}
        onPress={({ geometry }) => props.onPress?.(convertToPosition(geometry.coordinates))}>
        <MapboxCamera target={props.cameraTarget} />
        <Images images={props.images} />
        {props.sources.map(source => (
          <MapboxSource key={source.id} {...source} onFeaturePress={handleFeaturePress} />
        ))}
        {draggableMarker && <MapboxMarker {...draggableMarker} />}
      </MapView>
    );
  };
}
