const { format } = require('util');

jest.mock('@react-native-async-storage/async-storage', () => require('./fakes/async-storage'));
jest.mock('expo-file-system', () => require('./fakes/file-system'));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('expo-audio', () => require('./fakes/audio'));
jest.mock('expo-network', () => require('./fakes/network'));
jest.mock('expo-image-picker', () => require('./fakes/pickers'));
jest.mock('expo-image-manipulator', () => require('./fakes/pickers'));
jest.mock('expo-document-picker', () => require('./fakes/pickers'));
jest.mock('expo-sharing', () => require('./fakes/system'));
jest.mock('expo-keep-awake', () => require('./fakes/system'));
jest.mock('expo-intent-launcher', () => require('./fakes/system'));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('crypto').randomFillSync(bytes) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('@gorhom/bottom-sheet', () => require('./fakes/bottom-sheet'));
jest.mock('react-native-pager-view', () => require('./fakes/pager'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(400, 900),
    measureFirstChildLayout: box(400, 900),
    measureItemLayout: box(100, 100),
  };
});

// The app is killed after each test instead, so that what it does as it unmounts reaches no storage.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const reactNative = require('react-native');
const { AppState, Linking, Share, Vibration } = require('./fakes/system');
const { Platform } = reactNative;

Object.defineProperty(Platform, 'Version', { value: Platform.OS === 'android' ? 35 : '18.0' });
for (const [name, value] of Object.entries({ AppState, Linking, Platform, Share, Vibration }))
  Object.defineProperty(reactNative, name, { value });
global.XMLHttpRequest = require('./http-transport').FakeRequest;

let noise;

beforeEach(() => {
  jest.useFakeTimers();
  require('./phone').newPhone();
  noise = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...parts) => noise.push(format(...parts)));
});

afterEach(() => expect(noise).toEqual([]));
