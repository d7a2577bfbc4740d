import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. */
export function KeepAwake(): null {
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
