import type { TextRecognition } from '../src/adapters/textRecognition/types';
import type { FakeCamera } from './camera.fake';
import { waitForDelay } from './waitForDelay';

export interface FakeTextRecognition extends TextRecognition {
  /** A fixed result, '' for nothing, or null (the default) for the text that the photo shows. */
  setRecognizedText(recognizedText: string | null): void;
  setDurationMs(durationMs: number): void;
  setFailing(isFailing: boolean): void;
}

export function createFakeTextRecognition(camera: FakeCamera): FakeTextRecognition {
  let fixedText: string | null = null;
  let durationMs = 400;
  let isFailing = false;

  return {
    async recognizeText(photoUri) {
      const photoText = camera.getPhotoText(photoUri);
      await waitForDelay(durationMs);
      if (isFailing) throw new Error('recognizeText failed: isFailing is true');
      return fixedText ?? photoText;
    },
    setRecognizedText(recognizedText) {
      fixedText = recognizedText;
    },
    setDurationMs(nextDurationMs) {
      durationMs = nextDurationMs;
    },
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
