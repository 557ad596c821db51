import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { buildWatchBundle, WATCH_BUNDLE_NAME } from '@/plugins/buildWatchBundle';
import { RHYTHMS } from '@/src/domain/rhythms';

import { prebuildCopy } from './prebuildCopy';
import { runCommand } from './runCommand';
import { createTemporaryDirectory } from './temporaryFiles';

const PHONE_TARGET = 'Dreamwick';
/** The Podfile takes this name from the directory of pods.rb. */
const WATCH_TARGET = 'watch';
const ICON_PATH = 'AppIcon.appiconset/App-Icon-1024x1024@1x.png';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

type Dictionary = Record<string, unknown>;

function getUsageDescriptions(infoPlist: Dictionary): Dictionary {
  return Object.fromEntries(
    Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );
}

export function checkAppleProject(): void {
  const projectRoot = createTemporaryDirectory();
  const iosDirectory = path.join(projectRoot, 'ios');
  const watchDirectory = path.join(projectRoot, 'targets', WATCH_TARGET);

  function readPlist(relativePath: string): Dictionary {
    return plist.parse(readFileSync(path.join(iosDirectory, relativePath), 'utf8'));
  }

  function readTarget(name: string) {
    const project = XcodeProject.open(
      path.join(iosDirectory, 'Dreamwick.xcodeproj/project.pbxproj'),
    );
    const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
    assert.ok(PBXNativeTarget.is(target), `target "${name}" is missing`);
    const settings: Dictionary = { ...target.getDefaultConfiguration().props.buildSettings };
    return {
      target,
      settings,
      infoPlist: readPlist(String(settings.INFOPLIST_FILE)),
      entitlements: readPlist(String(settings.CODE_SIGN_ENTITLEMENTS)),
    };
  }

  let phone: ReturnType<typeof readTarget>;
  let watch: ReturnType<typeof readTarget>;

  before(() => {
    prebuildCopy(projectRoot, 'ios');
    phone = readTarget(PHONE_TARGET);
    watch = readTarget(WATCH_TARGET);
  });

  test('the phone app embeds the watch app', () => {
    const embeddedPaths = phone.target.props.buildPhases
      .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));
    assert.deepEqual(embeddedPaths, [`${WATCH_TARGET}.app`]);
  });

  test("the watch app is the phone app's companion", () => {
    const phoneBundleId = phone.settings.PRODUCT_BUNDLE_IDENTIFIER;
    assert.equal(watch.settings.SDKROOT, 'watchos');
    assert.equal(watch.settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, phoneBundleId);
    assert.equal(watch.settings.PRODUCT_BUNDLE_IDENTIFIER, `${phoneBundleId}.watchkitapp`);
  });

  test('both apps have the same name, version and build number', () => {
    const { settings } = watch;
    assert.equal(settings.INFOPLIST_KEY_CFBundleDisplayName, phone.infoPlist.CFBundleDisplayName);
    assert.equal(settings.MARKETING_VERSION, phone.infoPlist.CFBundleShortVersionString);
    assert.equal(String(settings.CURRENT_PROJECT_VERSION), phone.infoPlist.CFBundleVersion);
  });

  test('HealthKit is the only entitlement of either app', () => {
    assert.deepEqual(phone.entitlements, { 'com.apple.developer.healthkit': true });
    assert.deepEqual(watch.entitlements, phone.entitlements);
  });

  test('both apps have the same usage descriptions, for Health and motion only', () => {
    const descriptions = getUsageDescriptions(phone.infoPlist);
    assert.deepEqual(Object.keys(descriptions).sort(), [
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSMotionUsageDescription',
    ]);
    assert.deepEqual(getUsageDescriptions(watch.infoPlist), descriptions);
  });

  test("the phone app's root view is near-black, so that launch does not flash white", () => {
    assert.equal(phone.infoPlist.RCTRootViewBackgroundColor, 0xff0b0b0c);
  });

  test('the phone app has no background mode', () => {
    assert.equal(phone.infoPlist.UIBackgroundModes, undefined);
  });

  test('the watch app has the workout and audio background modes', () => {
    assert.deepEqual(watch.infoPlist.WKBackgroundModes, ['workout-processing']);
    assert.deepEqual(watch.infoPlist.UIBackgroundModes, ['audio']);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    const manifest = readPlist(`${PHONE_TARGET}/PrivacyInfo.xcprivacy`);
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  });

  test('the watch target has the current watch program', async () => {
    const bundle = readFileSync(path.join(watchDirectory, 'generated', WATCH_BUNDLE_NAME), 'utf8');
    assert.ok(
      bundle === (await buildWatchBundle()),
      'the generated bundle differs from a new build',
    );
  });

  test('the watch target has a sound for each rhythm, and no other generated file', () => {
    const fileNames = readdirSync(path.join(watchDirectory, 'generated'));
    assert.deepEqual(
      fileNames.filter((name) => name !== WATCH_BUNDLE_NAME).sort(),
      RHYTHMS.map((rhythm) => `rhythm-${rhythm.toLowerCase()}.wav`),
    );
  });

  test('both apps have an icon without an alpha channel, as the App Store requires', () => {
    const assetCatalogs = [
      path.join(iosDirectory, PHONE_TARGET, 'Images.xcassets'),
      path.join(watchDirectory, 'Assets.xcassets'),
    ];
    for (const catalog of assetCatalogs) {
      const icon = readFileSync(path.join(catalog, ICON_PATH));
      assert.equal(icon[PNG_COLOR_TYPE_OFFSET], PNG_COLOR_TYPE_RGB, `${catalog}: expected RGB`);
    }
  });

  test('autolinking finds the WatchLink module and its launch subscriber', () => {
    const args = [
      '--no',
      '--',
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      'apple',
      '--json',
    ];
    const { modules }: { modules: Dictionary[] } = JSON.parse(runCommand('npx', args));
    const watchLink = modules.find(({ packageName }) => packageName === 'watch-link');
    assert.deepEqual(watchLink?.swiftModuleNames, ['WatchLink']);
    assert.deepEqual(watchLink?.appDelegateSubscribers, ['WatchLinkAppDelegateSubscriber']);
  });
}
