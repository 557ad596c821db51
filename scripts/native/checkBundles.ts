import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { runExpo } from '@/scripts/lib/runExpo';

import { createTemporaryDirectory } from './temporaryFiles';

const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts)\//;
/** Importing a whole font family instead of single weights would exceed this. */
const MAX_ASSET_BYTES = 6_000_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

export function checkBundles(): void {
  const outputDirectory = createTemporaryDirectory();

  function readJson<Value>(relativePath: string): Value {
    return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
  }

  function readExport(platform: string): { sources: string[]; assetBytes: number } {
    const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
    const sizes = assets.map((asset) => statSync(path.join(outputDirectory, asset.path)).size);
    return {
      sources: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
      assetBytes: sizes.reduce((sum, size) => sum + size, 0),
    };
  }

  before(() => {
    const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    const args = ['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory];
    assert.equal(runExpo(args), 0, 'expo export failed');
  });

  for (const platform of PLATFORMS) {
    describe(platform, () => {
      test('contains the real watch link', () => {
        assert.ok(readExport(platform).sources.includes('/link/apple/appleTransport.ts'));
      });

      test('contains nothing from dev/, e2e/ or scripts/', () => {
        const { sources } = readExport(platform);
        assert.deepEqual(
          sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
          [],
        );
      });

      test(`has at most ${MAX_ASSET_BYTES} bytes of assets`, () => {
        const { assetBytes } = readExport(platform);
        assert.ok(assetBytes <= MAX_ASSET_BYTES, `assetBytes is ${assetBytes}`);
      });
    });
  }
}
