import { useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

import { useServices } from './useServices';

/** The `onPress` of a touch can follow its `onPressOut` by this much. */
const PRESS_AFTER_RELEASE_MS = 250;

/** Larger than any screen. A finger that left the button and came back would fire `onPressIn` again. */
const PRESS_RETENTION_OFFSET = 10_000;

type TouchDownProps = Pick<PressableProps, 'onPressIn' | 'onPressOut' | 'onPress' | 'pressRetentionOffset'>;

/**
 * Returns props for a control that calls `onTap` once per tap, with the monotonic time of the touch-down
 * and the number of fingers on the screen. A finger fires `onPressIn` and later `onPress`; a screen reader
 * fires `onPress` alone.
 */
export function useTouchDown(onTap: (tapMs: number, touchCount: number) => void): TouchDownProps {
  const { clock } = useServices();
  const touchEndMs = useRef(-Infinity);

  function reportTap(event: GestureResponderEvent | undefined): void {
    onTap(clock.getEventTimeMs(event?.nativeEvent?.timestamp), event?.nativeEvent?.touches?.length ?? 0);
  }

  return {
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    onPressIn(event) {
      touchEndMs.current = Infinity;
      reportTap(event);
    },
    onPressOut() {
      touchEndMs.current = clock.getNowMs() + PRESS_AFTER_RELEASE_MS;
    },
    onPress(event) {
      if (clock.getNowMs() > touchEndMs.current) reportTap(event);
    },
  };
}
