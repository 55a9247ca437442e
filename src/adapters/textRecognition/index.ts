import MlKitTextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextRecognition } from './types';

/** Android, with ML Kit's bundled model. iOS uses index.ios.ts. */
export function createDeviceTextRecognition(): TextRecognition {
  return { recognizeText: async (photoUri) => (await MlKitTextRecognition.recognize(photoUri)).text };
}
