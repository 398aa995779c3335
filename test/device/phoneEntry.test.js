import { AuthorizationStatus, IOSNotificationSetting } from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { nativeKeyValues, nativeModules } from '../support/nativeModules';
import { createMemo, expectBarColor, flushUpdates, swipeRow } from '../support/renderApp';

const nativeNotifee = nativeModules.NotifeeApiModule;
let RootComponent, badgeCount;

function trackBadgeCount() {
  badgeCount = 0;
  if (Platform.OS === 'ios') {
    nativeNotifee.setBadgeCount.mockImplementation(async (count) => (badgeCount = count));
  } else {
    nativeNotifee.displayNotification.mockImplementation(
      async ({ android }) => (badgeCount = android.badgeCount),
    );
    nativeNotifee.cancelAllNotificationsWithIds.mockImplementation(async () => (badgeCount = 0));
  }
}

function grantPermissionOnRequest() {
  const settings = {
    authorizationStatus: AuthorizationStatus.DENIED,
    ios: { badge: IOSNotificationSetting.ENABLED },
  };
  nativeNotifee.getNotificationSettings.mockResolvedValue(settings);
  nativeNotifee.requestPermission.mockImplementation(async () => {
    settings.authorizationStatus = AuthorizationStatus.AUTHORIZED;
    return settings;
  });
}

async function launchApp() {
  render(<RootComponent />);
  await flushUpdates();
}

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  RootComponent = getRootComponent();
});

beforeEach(async () => {
  nativeKeyValues.clear();
  trackBadgeCount();
  grantPermissionOnRequest();
  await launchApp();
  await createMemo('Spur gear 64T');
});

test('creating a memo sets the native badge', () => {
  expect(badgeCount).toBe(1);
});

test('a swipe clears the native badge', async () => {
  await swipeRow(170);
  expect(badgeCount).toBe(0);
});

test('a swiped memo is read back from native storage after a relaunch', async () => {
  await swipeRow(170);
  screen.unmount();
  await launchApp();
  expectBarColor('amber');
});
