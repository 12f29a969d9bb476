import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../components/TabBar';
import type { ProjectTabParamList } from '../../navigation/types';
import { DocumentsTab } from '../documents/DocumentsTab';
import { PinsTab } from './PinsTab';
import type { ProjectDayProps } from '../map/useProjectDay';
import { RouteTab } from './RouteTab';

const Tab = createBottomTabNavigator<ProjectTabParamList>();
const TAB_ICONS = { Route: RouteIcon, Pins: MapPin, Documents: FileText };

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} icons={TAB_ICONS} />;
}

/** Takes no project, whose sync state changes throughout a recording and would render each tab. */
export const ProjectTabs = memo(function ProjectTabs({
  projectDay,
}: ProjectDayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} backBehavior="none" screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Route" options={{ title: t('projectDetail.tabs.route') }}>
        {() => <RouteTab projectDay={projectDay} />}
      </Tab.Screen>
      <Tab.Screen name="Pins" options={{ title: t('projectDetail.tabs.pins') }}>
        {() => <PinsTab projectDay={projectDay} />}
      </Tab.Screen>
      <Tab.Screen name="Documents" options={{ title: t('projectDetail.tabs.documents') }}>
        {() => <DocumentsTab projectId={projectDay.projectId} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
});
