import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'dreamwick-'));
process.once('exit', () => rmSync(rootDirectory, { recursive: true, force: true }));

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  return mkdtempSync(rootDirectory + path.sep);
}

/** Writes `text` to a file that is deleted when the process exits, and returns its path. */
export function writeTemporaryFile(text: string): string {
  const filePath = path.join(createTemporaryDirectory(), 'file');
  writeFileSync(filePath, text);
  return filePath;
}
