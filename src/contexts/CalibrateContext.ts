import { createContext } from 'react';

import type { Camera, LiveSession } from '../domain/sessions/types';

export interface CalibrateTarget {
  session: LiveSession;
  camera: Camera;
  /** False while another session is recording. LTC and Bluetooth listen for the active session only. */
  isActiveSession: boolean;
}

export const CalibrateContext = createContext<CalibrateTarget | null>(null);
