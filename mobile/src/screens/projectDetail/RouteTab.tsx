import Info from 'lucide-react-native/icons/info';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { MapLabel } from '../../components/MapCanvas';
import { Column } from '../../components/Stack';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useIsRecordingOnOtherDeviceQuery } from '../../store/recordingApi';
import { SPACING } from '../../theme';
import { ProjectMap } from '../map/ProjectMap';
import type { ProjectTabProps } from './projectTabProps';
import { RecordingNotices } from './RecordingNotices';
import { RouteActions } from './RouteActions';
import { RouteFigures } from './RouteFigures';
import { RouteLoadNotice } from './RouteLoadNotice';

const FIT_PADDING = { top: 56, right: 84, bottom: 32, left: 28 };

/** The map takes the height that the notices leave. The actions never scroll out of reach. */
export function RouteTab(props: ProjectTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const paddingBottom = useBottomInset();
  const { project, projectDay } = props;
  const { projectId, localDate } = projectDay;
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
        <RouteLoadNotice {...props} />
        <ProjectMap
          projectDay={projectDay}
          fitPadding={FIT_PADDING}
          emptyLabel={
            project.remotePointCount === 0 && (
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
      </ScrollView>
      <RouteActions {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
