import Info from 'lucide-react-native/icons/info';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { MapLabel } from '../../components/MapCanvas';
import { Column } from '../../components/Stack';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useGetProjectQuery } from '../../store/projectApi';
import { useIsRecordingOnOtherDeviceQuery } from '../../store/recordingApi';
import { SPACING } from '../../theme';
import { ProjectMap } from '../map/ProjectMap';
import type { ProjectDayProps } from '../map/useProjectDay';
import { RecordingNotices } from './RecordingNotices';
import { RouteActions } from './RouteActions';
import { RouteDownloadNotice } from './RouteDownloadNotice';
import { RouteErrorNotice } from './RouteErrorNotice';
import { RouteFigures } from './RouteFigures';

const FIT_PADDING = { top: 64, right: 84, bottom: 84, left: 32 };
/** In a short window the route is beside the scale bar, not above it. */
const SHORT_FIT_PADDING = { ...FIT_PADDING, top: 56, bottom: 32, left: 88 };

/** The map takes the height that the notices leave. The actions never scroll out of reach. */
export function RouteTab({ projectDay }: ProjectDayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const paddingBottom = useBottomInset();
  const { fontScale } = useWindowDimensions();
  const isWindowShort = useIsWindowShort();
  const { projectId, localDate } = projectDay;
  const { data: project } = useGetProjectQuery(projectId);
  const { data: isRecordingOnOtherDevice } = useIsRecordingOnOtherDeviceQuery(projectId);
  return (
    <Column isFlexible style={{ paddingBottom }}>
      <ScrollView contentContainerStyle={styles.content}>
        <RecordingNotices projectId={projectId} />
        {isRecordingOnOtherDevice && (
          <Banner
            tone="primary"
            icon={Smartphone}
            title={t('projectDetail.otherDevice.title')}
            message={t('projectDetail.otherDevice.message')}
          />
        )}
        <RouteErrorNotice projectDay={projectDay} />
        <RouteDownloadNotice projectId={projectId} />
        <Column gap="sm" style={[styles.route, fontScale > 1 && styles.figuresFirst]}>
          <ProjectMap
            projectDay={projectDay}
            fitPadding={isWindowShort ? SHORT_FIT_PADDING : FIT_PADDING}
            emptyLabel={
              project?.remotePointCount === 0 && (
                <MapLabel
                  icon={Info}
                  text={t(
                    `projectDetail.emptyRoute.${project.status === 'draft' ? 'notStarted' : 'noPoints'}`,
                  )}
                />
              )
            }
            topRight={
              <IconButton
                icon={Maximize}
                variant="floating"
                label={t('map.fullScreen')}
                onPress={() => navigation.navigate('FullScreenMap', { projectId, localDate })}
              />
            }
          />
          <RouteFigures projectDay={projectDay} />
        </Column>
      </ScrollView>
      {project && <RouteActions status={project.status} projectDay={projectDay} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  route: { flexGrow: 1 },
  // With enlarged text the map alone can fill the viewport, and a drag on it does not scroll.
  figuresFirst: { flexDirection: 'column-reverse' },
});
