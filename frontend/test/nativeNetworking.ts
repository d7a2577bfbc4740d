// Installs the networking globals of a device, over mocks of their native modules. Import this file
// before axios, which selects its adapter when it loads. jest-expo already installs Expo's `fetch`.

const requireClass = (path) => jest.requireActual(`react-native/Libraries/${path}`).default;

global.XMLHttpRequest = requireClass('Network/XMLHttpRequest');
global.WebSocket = requireClass('WebSocket/WebSocket');
global.FormData = requireClass('Network/FormData');
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);

const { AbortController, AbortSignal } = jest.requireActual(
  'abort-controller/dist/abort-controller',
);
Object.assign(global, { AbortController, AbortSignal });
jest.requireActual('expo/src/winter/AbortSignal').installAbortSignalPatch(AbortSignal);
