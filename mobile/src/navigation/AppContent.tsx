import type { ReactElement } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { DialogProvider } from '../components/Dialog';
import { AppServicesContext, UserServicesContext } from '../hooks/useServices';
import { useSessionState } from '../hooks/useSessionState';
import { LaunchFailureScreen } from '../screens/recovery/LaunchFailureScreen';
import { LaunchScreen } from '../screens/signIn/LaunchScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import type { AppStore } from '../store/createStore';
import type { AppServices, UserServices } from '../store/services';
import { RootNavigator } from './RootNavigator';

interface SessionContentProps {
  userScope: { services: UserServices; store: AppStore } | null;
}

export type AppPhase =
  | { status: 'launching' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | ({ status: 'ready'; services: AppServices } & SessionContentProps);

function SessionContent({ userScope }: SessionContentProps): ReactElement {
  const sessionState = useSessionState();
  if (sessionState.status === 'signed_out') return <SignInScreen {...sessionState} />;
  if (!userScope) return <LaunchScreen />;
  return (
    <UserServicesContext value={userScope.services}>
      <StoreProvider store={userScope.store}>
        <DialogProvider>
          <RootNavigator />
        </DialogProvider>
      </StoreProvider>
    </UserServicesContext>
  );
}

export function AppContent({ phase }: { phase: AppPhase }): ReactElement {
  switch (phase.status) {
    case 'launching':
      return <LaunchScreen />;
    case 'failed':
      return <LaunchFailureScreen error={phase.error} onRetry={phase.retry} />;
    case 'ready':
      return (
        <AppServicesContext value={phase.services}>
          <SessionContent userScope={phase.userScope} />
        </AppServicesContext>
      );
  }
}
