// Stand-ins for the native halves of libraries. Everything above them is the app's real phone code.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-quick-crypto', () => ({ ...require('node:crypto'), Buffer, install() {} }));

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    entries,
    ACCESSIBLE: {},
    ACCESS_CONTROL: {},
    STORAGE_TYPE: {},
    getSupportedBiometryType: async () => null,
    getGenericPassword: jest.fn(async ({ service }) => entries.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
    resetGenericPassword: jest.fn(async ({ service }) => entries.delete(service)),
  };
});

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: {},
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({})) }));
jest.mock('react-native-camera-kit', () => ({
  __esModule: true,
  default: {},
  Camera: 'Camera',
  CameraType: {},
}));
require('react-native').NativeModules.RNCameraKitModule = {
  requestDeviceCameraAuthorization: jest.fn(async () => true),
};
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn((_found, failed) => failed({ code: 1, PERMISSION_DENIED: 1 })),
}));

// React Native has a FileReader, and Node does not.
globalThis.FileReader = class {
  async readAsDataURL(blob) {
    this.result = `data:${blob.type};base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
};
