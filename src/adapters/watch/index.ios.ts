import { Platform } from 'react-native';
import * as watchConnectivity from 'react-native-watch-connectivity';

import { createConnectivityWatchLink } from './connectivityWatchLink';
import type { WatchLink } from './types';
import { createUnsupportedWatchLink } from './unsupportedWatchLink';

export function createDeviceWatchLink(): WatchLink {
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return isPad ? createUnsupportedWatchLink() : createConnectivityWatchLink(watchConnectivity);
}
