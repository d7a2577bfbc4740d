import { EventEmitter } from 'node:events';

/** A test emits the native `result`, `error` and `end` events here. */
export const nativeEvents = new EventEmitter();

// As in the native module, events arrive after the call returns, and `abort` reports an error.
export const ExpoSpeechRecognitionModule = {
  requestPermissionsAsync: jest.fn(),
  setCategoryIOS: jest.fn(),
  start: jest.fn(),
  stop() {
    queueMicrotask(() => nativeEvents.emit('end', null));
  },
  abort() {
    queueMicrotask(() => {
      nativeEvents.emit('error', { error: 'aborted' });
      nativeEvents.emit('end', null);
    });
  },
  addListener(eventName, listener) {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  },
};
