import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/TabBar';
import { PinListScreen } from '../screens/pins/PinListScreen';
import { usePinDraftRestoration } from '../screens/pins/usePinDraftRestoration';
import { ProjectListScreen } from '../screens/projects/ProjectListScreen';
import { RecordingBar } from '../screens/projects/RecordingBar';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { HomeTabParamList } from './types';

const Tab = createBottomTabNavigator<HomeTabParamList>();
const TAB_ICONS = { ProjectList: MapIcon, PinList: MapPin, Settings };

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} icons={TAB_ICONS} accessory={<RecordingBar />} />;
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  usePinDraftRestoration();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="ProjectList"
        component={ProjectListScreen}
        options={{ title: t('common.tabs.projects') }}
      />
      <Tab.Screen
        name="PinList"
        component={PinListScreen}
        options={{ title: t('common.tabs.pins') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings') }}
      />
    </Tab.Navigator>
  );
}
