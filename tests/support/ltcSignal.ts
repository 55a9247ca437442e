import { writeFileSync } from 'node:fs';

import {
  convertFramesToFields,
  formatTimecode,
  getFrameRateSpec,
  isDropFrame,
  parseTimecode,
  type FrameRate,
} from '../../src/domain/timecode';

/** LTC stops at 30 fps. */
export type LtcFrameRate = Exclude<FrameRate, '50' | '59.94DF' | '60'>;

export interface MonoAudio {
  /** Full scale is -1 to 1. */
  samples: Float64Array;
  sampleRate: number;
}

export interface LtcSignalOptions {
  frameRate: LtcFrameRate;
  /** Label of the first frame, such as `01:00:00:00`. */
  startTimecode: string;
  durationSeconds: number;
  /** Default: 48,000. */
  sampleRate?: number;
  /** Part of the first frame, from 0 to 1, that precedes sample 0. Default: 0. */
  startPhase?: number;
  /** Amplitude of the square wave. Default: -18. */
  levelDbfs?: number;
  clockErrorPpm?: number;
  /** Returns the 32 user bits of the next frame. Default: all zero. */
  getUserBits?: () => number;
  /** Default: true. */
  hasPolarityCorrection?: boolean;
  /** Relabels the frames from `frameIndex` on. */
  jump?: { frameIndex: number; timecode: string };
  /** `[start, end]` pairs in seconds. */
  mutedIntervals?: [number, number][];
}

export interface ExpectedFrame {
  timecode: string;
  /** Fractional index of the 50% point of the edge that starts bit 0. */
  startSample: number;
  /** False when the frame or the two bit cells on either side of it are cut off or muted. */
  required: boolean;
}

export interface LtcSignal extends MonoAudio {
  /** Frame period in samples. */
  frameLength: number;
  frames: ExpectedFrame[];
}

const BITS_PER_FRAME = 80;
const SYNC_WORD_BITS = [0, 0, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 1];
const DROP_FRAME_BIT = 10;
/** A linear ramp of this duration has the standard 10-90% rise time of 40 µs. */
const RAMP_SECONDS = 50e-6;

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

function encodeFrameBits(frameCount: number, options: LtcSignalOptions): number[] {
  const { frameRate, getUserBits, hasPolarityCorrection = true } = options;
  const { hours, minutes, seconds, frames } = convertFramesToFields(frameCount, frameRate);
  const userBits = getUserBits?.() ?? 0;
  const digits = [frames, seconds, minutes, hours].flatMap((value) => [value % 10, Math.floor(value / 10)]);
  // Bits 0-63 alternate a BCD digit and four user bits, least significant bit first.
  const nibbles = digits.flatMap((digit, index) => [digit, userBits >>> (4 * index)]);
  const bits = nibbles.flatMap((nibble) => [0, 1, 2, 3].map((shift) => (nibble >>> shift) & 1));
  bits.push(...SYNC_WORD_BITS);
  bits[DROP_FRAME_BIT] = Number(isDropFrame(frameRate));
  // The polarity correction bit makes the count of zero bits even.
  if (hasPolarityCorrection) bits[frameRate === '25' ? 59 : 27] = bits.reduce((parity, bit) => parity ^ bit);
  return bits;
}

/** Returns a function that fills `audio` up to the end of an edge at `position`, then inverts the level. */
function createEdgeWriter({ samples, sampleRate }: MonoAudio, amplitude: number): (position: number) => void {
  const halfRampSamples = (RAMP_SECONDS * sampleRate) / 2;
  let level = amplitude;
  let index = 0;
  return (position) => {
    for (const end = Math.min(samples.length, position + halfRampSamples); index < end; index++) {
      samples[index] = level * Math.min(1, (position - index) / halfRampSamples);
    }
    level = -level;
  };
}

/** Returns an SMPTE 12M biphase mark signal and the frames that it contains. */
export function synthesizeLtc(options: LtcSignalOptions): LtcSignal {
  const {
    frameRate,
    sampleRate = 48_000,
    startPhase = 0,
    levelDbfs = -18,
    clockErrorPpm = 0,
    jump,
  } = options;
  const { numerator, denominator } = getFrameRateSpec(frameRate);
  const frameLength = (sampleRate * denominator) / (numerator * (1 + clockErrorPpm / 1e6));
  const cellLength = frameLength / BITS_PER_FRAME;
  const samples = new Float64Array(Math.round(options.durationSeconds * sampleRate));
  const mutedRanges = (options.mutedIntervals ?? []).map(([start, end]) => ({
    start: Math.round(start * sampleRate),
    end: Math.round(end * sampleRate),
  }));
  const isIntact = (start: number, end: number): boolean =>
    start >= 0 &&
    end < samples.length &&
    !mutedRanges.some((range) => range.start < end && range.end > start);

  const writeEdge = createEdgeWriter({ samples, sampleRate }, convertDecibelsToGain(levelDbfs));
  const frames: ExpectedFrame[] = [];
  let frameCount = parseTimecode(options.startTimecode, frameRate);
  for (
    let frameIndex = 0;
    (frameIndex - startPhase) * frameLength < samples.length + cellLength;
    frameIndex++
  ) {
    if (frameIndex === jump?.frameIndex) frameCount = parseTimecode(jump.timecode, frameRate);
    const startSample = (frameIndex - startPhase) * frameLength;
    encodeFrameBits(frameCount, options).forEach((bit, bitIndex) => {
      writeEdge(startSample + bitIndex * cellLength);
      if (bit) writeEdge(startSample + (bitIndex + 0.5) * cellLength);
    });
    const required = isIntact(startSample - 2 * cellLength, startSample + frameLength + 2 * cellLength);
    frames.push({ timecode: formatTimecode(frameCount, frameRate), startSample, required });
    frameCount++;
  }
  for (const { start, end } of mutedRanges) samples.fill(0, start, end);
  return { samples, sampleRate, frameLength, frames };
}

/** Writes mono 16-bit PCM, clipping samples beyond full scale. It requires a little-endian host. */
export function writeWavFile(path: string, { samples, sampleRate }: MonoAudio): void {
  const pcm = new Int16Array(samples.length);
  samples.forEach((sample, index) => {
    pcm[index] = Math.max(-32768, Math.min(32767, Math.round(sample * 32768)));
  });
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + pcm.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the fmt chunk.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channels.
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(2 * sampleRate, 28); // Bytes per second.
  header.writeUInt16LE(2, 32); // Bytes per sample.
  header.writeUInt16LE(16, 34); // Bits per sample.
  header.write('data', 36);
  header.writeUInt32LE(pcm.byteLength, 40);
  writeFileSync(path, Buffer.concat([header, Buffer.from(pcm.buffer)]));
}
