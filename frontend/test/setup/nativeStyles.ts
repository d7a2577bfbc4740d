import { readFileSync } from 'node:fs';

// NativeWind registers no components when NODE_ENV is "test", which leaves `className` unresolved.
beforeAll(() => {
  jest.requireActual('react-native-css-interop/dist/runtime/components');
  const { injectData } = jest.requireActual('react-native-css-interop/dist/runtime/native/styles');
  injectData(JSON.parse(readFileSync(process.env.NATIVE_STYLES_PATH, 'utf8')));
});
