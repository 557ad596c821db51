import { spawnSync } from 'node:child_process';

/** Runs `command` and returns its standard output. Throws unless it exits with code 0. */
export function runCommand(command: string, args: readonly string[], input?: string): string {
  const { error, signal, status, stdout, stderr } = spawnSync(command, args, {
    input,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status === 0) return stdout;
  throw new Error(`${command} failed (${status ?? signal ?? error?.message}):\n${stderr ?? ''}`);
}
