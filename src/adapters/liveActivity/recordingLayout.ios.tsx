import { HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { LiveActivityContent } from './types';

/**
 * The `widget` directive makes Babel replace this function with its source text, which the widget extension
 * evaluates with only @expo/ui's names in scope. It can use no other import, no module constant (so the dark
 * palette is repeated here) and no syntax that needs a Babel helper, such as spread.
 */
export function renderRecordingLayout(content: LiveActivityContent): LiveActivityLayout {
  'widget';
  const colors = {
    page: '#0a0b14',
    text: '#e2e8f0',
    secondary: '#94a3b8',
    recording: '#f87171',
    recordingTint: '#301b23',
  };
  const markerStyles = {
    OK: { symbol: 'checkmark.circle.fill', color: '#34d399' },
    NG: { symbol: 'xmark.circle.fill', color: '#f87171' },
    KEEP: { symbol: 'star.fill', color: '#fbbf24' },
    RANGE: { symbol: 'arrow.left.arrow.right', color: '#38bdf8' },
  } as const;
  // The timer stops at `upper`. It starts below 24 h, and an activity lasts at most 8 h.
  const timerInterval = {
    lower: new Date(content.timecodeOriginAt),
    upper: new Date(content.timecodeOriginAt + 32 * 3_600_000),
  };

  function renderLabel(text: string, size: number, color: string): ReactNode {
    return (
      <Text modifiers={[font({ size, weight: 'semibold' }), foregroundStyle(color), lineLimit(1)]}>
        {text}
      </Text>
    );
  }

  function renderTimecode(size: number, alignment: 'leading' | 'trailing'): ReactNode {
    return (
      <Text
        timerInterval={timerInterval}
        countsDown={false}
        modifiers={[
          font({ size, weight: 'bold', design: 'monospaced' }),
          foregroundStyle(colors.text),
          multilineTextAlignment(alignment),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      />
    );
  }

  function renderLastMarker(): ReactNode {
    if (!content.lastMarker) return null;
    const style = markerStyles[content.lastMarker.type];
    return (
      <HStack spacing={6} modifiers={[layoutPriority(1)]}>
        <Image systemName={style.symbol} size={13} color={style.color} />
        {renderLabel(content.lastMarker.type, 13, style.color)}
        <Text
          modifiers={[font({ size: 13, weight: 'bold', design: 'monospaced' }), foregroundStyle(colors.text)]}
        >
          {content.lastMarker.timecode}
        </Text>
      </HStack>
    );
  }

  const logoGradient = background(
    {
      type: 'linearGradient',
      colors: ['#6366f1', '#8b5cf6'],
      startPoint: { x: 0, y: 0 },
      endPoint: { x: 1, y: 1 },
    },
    shapes.roundedRectangle({ cornerRadius: 6 }),
  );
  const logo = (
    <ZStack modifiers={[frame({ width: 22, height: 22 }), logoGradient]}>
      <Image systemName="circle" size={15} color="#ffffff" />
      <Image systemName="shield.fill" size={7} color="#ffffff" />
    </ZStack>
  );
  const recordingDot = <Image systemName="circle.fill" size={10} color={colors.recording} />;
  const stateBadge = (
    <HStack
      spacing={6}
      modifiers={[
        padding({ horizontal: 10, vertical: 5 }),
        background(colors.recordingTint, shapes.capsule()),
        layoutPriority(1),
      ]}
    >
      {recordingDot}
      {renderLabel(content.stateLabel, 12, colors.recording)}
    </HStack>
  );
  const title = renderLabel(content.title, 14, colors.text);
  const clockRow = (
    <HStack spacing={10}>
      {content.cameraLabel ? renderLabel(content.cameraLabel, 17, colors.secondary) : null}
      {renderTimecode(40, 'leading')}
    </HStack>
  );
  const markerRow = (
    <HStack>
      {renderLastMarker()}
      <Spacer />
      {renderLabel(content.markerCountLabel, 13, colors.secondary)}
    </HStack>
  );

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={4}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.page)]}
      >
        <HStack spacing={10}>
          {logo}
          {title}
          <Spacer />
          {stateBadge}
        </HStack>
        {clockRow}
        {markerRow}
      </VStack>
    ),
    // The watch's Smart Stack and CarPlay.
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.page)]}
      >
        <HStack spacing={6}>
          {recordingDot}
          {title}
        </HStack>
        {renderTimecode(26, 'leading')}
      </VStack>
    ),
    compactLeading: recordingDot,
    // A timer text takes all the width that it is offered.
    compactTrailing: <HStack modifiers={[frame({ width: 66 })]}>{renderTimecode(13, 'trailing')}</HStack>,
    minimal: recordingDot,
    expandedLeading: <HStack modifiers={[padding({ leading: 8, top: 2 })]}>{logo}</HStack>,
    expandedTrailing: stateBadge,
    expandedBottom: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ horizontal: 8 })]}>
        {title}
        {clockRow}
        {markerRow}
      </VStack>
    ),
  };
}
