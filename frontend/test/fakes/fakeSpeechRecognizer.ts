export function createFakeSpeechRecognizer() {
  let sessionOptions = null;

  function emitEnd(errorReason) {
    sessionOptions?.onEnd(errorReason);
    sessionOptions = null;
  }

  return {
    requestPermission: jest.fn(async () => true),
    startSession(options) {
      sessionOptions = options;
      return { stop: () => emitEnd(null), abort: () => (sessionOptions = null) };
    },
    isListening: () => sessionOptions !== null,
    emitResult: (result) => sessionOptions?.onResult(result),
    emitEnd,
  };
}
