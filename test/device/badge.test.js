import { AndroidImportance, AuthorizationStatus, IOSNotificationSetting } from '@notifee/react-native';
import { badge } from '../../src/device/badge';
import { describeOnPlatform } from '../support/describeOnPlatform';
import { nativeModules } from '../support/nativeModules';

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const nativeNotifee = nativeModules.NotifeeApiModule;

function setNotificationSettings(authorizationStatus, iosBadgeSetting = IOSNotificationSetting.ENABLED) {
  nativeNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    ios: { badge: iosBadgeSetting },
  });
}

test.each([
  [AUTHORIZED, true],
  [DENIED, false],
  [NOT_DETERMINED, false],
])('with authorizationStatus %i, isAllowed is %s', async (authorizationStatus, expected) => {
  setNotificationSettings(authorizationStatus);
  expect(await badge.isAllowed()).toBe(expected);
});

describeOnPlatform('ios', () => {
  test('only the badge permission is requested', async () => {
    await badge.requestPermission();
    const [options] = nativeNotifee.requestPermission.mock.lastCall;
    expect(Object.keys(options).filter((name) => options[name])).toEqual(['badge']);
  });

  test('isAllowed is false when notifications are on but badges are off', async () => {
    setNotificationSettings(AUTHORIZED, IOSNotificationSetting.DISABLED);
    expect(await badge.isAllowed()).toBe(false);
  });

  test.each([3, 0])('setCount(%i) sets the badge count', async (count) => {
    await badge.setCount(count);
    expect(nativeNotifee.setBadgeCount).toHaveBeenCalledWith(count);
  });
});

describeOnPlatform('android', () => {
  test('isAllowed is false when the channel is blocked', async () => {
    setNotificationSettings(AUTHORIZED);
    nativeNotifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await badge.isAllowed()).toBe(false);
  });

  test('the channel is silent and shows a badge', async () => {
    await badge.setCount(3);
    const [channel] = nativeNotifee.createChannel.mock.lastCall;
    expect(channel).toMatchObject({ id: 'undecided', importance: AndroidImportance.LOW, badge: true });
  });

  test('setCount posts a notification with a fixed id and the count', async () => {
    await badge.setCount(3);
    const [notification] = nativeNotifee.displayNotification.mock.lastCall;
    expect(notification).toMatchObject({
      id: 'undecided',
      title: '3 undecided memos',
      android: {
        channelId: 'undecided',
        badgeCount: 3,
        onlyAlertOnce: true,
        smallIcon: 'ic_stat_flag',
        pressAction: { launchActivity: 'default' },
      },
    });
  });

  test('setCount(0) cancels the notification', async () => {
    await badge.setCount(0);
    const [cancelledIds] = nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall;
    expect(cancelledIds).toEqual(['undecided']);
  });
});
