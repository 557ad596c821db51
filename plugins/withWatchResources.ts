import { copyFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

import { buildWatchBundle, WATCH_BUNDLE_NAME } from './buildWatchBundle';

async function copySounds(sourceDirectory: string, outputDirectory: string): Promise<void> {
  const soundNames = (await readdir(sourceDirectory)).filter((name) => name.endsWith('.wav'));
  for (const name of soundNames) {
    await copyFile(path.join(sourceDirectory, name), path.join(outputDirectory, name));
  }
}

/** Writes the watch program and the rhythm sounds to a directory that the watch target bundles. */
const withWatchResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(projectRoot, 'targets/watch/generated');
      await rm(outputDirectory, { recursive: true, force: true });
      await mkdir(outputDirectory);
      await copySounds(path.join(projectRoot, 'assets/sounds'), outputDirectory);
      await writeFile(path.join(outputDirectory, WATCH_BUNDLE_NAME), await buildWatchBundle());
      return modConfig;
    },
  ]);

export default withWatchResources;
