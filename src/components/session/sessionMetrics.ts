import type { Layout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';

/** Below this window height, two clocks need tighter spacing to leave room for the buttons. */
const DUAL_DENSE_MAX_HEIGHT = 780;
const WIDE_DENSE_MAX_HEIGHT = 680;

/** Sizes that depend on the window and the camera mode alone, so the marker buttons never move. */
export interface SessionMetrics {
  arrangement: 'stack' | 'landscape' | 'columns';
  isDense: boolean;
  gap: number;
  maxClockFontSize: number;
  /** In the 'stack' arrangement. Elsewhere the buttons fill their column. */
  buttonHeight: number;
  minButtonHeight: number;
}

export function getSessionMetrics(layout: Layout, isDual: boolean): SessionMetrics {
  const { width, height, isCompact, isLandscape, isWide } = layout;
  const dense = { isDense: true, gap: 6, minButtonHeight: 72 };
  const regular = { isDense: false, gap: SPACING.md, minButtonHeight: 96 };
  if (isLandscape) {
    return {
      ...dense,
      arrangement: 'landscape',
      gap: SPACING.sm,
      maxClockFontSize: isDual ? 28 : 56,
      buttonHeight: 72,
    };
  }
  if (isWide) {
    const arrangement = width > height ? 'columns' : 'stack';
    const maxClockFontSize = Math.round(height / (isDual ? 16 : 8));
    const spacing = isDual && height <= WIDE_DENSE_MAX_HEIGHT ? { ...dense, gap: SPACING.sm } : regular;
    return { ...spacing, arrangement, maxClockFontSize, buttonHeight: Math.round(height / 7) };
  }
  if (isCompact) {
    return {
      ...dense,
      arrangement: 'stack',
      maxClockFontSize: isDual ? 26 : 44,
      buttonHeight: isDual ? 76 : 96,
    };
  }
  if (isDual && height <= DUAL_DENSE_MAX_HEIGHT) {
    return { ...dense, arrangement: 'stack', gap: SPACING.sm, maxClockFontSize: 30, buttonHeight: 96 };
  }
  return {
    ...regular,
    arrangement: 'stack',
    maxClockFontSize: isDual ? 37 : 56,
    buttonHeight: isDual ? 108 : 128,
  };
}
