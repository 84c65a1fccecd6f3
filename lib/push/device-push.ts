import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Push } from './push';

/** The app config names it as the default channel. */
const ANDROID_CHANNEL = 'records';

const SHOW_WHILE_OPEN = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function rideIdOf({ request }: Notifications.Notification): string | undefined {
  // On iOS, the custom keys of a push that came straight from APNs are only in the trigger's payload.
  const payload = request.trigger && 'payload' in request.trigger ? request.trigger.payload : undefined;
  const rideId = request.content.data?.rideId ?? payload?.rideId;
  return typeof rideId === 'string' ? rideId : undefined;
}

/** Uses the phone's own APNs or FCM token, so no push service stands in between. */
export const devicePush: Push | null = {
  async requestPermission() {
    if (Platform.OS === 'android') {
      // Android asks for permission only once a channel exists.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
        name: 'Records and reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async getToken() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  onReceive(listener) {
    const onTap = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      listener({ rideId: rideIdOf(notification), wasTapped: true });
    };
    Notifications.setNotificationHandler({ handleNotification: async () => SHOW_WHILE_OPEN });
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(onTap),
      Notifications.addNotificationReceivedListener((notification) =>
        listener({ rideId: rideIdOf(notification), wasTapped: false }),
      ),
    ];
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) onTap(launchingTap);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
