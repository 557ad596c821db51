import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. */
export function KeepAwake() {
  // Releasing a lock that the system never granted would otherwise reject.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
