import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';

const LOW_PERCENT = 20;
const HALF_PERCENT = 60;

interface BatteryBadgeProps {
  percent: number;
  isCharging: boolean;
}

export function BatteryBadge({ percent, isCharging }: BatteryBadgeProps): ReactNode {
  const { t } = useTranslation();
  const levelIcon = percent > HALF_PERCENT ? 'battery-full' : 'battery-half';
  return (
    <Badge
      role="img"
      aria-label={t(isCharging ? 'ble.batteryCharging' : 'ble.battery', { percent })}
      label={`${percent}%`}
      icon={isCharging ? 'battery-charging' : levelIcon}
      tone={percent <= LOW_PERCENT && !isCharging ? 'keep' : 'ok'}
    />
  );
}
