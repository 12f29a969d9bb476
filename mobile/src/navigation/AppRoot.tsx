import type { i18n as I18n } from 'i18next';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../components/Toast';
import type { DeviceServices } from '../device';
import { DeviceServicesContext } from '../hooks/useServices';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { createThemedStyles, useTheme } from '../theme';
import { AppContent, type AppPhase } from './AppContent';

export type { AppPhase };

interface AppRootProps {
  device: DeviceServices;
  i18n: I18n;
  phase: AppPhase;
}

export function AppRoot({ device, i18n, phase }: AppRootProps): ReactElement {
  const { colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <device.SafeAreaProvider>
        <DeviceServicesContext value={device}>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              onError={error => device.crashReporter.reportError(error)}>
              <AppContent phase={phase} />
              <ToastHost />
            </ErrorBoundary>
          </I18nextProvider>
        </DeviceServicesContext>
      </device.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
