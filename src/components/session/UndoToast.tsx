import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ToastContainer from 'react-native-toast-notifications';

import { formatTimecode, type FrameRate } from '../../domain/timecode';
import type { Action } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { MarkingAction } from '../../stores/markingStore';
import { CONTROL_MAX_FONT_SCALE, RADII, SPACING } from '../../theme';
import { MARKER_APPEARANCE } from '../markers/markerAppearance';
import { Button, Icon, Text } from '../ui';

const TOAST_DURATION_MS = 5000;
const ANIMATION_DURATION_MS = 120;

interface UndoToastProps {
  markingAction: MarkingAction;
  frameRate: FrameRate;
  action: Action;
}

function ToastContent({ markingAction, frameRate, action }: UndoToastProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { marking } = useServices();
  const [marker] = markingAction.markers;
  const { startFrames, endFrames } = marker.positions[0];
  const isRangeEnd = markingAction.kind === 'rangeEnded';
  const timecode = formatTimecode(isRangeEnd ? (endFrames ?? startFrames) : startFrames, frameRate);
  const { icon, tone } = MARKER_APPEARANCE[marker.type];
  const rangeKey = isRangeEnd ? 'session.rangeEnded' : 'session.rangeStarted';
  const description = t(marker.type === 'RANGE' ? rangeKey : 'session.marked', {
    type: marker.type,
    timecode,
  });
  useAnnouncement(description);

  function handleAddNote(): void {
    marking.dismissAction(markingAction);
    router.navigate(`/markers/${marker.id}?focus=note`);
  }

  return (
    <View style={[styles.toast, { backgroundColor: colors.control, borderColor: colors[tone].border }]}>
      <Icon name={icon} tone={tone} />
      <Text
        aria-label={description}
        variant="monoSmall"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.timecode}
      >
        {timecode}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('session.addNote')}
        onPress={handleAddNote}
        style={styles.button}
      />
      <Button
        variant="text"
        size="small"
        label={t('session.undo')}
        onPress={() => action.run(() => marking.undoAction(markingAction))}
        style={styles.button}
      />
    </View>
  );
}

/** Give it the action's `tapId` as its key: the library stacks toasts, so each one gets its own container. */
export function UndoToast({
  isMotionReduced,
  ...props
}: UndoToastProps & { isMotionReduced: boolean }): ReactNode {
  const { clock, marking } = useServices();
  const containerRef = useRef<ToastContainer>(null);

  const showToast = useEffectEvent(() => {
    const { markingAction } = props;
    const remainingMs = markingAction.committedMs + TOAST_DURATION_MS - clock.getNowMs();
    if (remainingMs <= 0) return marking.dismissAction(markingAction);
    containerRef.current?.show('', {
      duration: remainingMs,
      onClose: () => marking.dismissAction(markingAction),
    });
  });

  useEffect(() => {
    showToast();
  }, []);

  return (
    <View style={styles.area}>
      <ToastContainer
        ref={containerRef}
        offset={0}
        swipeEnabled={false}
        animationDuration={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
        renderToast={() => <ToastContent {...props} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The transform makes this view the containing block, whichever positioning the library uses.
  area: { height: 52, transform: [{ translateY: 0 }], pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.lg,
    borderWidth: 1,
  },
  timecode: { flex: 1, marginLeft: 6 },
  button: { paddingHorizontal: SPACING.sm },
});
