// Lets Expo load the TypeScript plugins below.
import 'tsx/cjs';

import type { ConfigContext } from 'expo/config';

/** Adds this project's own plugins to app.json. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  return {
    ...config,
    plugins: [
      // Mods run in reverse order, so this must be first to undo expo-notifications' entitlement.
      './plugins/withoutPushEntitlement.ts',
      './plugins/withOfflineAndroidRelease.ts',
      './plugins/withAndroidStorageLimit.ts',
      './plugins/withAndroidAccentColor.ts',
      './plugins/withWatchResources.ts',
      ...(config.plugins ?? []),
    ],
  };
}
