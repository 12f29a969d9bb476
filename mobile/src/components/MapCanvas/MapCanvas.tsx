import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { MapPadding, MapViewProps } from '../../device';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useDeviceServices } from '../../hooks/useServices';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';
import { IconButton, type IconButtonProps } from '../IconButton';
import { createGraticuleSource, getGraticuleStepDegrees } from './graticuleSource';
import { MAP_IMAGES } from './mapImages';
import { ScaleBar } from './ScaleBar';
import type { MapCameraController } from './useMapCamera';
import { ZoomControl } from './ZoomControl';

const BUTTON_STRIDE = MIN_TOUCH_SIZE + SPACING.sm;
/** The heights that fit `topRight` above a horizontal and above a vertical zoom control. */
const MIN_WINDOW_HEIGHT = 126;
const MIN_VERTICAL_CONTROLS_HEIGHT = 178;
/** The space that the base map's logo occupies below the scale bar. */
const ATTRIBUTION_HEIGHT = 26;
const CARD_CLEARANCE = 104 + ATTRIBUTION_HEIGHT;
const WINDOW_INSETS = { top: SPACING.md, right: SPACING.md, bottom: SPACING.md, left: SPACING.md };

export interface MapCanvasProps
  extends
    Pick<
      MapViewProps,
      'accessibilityLabel' | 'sources' | 'draggableMarker' | 'onPress' | 'onFeaturePress'
    >,
    Pick<ViewProps, 'onLayout'> {
  cameraController: MapCameraController;
  /** The offsets of the controls on an edge-to-edge map. Without it, the map is a rounded window. */
  fullScreenInsets?: MapPadding;
  topLeft?: ReactNode;
  topRight?: ReactNode;
  /** Above the zoom control, or beside it when the map is too short. */
  buttons: readonly IconButtonProps[];
  /** At the bottom edge. It covers the controls when the map is too short for both. */
  card?: ReactNode;
}

/** The map with its scale bar and zoom control. It fills the remaining space of its parent. */
export function MapCanvas({
  sources,
  cameraController,
  fullScreenInsets,
  topLeft,
  topRight,
  buttons,
  card,
  onLayout,
  ...mapViewProps
}: MapCanvasProps): ReactElement {
  const { MapView } = useDeviceServices();
  const theme = useTheme();
  const styles = useStyles();
  const { camera } = cameraController;
  const insets = fullScreenInsets ?? WINDOW_INSETS;
  const [{ height }, handleLayout] = useLayoutSize();
  const remainingHeight = height - MIN_VERTICAL_CONTROLS_HEIGHT - buttons.length * BUTTON_STRIDE;
  // `buttons` would cover the route in a compact map. The full-screen map still has them.
  const isCompact = !!topRight && height < MIN_VERTICAL_CONTROLS_HEIGHT;

  const stepDegrees = getGraticuleStepDegrees(camera.zoom);
  const columnIndex = Math.round(camera.center.lng / stepDegrees);
  const rowIndex = Math.round(camera.center.lat / stepDegrees);
  const graticule = useMemo(
    () => createGraticuleSource(stepDegrees, columnIndex, rowIndex, theme),
    [stepDegrees, columnIndex, rowIndex, theme],
  );
  const allSources = useMemo(() => [graticule, ...sources], [graticule, sources]);

  return (
    <View
      onLayout={event => {
        handleLayout(event);
        onLayout?.(event);
      }}
      style={[styles.canvas, !fullScreenInsets && styles.window]}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          {...mapViewProps}
          colorScheme={theme.colorScheme}
          backgroundColor={theme.colors.mapBackground}
          sources={allSources}
          images={MAP_IMAGES}
          attributionOffsetPx={insets}
          cameraTarget={cameraController.target}
          onCameraGesture={cameraController.handleGesture}
          onCameraIdle={cameraController.handleIdle}
        />
      </View>
      <View style={[styles.overlay, insets]}>
        <View style={styles.controls}>
          <View style={[styles.topLeft, !!topRight && styles.narrowed]}>{topLeft}</View>
          <View style={styles.topRight}>{topRight}</View>
          <View style={styles.scaleBar}>
            <ScaleBar camera={camera} />
          </View>
          <View style={[styles.buttons, remainingHeight < 0 && styles.buttonRow]}>
            {!isCompact &&
              buttons.map(button => (
                <IconButton key={button.label} variant="floating" {...button} />
              ))}
            <ZoomControl
              zoom={camera.zoom}
              isHorizontal={isCompact}
              onChange={cameraController.changeZoom}
            />
          </View>
        </View>
        {!!card && (
          <View style={remainingHeight < CARD_CLEARANCE ? styles.coveringCard : styles.card}>
            {card}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  canvas: { flexGrow: 1, backgroundColor: colors.mapBackground },
  window: {
    minHeight: MIN_WINDOW_HEIGHT,
    borderRadius: RADII.map,
    overflow: 'hidden',
    boxShadow: shadows.card,
  },
  overlay: { position: 'absolute', gap: SPACING.sm, pointerEvents: 'box-none' },
  controls: { flex: 1, pointerEvents: 'box-none' },
  topLeft: { flexDirection: 'row', pointerEvents: 'none' },
  narrowed: { marginRight: BUTTON_STRIDE },
  topRight: { position: 'absolute', top: 0, right: 0 },
  buttons: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  buttonRow: { flexDirection: 'row' },
  scaleBar: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: ATTRIBUTION_HEIGHT,
    pointerEvents: 'none',
  },
  card: { marginBottom: ATTRIBUTION_HEIGHT },
  coveringCard: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
