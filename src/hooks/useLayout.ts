import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_WIDTH = 359;
const COMPACT_MAX_HEIGHT = 639;
const SHORT_MAX_HEIGHT = 700;
const WIDE_MIN_WIDTH = 700;
const WIDE_MIN_HEIGHT = 500;

export interface Layout {
  width: number;
  height: number;
  fontScale: number;
  /** A small phone or a narrow split view, in portrait. */
  isCompact: boolean;
  /** A phone in landscape. */
  isLandscape: boolean;
  /** A tablet window with room for two columns, in either orientation. */
  isWide: boolean;
  /** A phone with little height: a compact one, a low one, or any in landscape. */
  isShort: boolean;
}

/** Classifies the window. A tall phone in portrait has no flag set. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_MIN_WIDTH && height >= WIDE_MIN_HEIGHT;
  const isLandscape = !isWide && width > height;
  const isCompact = !isWide && !isLandscape && (width <= COMPACT_MAX_WIDTH || height <= COMPACT_MAX_HEIGHT);
  const isShort = isCompact || isLandscape || (!isWide && height <= SHORT_MAX_HEIGHT);
  return { width, height, fontScale, isCompact, isLandscape, isWide, isShort };
}
