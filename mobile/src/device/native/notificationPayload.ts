import notifee, { type AndroidChannel, type Notification } from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import type { NotificationContent } from '../notifications';

/** On Android, Notifee parses titles and bodies as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

/** Creates the Android channel, or renames it after a language change, and returns the payload. */
export async function prepareNotification(
  id: string,
  content: NotificationContent,
  channel: Omit<AndroidChannel, 'name'>,
): Promise<Notification> {
  await notifee.createChannel({ ...channel, name: content.channelName });
  return {
    id,
    title: encodeText(content.title),
    body: encodeText(content.body),
    android: { channelId: channel.id, smallIcon: 'ic_mark', pressAction: { id: 'default' } },
  };
}
