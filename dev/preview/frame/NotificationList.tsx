import type { ReactElement } from 'react';
import type { NotificationContent } from '../../../mobile/src/device';
import { useSetting, useSimulator, useSystemState } from '../simulator/simulatorHooks';

interface ListedNotification extends NotificationContent {
  actionLabel: string;
  onAction: () => void;
}

export function useNotifications(): ListedNotification[] {
  const simulator = useSimulator();
  const { recordingNotification, notifications } = useSystemState();
  const areNotificationsAllowed = useSetting('areNotificationsAllowed');
  const listedNotifications = Object.entries(notifications).map(([id, content]) => ({
    ...content,
    actionLabel: 'Dismiss',
    onAction: () => simulator.dismissNotification(id),
  }));
  if (recordingNotification && areNotificationsAllowed) {
    listedNotifications.unshift({
      ...recordingNotification,
      actionLabel: recordingNotification.pauseActionLabel,
      onAction: () => simulator.pressPauseAction(),
    });
  }
  return listedNotifications;
}

export function NotificationList(): ReactElement {
  return (
    <ul className="notifications" aria-label="Notifications">
      {useNotifications().map(({ title, body, actionLabel, onAction }, index) => (
        <li key={index} className="card">
          <strong>{title}</strong>
          <p>{body}</p>
          <button onClick={onAction}>{actionLabel}</button>
        </li>
      ))}
    </ul>
  );
}
