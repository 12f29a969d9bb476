import bellUrl from 'lucide-static/icons/bell.svg';
import navigationUrl from 'lucide-static/icons/navigation.svg';
import planeUrl from 'lucide-static/icons/plane.svg';
import wifiUrl from 'lucide-static/icons/wifi.svg';
import type { ReactElement } from 'react';
import { useDeviceTime, useSetting, useSystemState } from '../simulator/simulatorHooks';
import { NotificationList, useNotifications } from './NotificationList';

function StatusIcon({ url, label }: { url: string; label: string }): ReactElement {
  return (
    <span role="img" aria-label={label} title={label} style={{ maskImage: `url("${url}")` }} />
  );
}

export function StatusBar(): ReactElement {
  const { isLocationInUse, foregroundScreen } = useSystemState();
  const isOffline = useSetting('isOffline');
  const notificationCount = useNotifications().length;
  return (
    <div className="status-bar">
      <time>{useDeviceTime('HH:mm')}</time>
      {notificationCount > 0 && foregroundScreen !== 'lockScreen' && (
        <details>
          <summary>
            <StatusIcon url={bellUrl} label="Show notifications" />
            {notificationCount}
          </summary>
          <NotificationList />
        </details>
      )}
      <div className="status-icons">
        {isLocationInUse && (
          <div className="location-indicator">
            <StatusIcon url={navigationUrl} label="Location in use" />
          </div>
        )}
        {isOffline ? (
          <StatusIcon url={planeUrl} label="Airplane mode" />
        ) : (
          <StatusIcon url={wifiUrl} label="Connected" />
        )}
      </div>
    </div>
  );
}
