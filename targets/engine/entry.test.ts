import { recordNightWithFaults } from '@/scripts/native/recordNights';
import { runCommand } from '@/scripts/native/runCommand';
import { decodeWatchMessage } from '@/watch/messages';

describe('the shipped bundle in QuickJS, over a night of raw input with a crash', () => {
  let entries;
  let outputs;
  let night;

  beforeAll(() => {
    entries = recordNightWithFaults().entries;
    const input = entries.map(({ event }) => JSON.stringify(event)).join('\n');
    const args = ['--import', 'tsx', require.resolve('@/scripts/native/replayInQuickJs')];
    outputs = runCommand(process.execPath, args, input).trimEnd().split('\n');

    const { body } = JSON.parse(outputs.at(-1)).find(({ type }) => type === 'sendMessage');
    night = decodeWatchMessage(body).message.night;
  });

  test('returns the same effects as Node for every event', () => {
    for (const [index, { effects }] of entries.entries()) {
      expect(outputs[index]).toBe(JSON.stringify(effects));
    }
  });

  test('resumes after the crash, leaving one gap', () => {
    expect(night.epochs.stages).toMatch(/^[wldr]{590,}-{4,6}[wldr]{350,}$/);
  });

  test('plays cues after the crash', () => {
    const relaunch = entries.findLast(({ event }) => event.type === 'launch').event;
    expect(night.cues.at(-1).at).toBeGreaterThan(relaunch.device.wallMs);
  });
});
