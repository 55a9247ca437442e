import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { NoticeBar } from '../ui';

/** Tells the user about watch taps that have no marker. Renders nothing when there are none. */
export function WatchNotice(): ReactNode {
  const { t } = useTranslation();
  const { watch } = useServices();
  const { discardCounts, deliveryProblem } = useStore(watch.store);
  const dismissal = useAction();
  // The Session screen has room for one notice, so the reasons appear one after another.
  const [discardCount] = discardCounts;

  if (deliveryProblem !== null)
    return <NoticeBar tone="keep" message={t(`watch.problem.${deliveryProblem}`)} />;
  if (discardCount === undefined) return null;

  const { reason, count } = discardCount;
  return (
    <NoticeBar
      tone="ng"
      message={dismissal.errorMessage ?? t(`watch.discarded.${reason}`, { count })}
      onDismiss={() => dismissal.run(() => watch.dismissDiscards(reason))}
    />
  );
}
