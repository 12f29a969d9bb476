import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import {
  calculateFittedCamera,
  extendBounds,
  MapCanvas,
  type MapCanvasProps,
} from '../../components/MapCanvas';
import type { MapFeaturePress, MapPadding } from '../../device';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRouteSummary } from '../../hooks/useRouteSummary';
import { useDeviceServices } from '../../hooks/useServices';
import { getLocalDate } from '../../records/localDate';
import { selectRouteTotals } from '../../track/routeSummary';
import { FixStatus } from './FixStatus';
import { PinCard } from './PinCard';
import { findNearestPins, findOverlappingPins } from './pinProximity';
import { useIsRecordingOnDevice, useLatestFix } from './useLatestFix';
import type { ProjectDay } from './useProjectDay';
import { useProjectSources } from './useProjectSources';
import { useRouteCamera } from './useRouteCamera';

interface ProjectMapProps extends Pick<MapCanvasProps, 'fullScreenInsets' | 'topRight'> {
  projectDay: ProjectDay;
  /** Keeps a fitted route and its markers clear of the controls. Must keep its identity. */
  fitPadding: MapPadding;
  /** Shown while there is no route and no recording. */
  emptyLabel?: ReactNode;
}

/** The route and the pins of the selected day. It renders on each fix; its parent does not. */
export function ProjectMap({
  projectDay,
  fitPadding,
  emptyLabel,
  ...canvasProps
}: ProjectMapProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDeviceServices();
  const { projectId, localDate, pins, isLoading } = projectDay;
  const totals = selectRouteTotals(useRouteSummary(projectId).data, localDate);
  const isRecording = useIsRecordingOnDevice(projectId);
  const fix = useLatestFix(projectId);
  const isFixInSelection = !!fix && (!localDate || localDate === getLocalDate(clock, fix.timeMs));
  const fixPosition = useMemo(
    () => (isFixInSelection && fix.isUsable ? { lat: fix.lat, lng: fix.lng } : null),
    [isFixInSelection, fix],
  );

  const [viewSize, handleLayout] = useLayoutSize();
  const fittedCamera = useMemo(() => {
    const bounds = extendBounds(
      totals?.bounds ?? null,
      fixPosition ? [...pins, fixPosition] : pins,
    );
    return bounds && !isLoading ? calculateFittedCamera(bounds, viewSize, fitPadding) : null;
  }, [totals, pins, fixPosition, isLoading, viewSize, fitPadding]);
  const cameraController = useRouteCamera(fittedCamera, fixPosition);

  // `index` counts presses of the card's "next" button and wraps around.
  const [selection, setSelection] = useState({ localDate, pinIds: [] as string[], index: 0 });
  const selectPins = (pinIds: string[]): void => setSelection({ localDate, pinIds, index: 0 });
  if (selection.localDate !== localDate) {
    selectPins([]);
    cameraController.fitContent();
  }
  const pinIds = selection.pinIds.filter(pinId => pins.some(pin => pin.id === pinId));
  const pinIndex = selection.index % pinIds.length;
  const selectedPinId = pinIds[pinIndex] ?? null;
  const sources = useProjectSources(projectDay, totals, fixPosition, selectedPinId);

  function handleFeaturePress({ position, properties }: MapFeaturePress): void {
    const { zoom } = cameraController.camera;
    const pin = pins.find(({ id }) => id === properties.id);
    selectPins(pin ? findOverlappingPins(pins, pin, zoom).map(({ id }) => id) : []);
    const clusterBounds = pin
      ? null
      : extendBounds(null, findNearestPins(pins, position, Number(properties.point_count)));
    const nextCamera = clusterBounds && calculateFittedCamera(clusterBounds, viewSize, fitPadding);
    cameraController.moveCamera(
      nextCamera
        ? { ...nextCamera, zoom: Math.max(nextCamera.zoom, zoom + 1) }
        : { center: position },
    );
  }

  return (
    <MapCanvas
      {...canvasProps}
      accessibilityLabel={t('map.routeMap')}
      sources={sources}
      cameraController={cameraController}
      onLayout={handleLayout}
      onPress={() => selectPins([])}
      onFeaturePress={handleFeaturePress}
      topLeft={isRecording ? <FixStatus fix={fix} /> : !totals && !isLoading && emptyLabel}
      bottomRight={
        <>
          {isFixInSelection && cameraController.mode !== 'follow' && (
            <IconButton
              icon={LocateFixed}
              variant="floating"
              label={t('map.followPosition')}
              onPress={cameraController.followFix}
            />
          )}
          {fittedCamera && (
            <IconButton
              icon={RouteIcon}
              variant="floating"
              label={t('map.fitRoute')}
              onPress={cameraController.fitContent}
            />
          )}
        </>
      }
      card={
        selectedPinId && (
          <PinCard
            pinId={selectedPinId}
            pinNumber={pinIndex + 1}
            pinCount={pinIds.length}
            onNext={() => setSelection({ ...selection, index: pinIndex + 1 })}
            onClose={() => selectPins([])}
          />
        )
      }
    />
  );
}
