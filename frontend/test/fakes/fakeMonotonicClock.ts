/**
 * Makes `performance.now` follow `jest.setSystemTime`, which then passes time without running
 * timers. Returns a function that sets only the system clock by `changeSec`. Requires fake timers.
 */
export function installFakeMonotonicClock() {
  let originMs = Date.now() - performance.now();
  performance.now = () => Date.now() - originMs;

  return function shiftSystemTime(changeSec) {
    originMs += changeSec * 1000;
    jest.setSystemTime(Date.now() + changeSec * 1000);
  };
}
