import { createContext } from 'react';

import type { Adapters } from '../adapters/types';
import type { Launcher } from '../services/launcher';

export interface AppContextValue {
  adapters: Adapters;
  launcher: Launcher;
}

export const AppContext = createContext<AppContextValue | null>(null);
