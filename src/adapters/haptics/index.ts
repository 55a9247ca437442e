import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticPattern, Haptics } from './types';

interface Pulse {
  iosStyle: ImpactFeedbackStyle;
  androidType: AndroidHaptics;
}

// These Android types exist at every API level, and are quieter than the vibrator's waveforms.
const LIGHT: Pulse = { iosStyle: ImpactFeedbackStyle.Light, androidType: AndroidHaptics.Context_Click };
const MEDIUM: Pulse = { iosStyle: ImpactFeedbackStyle.Medium, androidType: AndroidHaptics.Virtual_Key };
const HEAVY: Pulse = { iosStyle: ImpactFeedbackStyle.Heavy, androidType: AndroidHaptics.Long_Press };

/** Patterns differ in rhythm as well as strength, because many motors have only one strength. */
const PATTERNS: Record<HapticPattern, { pulses: Pulse[]; intervalMs: number }> = {
  OK: { pulses: [MEDIUM], intervalMs: 0 },
  NG: { pulses: [HEAVY, HEAVY], intervalMs: 110 },
  KEEP: { pulses: [LIGHT, LIGHT, LIGHT], intervalMs: 80 },
  rangeStart: { pulses: [LIGHT, HEAVY], intervalMs: 220 },
  rangeEnd: { pulses: [HEAVY, MEDIUM, LIGHT], intervalMs: 160 },
  failure: { pulses: [HEAVY, HEAVY, HEAVY, HEAVY, HEAVY], intervalMs: 90 },
};

function playPulse({ iosStyle, androidType }: Pulse): void {
  const playback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : impactAsync(iosStyle);
  playback.catch(console.warn);
}

export function createDeviceHaptics(): Haptics {
  let nextPulseTimer: ReturnType<typeof setTimeout> | undefined;

  function playPulses([pulse, ...remainingPulses]: Pulse[], intervalMs: number): void {
    if (pulse === undefined) return;
    playPulse(pulse);
    nextPulseTimer = setTimeout(() => playPulses(remainingPulses, intervalMs), intervalMs);
  }

  return {
    playPattern(pattern) {
      // Two overlapping patterns would feel like a third one.
      clearTimeout(nextPulseTimer);
      playPulses(PATTERNS[pattern].pulses, PATTERNS[pattern].intervalMs);
    },
  };
}
