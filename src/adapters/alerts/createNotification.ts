import type {Notification} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {z} from 'zod';
import {alertTargetSchema, type Alert} from '@services/AlertScheduler';
import {COLORS} from '@styles/tokens';

const notificationDataSchema = z.object({
  /** Identifies one delivery: alert ids repeat from one timer cycle to the next. */
  deliveryKey: z.string(),
  target: alertTargetSchema,
});
type NotificationData = z.infer<typeof notificationDataSchema>;

export function createNotification(
  {id, title, body, fireAtMs, target}: Alert,
  isAndroid: boolean,
): Notification {
  // Android renders the title and body as HTML, and both can hold typed text.
  const encodeText = isAndroid ? escapeHtml : String;
  const data: NotificationData = {deliveryKey: `${id}@${fireAtMs}`, target};
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data,
    android: {
      channelId: target.screen,
      smallIcon: 'ic_notification',
      color: COLORS.light.brand,
      // Without a press action, a tap does not open the app.
      pressAction: {id: 'default'},
      timestamp: fireAtMs,
      showTimestamp: true,
    },
    ios: {
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      // In the foreground the app presents the alert itself.
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: false,
        sound: false,
      },
    },
  };
}

export function parseNotificationData(
  notification: Notification | undefined,
): NotificationData | undefined {
  return notificationDataSchema.safeParse(notification?.data).data;
}
