import type { Position } from '@ovoo/core';
import { compact } from 'es-toolkit';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pointer from 'lucide-react-native/icons/pointer';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { FieldError } from '../../components/FormField';
import {
  DEFAULT_CAMERA,
  MapCanvas,
  MapLabel,
  MARKER_IMAGES,
  MARKER_SIZE,
  useMapCamera,
  wrapLongitude,
} from '../../components/MapCanvas';
import { Column } from '../../components/Stack';
import { showToast } from '../../components/Toast';
import type { PinDraft } from '../../database/pinDraftRepository';
import { useDeviceServices, useUserServices } from '../../hooks/useServices';
import { getLocalDate } from '../../records/localDate';
import type { PinEditorSetup } from '../../store/pinEditorApi';
import { useRouteSources } from '../map/useRouteSources';
import { PositionCaption } from './PositionCaption';

const EDITOR_ZOOM = 15;
const MIN_HEIGHT = 216;
const WINDOW_HEIGHT_FRACTION = 0.27;

interface PositionFieldProps
  extends
    Pick<PinDraft, 'projectId' | 'position' | 'categoryId'>,
    Pick<PinEditorSetup, 'mapCenter' | 'routeDate'> {
  isSubmitted: boolean;
  onChange: (changes: Partial<PinDraft>) => void;
}

export const PositionField = memo(function PositionField({
  projectId,
  position,
  categoryId,
  mapCenter,
  routeDate,
  isSubmitted,
  onChange,
}: PositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDeviceServices();
  const { recorder } = useUserServices();
  const windowHeight = useWindowDimensions().height;
  const sources = useRouteSources(projectId, routeDate);
  const cameraController = useMapCamera(
    mapCenter ? { center: mapCenter, zoom: EDITOR_ZOOM } : DEFAULT_CAMERA,
  );
  const { camera, moveCamera } = cameraController;
  const hasFix = useSyncExternalStore(
    recorder.latestFix.subscribe,
    () => recorder.getPinPosition(projectId) !== null,
  );

  const movePin = useCallback(
    ({ lat, lng }: Position) => {
      const center = { lat, lng: wrapLongitude(lng) };
      onChange({ position: center });
      moveCamera({ center });
    },
    [onChange, moveCamera],
  );

  // A fix sets only a position that is still missing; it never moves a pin.
  useEffect(() => {
    const center = hasFix && !position && recorder.getPinPosition(projectId);
    if (!center) return;
    onChange({ position: center, localDate: getLocalDate(clock, clock.getTimeMs()) });
    moveCamera({ center, zoom: EDITOR_ZOOM });
  }, [hasFix, position, recorder, projectId, clock, onChange, moveCamera]);

  // The route tail renders this component on each fix, which must not reset a marker in mid-drag.
  const marker = useMemo(() => {
    if (!position) return undefined;
    const element = (
      <Image source={MARKER_IMAGES[categoryId ?? 'other']} fadeDuration={0} style={styles.marker} />
    );
    return { position, element, onDragEnd: movePin };
  }, [position, categoryId, movePin]);

  function movePinToFix(): void {
    const fixPosition = recorder.getPinPosition(projectId);
    if (fixPosition) movePin(fixPosition);
    else showToast(t('pins.position.noCurrentFix'), 'error');
  }

  const buttons = compact([
    hasFix && { icon: LocateFixed, label: t('pins.position.useCurrent'), onPress: movePinToFix },
    // A screen reader cannot tap a position on the map.
    !position && {
      icon: MapPinPlus,
      label: t('pins.position.useMapCenter'),
      onPress: () => movePin(camera.center),
    },
  ]);

  return (
    <Column
      gap="sm"
      style={[
        styles.field,
        { minHeight: Math.max(MIN_HEIGHT, windowHeight * WINDOW_HEIGHT_FRACTION) },
      ]}>
      <MapCanvas
        accessibilityLabel={t('pins.position.map')}
        sources={sources}
        cameraController={cameraController}
        draggableMarker={marker}
        onPress={movePin}
        topLeft={
          !position && <MapLabel icon={Pointer} tone="warning" text={t('pins.position.setHint')} />
        }
        buttons={buttons}
      />
      {position && <PositionCaption {...position} />}
      {isSubmitted && !position && <FieldError message={t('pins.position.required')} />}
    </Column>
  );
});

/** Makes the marker wider than the minimum touch size. */
const MARKER_SCALE = 1.3;

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  marker: { width: MARKER_SIZE.width * MARKER_SCALE, height: MARKER_SIZE.height * MARKER_SCALE },
});
