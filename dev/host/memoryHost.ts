import type {
  DeviceState,
  WatchEffect,
  WatchEventPayload,
  WatchProgram,
  WatchScreen,
} from '@/watch/hostProtocol';

export type FileEffect = Extract<WatchEffect, { name: string }>;

interface MemoryHostOptions {
  /** Called at each launch, for example `() => createWatchProgram(createTrainedEstimator)`. */
  createProgram(): WatchProgram;
  getDevice(): DeviceState;
  files?: Record<string, string>;
  /** Called after each effect that the host applies. It must not dispatch an event synchronously. */
  onEffect?(effect: WatchEffect): void;
  /** Returning false fails the write. */
  canWrite?(effect: FileEffect): boolean;
}

/** Runs a watch program and applies its effects to memory, as hostProtocol.ts specifies. */
export class MemoryHost {
  readonly files: Record<string, string>;
  screen: WatchScreen = { id: 'blank', isDimmed: false, lines: [], buttons: [] };
  areSensorsRunning = false;
  private program: WatchProgram | null = null;

  constructor(private readonly options: MemoryHostOptions) {
    this.files = { ...options.files };
  }

  /** Starts a new program from the saved files. Call it again to simulate a crash. */
  launchProgram(): void {
    this.program = this.options.createProgram();
    this.areSensorsRunning = false;
    this.dispatchEvent({ type: 'launch', files: { ...this.files } });
  }

  dispatchEvent(payload: WatchEventPayload): void {
    if (!this.program) throw new Error('dispatchEvent was called before launchProgram');

    let failedName: string | null = null;
    for (const effect of this.program({ ...payload, device: { ...this.options.getDevice() } })) {
      const isFileEffect = 'name' in effect;
      if (failedName !== null && (isFileEffect || effect.type === 'sendMessage')) continue;

      if (isFileEffect && this.options.canWrite?.(effect) === false) failedName = effect.name;
      else this.applyEffect(effect);
    }
    if (failedName !== null) this.dispatchEvent({ type: 'fileFailure', name: failedName });
  }

  /** Presses the button with `label` for as long as it requires. Throws if it is not on screen. */
  pressButton(label: string, randomId: string): void {
    const button = this.screen.buttons.find((candidate) => candidate.label === label);
    if (!button) throw new Error(`screen "${this.screen.id}" has no button with label "${label}"`);
    this.dispatchEvent({ type: 'press', buttonId: button.id, heldMs: button.holdMs, randomId });
  }

  private applyEffect(effect: WatchEffect): void {
    switch (effect.type) {
      case 'appendFile':
        this.files[effect.name] = (this.files[effect.name] ?? '') + effect.text;
        break;
      case 'replaceFile':
        this.files[effect.name] = effect.text;
        break;
      case 'deleteFile':
        delete this.files[effect.name];
        break;
      case 'startSensors':
      case 'stopSensors':
        this.areSensorsRunning = effect.type === 'startSensors';
        break;
      case 'showScreen':
        this.screen = effect.screen;
        break;
    }
    this.options.onEffect?.(effect);
  }
}
