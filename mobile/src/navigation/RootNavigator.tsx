import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { DocumentViewerScreen } from '../screens/documents/DocumentViewerScreen';
import { FullScreenMapScreen } from '../screens/map/FullScreenMapScreen';
import { PhotoViewerScreen } from '../screens/pins/PhotoViewerScreen';
import { PinEditorScreen } from '../screens/pins/PinEditorScreen';
import { ProjectDetailScreen } from '../screens/projectDetail/ProjectDetailScreen';
import { ProjectFormScreen } from '../screens/projects/ProjectFormScreen';
import { ExportScreen } from '../screens/summary/ExportScreen';
import { TourSummaryScreen } from '../screens/summary/TourSummaryScreen';
import { useTheme } from '../theme';
import { HomeTabs } from './HomeTabs';
import { ProjectGuard } from './ProjectGuard';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 a swipe anywhere goes back by default, which conflicts with panning a map or a photo.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderProjectGuard(props: {
  route: { params: { projectId: string } };
  children: ReactElement;
}): ReactElement {
  return <ProjectGuard projectId={props.route.params.projectId}>{props.children}</ProjectGuard>;
}

/** No screen uses a modal `presentation`, which on iOS would cover dialogs and toasts. */
export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen
          name="ProjectDetail"
          component={ProjectDetailScreen}
          layout={renderProjectGuard}
        />
        <Stack.Screen
          name="FullScreenMap"
          component={FullScreenMapScreen}
          layout={renderProjectGuard}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="PinEditor" component={PinEditorScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen
          name="DocumentViewer"
          component={DocumentViewerScreen}
          layout={renderProjectGuard}
        />
        <Stack.Screen
          name="TourSummary"
          component={TourSummaryScreen}
          layout={renderProjectGuard}
        />
        <Stack.Screen name="Export" component={ExportScreen} layout={renderProjectGuard} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
