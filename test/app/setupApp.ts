// Libraries whose native side Jest lacks. An adapter's test replaces these with its own mock.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'SkiaCanvas',
  Circle: 'SkiaCircle',
  Group: 'SkiaGroup',
  Points: 'SkiaPoints',
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: require('../fakes/FakeVideoPlayer').useFakeVideoPlayer,
}));

// The preset reports version 1000, which sends React Navigation down its path for old releases.
const { Platform, ReactNativeVersion } = require('react-native');
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
