import { compact } from 'es-toolkit';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculateFittedCamera,
  extendBounds,
  MapCanvas,
  type MapCanvasProps,
} from '../../components/MapCanvas';
import type { MapFeaturePress, MapPadding } from '../../device';
import { useIsRecordingOnDevice } from '../../hooks/useIsRecordingOnDevice';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRouteSummary } from '../../hooks/useRouteSummary';
import { useDeviceServices } from '../../hooks/useServices';
import { getLocalDate } from '../../records/localDate';
import { selectRouteTotals } from '../../track/routeSummary';
import { FixStatus } from './FixStatus';
import { PinCard } from './PinCard';
import { findNearestPins, findOverlappingPins } from './pinProximity';
import { useLatestFix } from './useLatestFix';
import { usePinSelection } from './usePinSelection';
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
  const cameraController = useRouteCamera(fittedCamera, fixPosition, localDate);
  const { camera, mode, moveCamera } = cameraController;
  const selection = usePinSelection(pins);
  const sources = useProjectSources(projectDay, totals, fixPosition, selection.pinId);

  function handleFeaturePress({ position, properties }: MapFeaturePress): void {
    const pin = pins.find(({ id }) => id === properties.id);
    selection.selectPins(pin ? findOverlappingPins(pins, pin, camera.zoom) : []);
    if (pin) return moveCamera({ center: position });
    const bounds = extendBounds(
      null,
      findNearestPins(pins, position, Number(properties.point_count)),
    );
    if (!bounds) return;
    const { center, zoom } = calculateFittedCamera(bounds, viewSize, fitPadding);
    moveCamera({ center, zoom: Math.max(zoom, camera.zoom + 1) });
  }

  const buttons = compact([
    isFixInSelection &&
      mode !== 'follow' && {
        icon: LocateFixed,
        label: t('map.followPosition'),
        onPress: cameraController.followFix,
      },
    fittedCamera &&
      (!isFixInSelection || mode !== 'fit') && {
        icon: RouteIcon,
        label: t('map.fitRoute'),
        onPress: cameraController.fitContent,
      },
  ]);

  return (
    <MapCanvas
      {...canvasProps}
      accessibilityLabel={t('map.routeMap')}
      sources={sources}
      cameraController={cameraController}
      onLayout={handleLayout}
      onPress={() => selection.selectPins([])}
      onFeaturePress={handleFeaturePress}
      topLeft={isRecording ? <FixStatus fix={fix} /> : !totals && !isLoading && emptyLabel}
      buttons={buttons}
      card={selection.pinId && <PinCard {...selection} pinId={selection.pinId} />}
    />
  );
}
