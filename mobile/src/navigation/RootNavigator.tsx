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
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen uses a modal `presentation`, which on iOS would cover dialogs and toasts. */
export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen
          name="FullScreenMap"
          component={FullScreenMapScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="PinEditor" component={PinEditorScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
        <Stack.Screen name="TourSummary" component={TourSummaryScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
