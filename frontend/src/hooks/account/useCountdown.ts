import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

interface Countdown {
  remainingSec: number;
  restartCountdown(): void;
}

/** Counts from timestamps, because timers stop while the app is in the background. */
export function useCountdown(durationSec: number): Countdown {
  const [startMs, setStartMs] = useState(Date.now);
  const [remainingSec, setRemainingSec] = useState(durationSec);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const elapsedSec = Math.round((Date.now() - startMs) / millisecondsInSecond);
      setRemainingSec(Math.max(0, durationSec - elapsedSec));
    }, millisecondsInSecond);
    return () => clearInterval(intervalId);
  }, [startMs, durationSec]);

  return {
    remainingSec,
    restartCountdown() {
      setStartMs(Date.now());
      setRemainingSec(durationSec);
    },
  };
}
