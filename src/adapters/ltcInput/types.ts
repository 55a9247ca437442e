import type { LtcFrame } from '../../domain/ltc/types';
import type { PermissionStatus } from '../device/types';

/**
 * - `capturing`: audio arrives from a wired or USB input.
 * - `noInput`: no such input is connected. The built-in microphone is never used.
 * - `interrupted`: a call or another app holds the audio input.
 * - `failed`: the system could not open or read the input.
 */
export type CaptureState =
  { status: 'capturing'; inputName: string } | { status: 'noInput' | 'interrupted' | 'failed' };

export interface LtcInputListener {
  /** Called once after listening starts, and then on each change. */
  onCaptureState(captureState: CaptureState): void;
  /** Called 10 to 25 times a second while capturing, with the peak since the previous call. Silence is -Infinity. */
  onLevel(peakDbfs: number): void;
  onFrame(frame: LtcFrame): void;
}

/** The wired audio input. Samples stay in the native decoder and are never stored. */
export interface LtcInput {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Captures whenever an input is connected, until the returned function is called.
   * It needs the microphone permission, and serves one listener at a time.
   */
  startListening(listener: LtcInputListener): () => void;
}
