import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '../panel/controls';
import { PermissionControls } from '../panel/PermissionControls';
import { useDeviceTime, useSimulator } from '../simulator/simulatorHooks';
import { NotificationList } from './NotificationList';

/** Covers the app, which is then in the background. */
function SystemScreen({
  closeLabel,
  children,
}: PropsWithChildren<{ closeLabel: string }>): ReactElement {
  const { system } = useSimulator();
  return (
    <div className="system-screen">
      {children}
      <button className="primary" onClick={() => system.updateState({ foregroundScreen: 'app' })}>
        {closeLabel}
      </button>
    </div>
  );
}

export function LockScreen(): ReactElement {
  return (
    <SystemScreen closeLabel="Unlock">
      <p className="lock-screen-clock">
        {useDeviceTime('EEEE, d MMMM')}
        <time>{useDeviceTime('HH:mm')}</time>
      </p>
      <NotificationList />
    </SystemScreen>
  );
}

export function SettingsScreen(): ReactElement {
  return (
    <SystemScreen closeLabel="Back to Ovoo">
      <Card title="System settings for Ovoo">
        <PermissionControls />
      </Card>
    </SystemScreen>
  );
}
