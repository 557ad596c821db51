import { createAudioPlayer } from 'expo-audio';
import { createStore } from 'zustand/vanilla';

import { RHYTHM_SOUNDS } from '@/assets/sounds';
import type { WatchHaptic } from '@/src/domain/rhythms';
import { SECOND_MS } from '@/src/domain/time';
import type { Pulse, WatchEffect } from '@/watch/hostProtocol';

const PULSE_MS = 110;
const TONE_FREQUENCY_HZ = 150;
const TONE_GAINS: Record<WatchHaptic, number> = {
  click: 0.15,
  start: 0.3,
  directionUp: 0.35,
  notification: 0.45,
};

/** Plays the watch's haptics in real time, as a flash and a low tone, and plays its sounds. */
export class PulsePlayer {
  readonly state = createStore(() => ({ isPulsing: false }));
  private readonly timeouts = new Set<ReturnType<typeof setTimeout>>();
  private audioContext: AudioContext | null = null;

  isPlaying(): boolean {
    return this.timeouts.size > 0;
  }

  /** Replaces pending playback: a jump in time can emit several cues at one real instant. */
  playPulses(pulses: readonly Pulse[]): void {
    this.stopPlayback();
    for (const { offsetMs, haptic } of pulses) {
      this.scheduleCallback(offsetMs, () => {
        this.state.setState({ isPulsing: true });
        this.playTone(TONE_GAINS[haptic]);
      });
      this.scheduleCallback(offsetMs + PULSE_MS, () => this.state.setState({ isPulsing: false }));
    }
  }

  playSound({ rhythm, offsetMs, volume }: Extract<WatchEffect, { type: 'playSound' }>): void {
    this.scheduleCallback(offsetMs, () => {
      const player = createAudioPlayer(RHYTHM_SOUNDS[rhythm]);
      player.volume = volume;
      player.play();
    });
  }

  stopPlayback(): void {
    this.timeouts.forEach((timeout) => clearTimeout(timeout));
    this.timeouts.clear();
    this.state.setState({ isPulsing: false });
  }

  private scheduleCallback(delayMs: number, callback: () => void): void {
    const timeout = setTimeout(() => {
      this.timeouts.delete(timeout);
      callback();
    }, delayMs);
    this.timeouts.add(timeout);
  }

  private playTone(gain: number): void {
    const context = (this.audioContext ??= new AudioContext());
    const endTime = context.currentTime + PULSE_MS / SECOND_MS;
    const oscillator = new OscillatorNode(context, {
      frequency: TONE_FREQUENCY_HZ,
      type: 'triangle',
    });
    const envelope = new GainNode(context);
    envelope.gain.setValueAtTime(gain, context.currentTime).linearRampToValueAtTime(0, endTime);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start();
    oscillator.stop(endTime);
  }
}
