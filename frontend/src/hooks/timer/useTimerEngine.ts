import { useServices } from '@/services/servicesContext';
import { createTimerEngine, type TimerEngine } from '@/services/timer/timerEngine';
import type { TimerAudio } from '@/services/types/timerAudio';

// Not React state: Android can destroy the activity, and so the React tree, during a run.
const engineByAudio = new WeakMap<TimerAudio, TimerEngine>();

function getTimerEngine(audio: TimerAudio): TimerEngine {
  const engine = engineByAudio.get(audio) ?? createTimerEngine(audio);
  engineByAudio.set(audio, engine);
  return engine;
}

export function useTimerEngine(): TimerEngine {
  return getTimerEngine(useServices().timerAudio);
}
