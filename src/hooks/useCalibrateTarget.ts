import { useContext } from 'react';

import { CalibrateContext, type CalibrateTarget } from '../contexts/CalibrateContext';

/** Returns the camera that the Calibrate screen is open for. For its tabs. */
export function useCalibrateTarget(): CalibrateTarget {
  const target = useContext(CalibrateContext);
  if (target === null) throw new Error('CalibrateContext has no provider');
  return target;
}
