import { NativeModules } from 'react-native'

jest.mock('@maplibre/maplibre-react-native', () => ({}))
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: require('../fakes/createSqlJsConnection').createSqlJsConnection }))
jest.mock('react-native-nitro-modules', () => require('../carScreen/nitroMock'))

/** Completes the native halves that jest-expo mocks, as on a subscriber's iPhone in flight mode. */
export const installNativeModules = () => {
  NativeModules.TcpSockets = { addListener: jest.fn(), removeListeners: jest.fn() }
  Object.assign(NativeModules.RNCNetInfo, {
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'none', isConnected: false }),
  })
  Object.assign(globalThis.expo.modules, {
    ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {} },
    ExpoIap: {
      initConnection: async () => true,
      getActiveSubscriptions: async () => [{ productId: 'carvalue.yearly', isActive: true }],
      getPendingTransactionsIOS: async () => [],
    },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }) },
    ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoWidgets: {
      Widget: class {
        updateTimeline() {}
      },
    },
  })
}
