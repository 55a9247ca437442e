import Constants from 'expo-constants';
import * as iap from 'expo-iap';

import { createStoreBilling } from './storeBilling';
import type { Billing } from './types';

export function createDeviceBilling(): Billing {
  return createStoreBilling(iap, Constants.expoConfig?.android?.package);
}
