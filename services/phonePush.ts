import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { ALERT_CHANNEL, alertSchema, type Alert } from "@/core/alerts/alert";
import type { Push } from "./push";

// No notification handler is set, so the phone shows nothing over the app's own banner.
export const phonePush: Push = {
  async register() {
    if (Platform.OS === "android") {
      // Android asks for permission only once the app has a channel.
      await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
        name: "Incident alerts",
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    if (!(await Notifications.requestPermissionsAsync()).granted) return null;
    const { data: endpoint } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === "ios" ? "ios" : "android", endpoint };
  },

  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      passOn(notification, handler),
    );
    return () => subscription.remove();
  },

  onTap(handler) {
    const respond = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      passOn(notification, handler);
    };
    const tapThatStartedApp = Notifications.getLastNotificationResponse();
    if (tapThatStartedApp) respond(tapThatStartedApp);
    const subscription = Notifications.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },
};

function passOn({ request }: Notifications.Notification, handler: (alert: Alert) => void): void {
  const alert = alertSchema.safeParse(request.content.data);
  if (alert.success) handler(alert.data);
}
