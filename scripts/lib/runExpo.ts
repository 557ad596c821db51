import { spawnSync } from 'node:child_process';

/** Without these, the Expo CLI contacts its API and downloads DevTools even with `--offline`. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI with no network access and returns its exit code. */
export function runExpo(args: readonly string[]): number {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
  return status ?? 1;
}
