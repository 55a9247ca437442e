import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui';

interface WatchNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Tells the user about watch taps that have no marker. Renders nothing when there are none. */
export function WatchNotice({ style }: WatchNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { watch } = useServices();
  const { discardCounts, deliveryProblem } = useStore(watch.store);
  const dismissal = useAction();

  if (deliveryProblem !== null)
    return <Banner icon="watch-outline" message={t(`watch.problem.${deliveryProblem}`)} style={style} />;
  if (discardCounts.length === 0) return null;

  const lines = discardCounts.map(({ reason, count }) => t(`watch.discarded.${reason}`, { count }));
  if (dismissal.errorMessage !== null) lines.push(dismissal.errorMessage);
  return (
    <Banner
      tone="ng"
      icon="watch-outline"
      message={lines.join('\n')}
      onDismiss={() => dismissal.run(watch.dismissDiscards)}
      style={style}
    />
  );
}
