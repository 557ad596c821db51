import { DEFAULT_DEVICE } from '@/dev/host/defaults';
import { MemoryHost } from '@/dev/host/memoryHost';
import type {
  DeviceState,
  WatchEffect,
  WatchEvent,
  WatchEventPayload,
  WatchProgram,
} from '@/watch/hostProtocol';
import { createWatchProgram } from '@/watch/program';
import { createTrainedEstimator } from '@/watch/staging/trainedEstimator';

/** One event that the watch program handled in Node, and the host's state around it. */
export interface TranscriptEntry {
  event: WatchEvent;
  effects: WatchEffect[];
  /** `effects`, without those that failed or were skipped after a failure. */
  appliedEffects: WatchEffect[];
  isStorageFailing: boolean;
}

export interface Transcript {
  entries: TranscriptEntry[];
  finalFiles: Record<string, string>;
}

/** Drives the watch program in Node and records what other engines and hosts must reproduce. */
export class TranscriptRecorder {
  readonly device: DeviceState = { ...DEFAULT_DEVICE };
  readonly entries: TranscriptEntry[] = [];
  private isStorageFailing = false;

  readonly host = new MemoryHost({
    createProgram: () => this.createRecordingProgram(),
    getDevice: () => this.device,
    canWrite: () => !this.isStorageFailing,
    onEffect: (effect) => this.entries.at(-1)?.appliedEffects.push(effect),
  });

  dispatchWithFailingStorage(payload: WatchEventPayload): void {
    this.isStorageFailing = true;
    this.host.dispatchEvent(payload);
    this.isStorageFailing = false;
  }

  private createRecordingProgram(): WatchProgram {
    const runProgram = createWatchProgram(createTrainedEstimator);
    return (event) => {
      const effects = runProgram(event);
      const { isStorageFailing } = this;
      this.entries.push({ event, effects, appliedEffects: [], isStorageFailing });
      return effects;
    };
  }
}
