import type { Device } from '../src/adapters/device/types';
import type { HapticPattern, Haptics } from '../src/adapters/haptics/types';
import type { KeepAwake } from '../src/adapters/keepAwake/types';
import type { Lifecycle } from '../src/adapters/lifecycle/types';

export type DeviceFacts = Omit<Device, 'openSystemSettings'>;

export interface FakeDevice extends Device {
  getSettingsOpenCount(): number;
}

export interface FakeHaptics extends Haptics {
  playedPatterns: HapticPattern[];
}

export interface FakeKeepAwake extends KeepAwake {
  isKeptAwake(): boolean;
}

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeDevice(facts: DeviceFacts): FakeDevice {
  let settingsOpenCount = 0;
  return {
    ...facts,
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, playPattern: (pattern) => void playedPatterns.push(pattern) };
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isKeptAwake = false;
  return {
    setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
    },
    isKeptAwake: () => isKeptAwake,
  };
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      for (const listener of [...listeners]) listener(value);
    },
  };
}
