import { visionTextRecognition } from '../../../modules/text-recognition';
import type { TextRecognition } from './types';

export function createDeviceTextRecognition(): TextRecognition {
  return {
    recognizeText: async (photoUri) => (await visionTextRecognition.recognizeLines(photoUri)).join('\n'),
  };
}
