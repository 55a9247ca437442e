import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { SyncSource } from '../domain/sync';
import { convertFramesToMs, type FrameRate } from '../domain/timecode';
import { useServices } from './useServices';

/**
 * Returns the monotonic time, and renders again at every `intervalMs` counted from `getOriginMs()`.
 * No timer runs on a hidden screen or in the background. Call it in the smallest component that shows time.
 */
function useTicker(intervalMs: number, getOriginMs: () => number): number {
  const { adapters, clock } = useServices();
  const isFocused = useIsFocused();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  const readOriginMs = useEffectEvent(getOriginMs);

  useEffect(() => {
    if (!isFocused) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function handleTick(): void {
      const tickMs = clock.getNowMs();
      setNowMs(tickMs);
      const phaseMs = (((tickMs - readOriginMs()) % intervalMs) + intervalMs) % intervalMs;
      timer = setTimeout(handleTick, Math.ceil(intervalMs - phaseMs));
    }

    function handleForegroundChange(isForeground: boolean): void {
      clearTimeout(timer);
      if (isForeground) handleTick();
    }

    handleForegroundChange(adapters.lifecycle.isForeground());
    const removeListener = adapters.lifecycle.addForegroundListener(handleForegroundChange);
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [adapters, clock, intervalMs, isFocused]);

  return nowMs;
}

/** Returns the time since `sinceMs`, updated each second. */
export function useElapsedMs(sinceMs: number): number {
  return Math.max(0, useTicker(1000, () => sinceMs) - sinceMs);
}

/** Returns the frame that a marker would get now, updated on each frame. */
export function useRunningFrames(source: SyncSource, frameRate: FrameRate): number {
  const { cameraClocks } = useServices();
  const nowMs = useTicker(
    convertFramesToMs(1, frameRate),
    () => cameraClocks.getRefinedSource(source).refMonotonicMs,
  );
  return cameraClocks.getFrames(source, frameRate, nowMs);
}
