import type { ReactNode } from 'react';

import { FREE_EXPORT_LIMIT } from '../../src/domain/entitlement';
import { useLaunchState } from '../../src/hooks/useServices';
import type { PurchaseOutcome, StoreConnection } from '../billing.fake';
import { setFreeExportsUsed } from '../exportCount';
import { PanelButton, PanelChoice, PanelSection, type ControlsProps } from './controls';

const PAYMENT_SHEET_MS = 1000;

export function BillingControls({ fakes: { billing } }: ControlsProps): ReactNode {
  const launchState = useLaunchState();
  return (
    <PanelSection title="Store">
      <PanelChoice<StoreConnection>
        label="Store connection"
        options={[
          ['online', 'Online'],
          ['slow', 'Slow'],
          ['unreachable', 'Unreachable'],
        ]}
        onChange={billing.setConnection}
      />
      <PanelChoice<PurchaseOutcome>
        label="Purchase"
        options={[
          ['purchased', 'Succeeds'],
          ['cancelled', 'Is cancelled'],
          ['pending', 'Stays pending'],
          ['refused', 'Is refused'],
        ]}
        onChange={(outcome) => billing.setPurchaseOutcome(outcome, PAYMENT_SHEET_MS)}
      />
      <PanelButton label="Approve or renew the purchase" onPress={billing.deliverTransaction} />
      <PanelButton label="Add a purchase to restore" onPress={billing.addRestorableSubscription} />
      <PanelButton label="Let Pro lapse" onPress={billing.lapseSubscription} />
      {launchState.status === 'ready' && (
        <>
          <PanelButton
            label="Use up the free exports"
            onPress={() => setFreeExportsUsed(launchState.services, FREE_EXPORT_LIMIT)}
          />
          <PanelButton
            label="Reset the free exports"
            onPress={() => setFreeExportsUsed(launchState.services, 0)}
          />
        </>
      )}
    </PanelSection>
  );
}
