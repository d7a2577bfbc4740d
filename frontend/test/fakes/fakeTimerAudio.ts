export function createFakeTimerAudio() {
  const muteListeners = new Set();
  let isMuted = false;

  return {
    startSession: () => ({ update: () => undefined, stop: () => undefined }),
    playBell: jest.fn(async () => undefined),
    subscribeToMuteState(listener) {
      muteListeners.add(listener);
      listener(isMuted);
      return () => void muteListeners.delete(listener);
    },
    setMuted(nextIsMuted) {
      isMuted = nextIsMuted;
      muteListeners.forEach((listener) => listener(isMuted));
    },
  };
}
