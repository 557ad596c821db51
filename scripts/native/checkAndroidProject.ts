import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { prebuildCopy } from './prebuildCopy';
import { runCommand } from './runCommand';
import { createTemporaryDirectory } from './temporaryFiles';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

function listLibraryManifests(): string[] {
  const packages: { path: string }[] = JSON.parse(runCommand('npm', ['query', '.prod']));
  return packages
    .map((npmPackage) => path.join(npmPackage.path, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges permissions as Gradle does. `manifestPaths` is in order of increasing priority. */
async function mergePermissions(manifestPaths: readonly string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

export function checkAndroidProject(): void {
  const projectRoot = createTemporaryDirectory();

  function getManifestPath(sourceSet: string): string {
    return path.join(projectRoot, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  }

  function getPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
    const appManifests = [getManifestPath('main'), getManifestPath(buildType)];
    return mergePermissions([...listLibraryManifests(), ...appManifests]);
  }

  async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
    return getMainApplicationOrThrow(await readAndroidManifestAsync(getManifestPath('main')));
  }

  before(() => prebuildCopy(projectRoot, 'android'));

  test('a release build has exactly the expected permissions, without INTERNET', async () => {
    assert.deepEqual(await getPermissions('release'), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    assert.ok((await getPermissions('debug')).includes('android.permission.INTERNET'));
  });

  test('cloud backup is off', async () => {
    assert.equal((await readApplication()).$['android:allowBackup'], 'false');
  });

  test('the app declares no background service', async () => {
    assert.deepEqual((await readApplication()).service ?? [], []);
  });

  test('the splash screen and the window are near-black, so that launch does not flash white', () => {
    const colors = readFileSync(
      path.join(projectRoot, 'android/app/src/main/res/values/colors.xml'),
      'utf8',
    );
    assert.match(colors, /"splashscreen_background">#0b0b0c</);
    assert.match(colors, /"activityBackground">#0b0b0c</);
  });

  test("AsyncStorage's limit is 256 MB", () => {
    const properties = readFileSync(path.join(projectRoot, 'android/gradle.properties'), 'utf8');
    assert.match(properties, /^AsyncStorage_db_size_in_MB=256$/m);
  });
}
