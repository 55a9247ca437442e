import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { getCalibrateHref } from '../../components/calibrate/calibrateHref';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';

/** Serves the Calibrate URL that names no tab. */
export function InitialTabRedirect(): ReactNode {
  const { session, camera } = useCalibrateTarget();
  return <Redirect href={getCalibrateHref(session.id, camera)} />;
}
