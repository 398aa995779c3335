import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { t } from '../i18n';

const UNDECIDED = 'undecided';

// Notifee wants a handler. The notification's only action, opening the app, needs no code.
notifee.onBackgroundEvent(async () => {});

const isAuthorized = (settings) => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const ios = {
  async isAllowed() {
    const settings = await notifee.getNotificationSettings();
    return isAuthorized(settings) && settings.ios.badge === IOSNotificationSetting.ENABLED;
  },
  setCount: (count) => notifee.setBadgeCount(count),
};

// Android has no badge call: a launcher marks the icon while the app has a live notification.
const android = {
  async isAllowed() {
    return (
      isAuthorized(await notifee.getNotificationSettings()) && !(await notifee.isChannelBlocked(UNDECIDED))
    );
  },
  async setCount(count) {
    if (count === 0) return notifee.cancelNotification(UNDECIDED);
    const importance = AndroidImportance.LOW;
    const channelId = await notifee.createChannel({
      id: UNDECIDED,
      name: t('badge.channel'),
      importance,
      badge: true,
      vibration: false,
      lights: false,
    });
    return notifee.displayNotification({
      id: UNDECIDED,
      title: t('badge.notification', { count }),
      android: {
        channelId,
        importance,
        badgeCount: count,
        onlyAlertOnce: true,
        autoCancel: false,
        localOnly: true,
        smallIcon: 'ic_stat_flag',
        pressAction: { id: 'default' },
      },
    });
  },
};

export const badge = {
  ...Platform.select({ ios, android }),
  // Notifee asks iOS for alerts, sound and CarPlay too unless told not to.
  requestPermission: () =>
    notifee.requestPermission({ badge: true, alert: false, sound: false, carPlay: false }),
};
