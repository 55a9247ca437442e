import { useRef, type RefObject } from 'react';
import type { GestureResponderEvent, View } from 'react-native';

import type { MarkerType } from '../domain/markers/types';
import { useServices } from './useServices';

/** The marker buttons, top row first. `MarkerPad` draws them from this table. */
export const PAD_ROWS: MarkerType[][] = [
  ['OK', 'NG'],
  ['KEEP', 'RANGE'],
];

interface ExtraTouches {
  padRef: RefObject<View | null>;
  /** For the root view of the screen. */
  handleTouchStart(event: GestureResponderEvent): void;
}

/**
 * Calls `onTap` for a finger that lands on a marker button while another is on the screen.
 *
 * React Native has one responder, so such a finger presses no button, and Android even sends it to the view
 * under the first finger. Its touch event still bubbles to the root view, where its position is tested.
 */
export function useExtraTouches(onTap: (type: MarkerType, tapMs: number) => void): ExtraTouches {
  const { clock } = useServices();
  const padRef = useRef<View>(null);
  const lastEventKey = useRef('');

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    if (nativeEvent.touches.length <= 1) return;
    const changedTouches = Array.from(nativeEvent.changedTouches);
    // iOS sends fingers that land together to each of their views.
    const eventKey = changedTouches.map((touch) => [touch.identifier, touch.timestamp, touch.pageX]).join();
    if (eventKey === lastEventKey.current) return;
    lastEventKey.current = eventKey;

    for (const { pageX, pageY, timestamp } of changedTouches) {
      const tapMs = clock.getEventTimeMs(timestamp);
      padRef.current?.measure((_x, _y, width, height, padX, padY) => {
        const rowIndex = Math.floor((2 * (pageY - padY)) / height);
        const columnIndex = Math.floor((2 * (pageX - padX)) / width);
        const type = PAD_ROWS[rowIndex]?.[columnIndex];
        if (type !== undefined) onTap(type, tapMs);
      });
    }
  }

  return { padRef, handleTouchStart };
}
