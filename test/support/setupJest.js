import { setUpTests } from 'react-native-reanimated';
import { installNativeModules } from './nativeModules';

// Hermes implements neither, so the app must work without them.
delete Intl.Segmenter;
delete Intl.PluralRules;

installNativeModules();
setUpTests();

// require.context exists only in Metro.
jest.mock('../../src/routes', () => ({ routes: require('./routeContext').routeContext }));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./FakeModal'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// FlashList's own jestSetup.js mocks the same three functions, but also an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 84 }),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-15T12:00:00Z') });
});
