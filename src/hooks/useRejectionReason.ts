import { parseTimecode, type FrameRate } from '../domain/timecode';
import { useErrorMessage } from './useErrorMessage';

/** Returns the translated reason why `timecodeText` does not exist at `frameRate`, or null when it does. */
export function useRejectionReason(timecodeText: string | undefined, frameRate: FrameRate): string | null {
  const getErrorMessage = useErrorMessage();
  if (timecodeText === undefined) return null;
  try {
    parseTimecode(timecodeText, frameRate);
    return null;
  } catch (error) {
    return getErrorMessage(error);
  }
}
