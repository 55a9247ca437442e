import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { ltcInputModule } from '../../../modules/ltc-input';
import type { LtcInput } from './types';

export function createDeviceLtcInput(): LtcInput {
  return {
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
    startListening(listener) {
      const stateSubscription = ltcInputModule.addListener('onCaptureState', listener.onCaptureState);
      const bufferSubscription = ltcInputModule.addListener('onBuffer', ({ peak, frames }) => {
        listener.onLevel(20 * Math.log10(peak));
        for (const frame of frames) listener.onFrame(frame);
      });
      ltcInputModule.startListening();
      return () => {
        ltcInputModule.stopListening();
        stateSubscription.remove();
        bufferSubscription.remove();
      };
    },
  };
}
