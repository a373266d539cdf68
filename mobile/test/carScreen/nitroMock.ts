// Replaces only the native half of react-native-auto-play, so that its TypeScript half checks and converts each call.
const createListenerMock = () => jest.fn(() => jest.fn())
const createAsyncMock = () => jest.fn(async () => undefined)

export const hybridObjects = {
  AutoPlay: {
    isConnected: jest.fn(() => true),
    addListener: createListenerMock(),
    addListenerRenderState: createListenerMock(),
    addListenerVoiceInput: createListenerMock(),
    addSafeAreaInsetsListener: createListenerMock(),
    setRootTemplate: createAsyncMock(),
    pushTemplate: createAsyncMock(),
    popToRootTemplate: createAsyncMock(),
    setTemplateHeaderActions: createAsyncMock(),
  },
  MapTemplate: {
    createMapTemplate: jest.fn(),
    showTripSelector: jest.fn(),
    hideTripSelector: jest.fn(),
    startNavigation: jest.fn(),
    stopNavigation: jest.fn(),
    updateManeuvers: jest.fn(),
    updateTravelEstimates: jest.fn(),
  },
  ListTemplate: { createListTemplate: jest.fn() },
  SearchTemplate: { createSearchTemplate: jest.fn(), updateSearchResults: createAsyncMock() },
  MessageTemplate: { createMessageTemplate: jest.fn() },
}

export const NitroModules = { createHybridObject: (name) => hybridObjects[name] ?? { addListener: jest.fn() } }
