import { convertDecibelsToGain, type MonoAudio } from './ltcSignal';

/** Returns a value in (0, 1). */
export type RandomSource = () => number;

/** Modifies `audio.samples` in place. */
export type AudioEffect = (audio: MonoAudio, getRandom: RandomSource) => void;

/** Returns a xorshift32 generator whose state is the FNV-1a hash of `seed`. */
export function createRandomSource(seed: string): RandomSource {
  let state = 0x811c9dc5;
  for (const byte of Buffer.from(seed)) state = Math.imul(state ^ byte, 0x01000193) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

function getSine(frequencyHz: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

export function mapSamples(
  transform: (sample: number, seconds: number, getRandom: RandomSource) => number,
): AudioEffect {
  return ({ samples, sampleRate }, getRandom) => {
    samples.forEach((sample, index) => {
      samples[index] = transform(sample, index / sampleRate, getRandom);
    });
  };
}

/** Adds white Gaussian noise (Box-Muller transform). */
export function addNoise(rmsDbfs: number): AudioEffect {
  const rms = convertDecibelsToGain(rmsDbfs);
  return mapSamples(
    (sample, _seconds, getRandom) =>
      sample + rms * Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom()),
  );
}

/** `snrDb` is the signal's RMS over the noise's RMS, across the whole band. */
export function addNoiseAtSnr(snrDb: number): AudioEffect {
  return (audio, getRandom) => {
    const power = audio.samples.reduce((sum, sample) => sum + sample * sample, 0) / audio.samples.length;
    addNoise(10 * Math.log10(power) - snrDb)(audio, getRandom);
  };
}

export function addTone(frequencyHz: number, peak: number): AudioEffect {
  return mapSamples((sample, seconds) => sample + peak * getSine(frequencyHz, seconds));
}

/** Adds a fundamental at `peakDbfs` and a third harmonic 20 dB lower. */
export function addHum(frequencyHz: number, peakDbfs: number): AudioEffect {
  const peak = convertDecibelsToGain(peakDbfs);
  return mapSamples(
    (sample, seconds) =>
      sample + peak * (getSine(frequencyHz, seconds) + 0.1 * getSine(3 * frequencyHz, seconds)),
  );
}

export function applyGainEnvelope(getGainDb: (seconds: number) => number): AudioEffect {
  return mapSamples((sample, seconds) => sample * convertDecibelsToGain(getGainDb(seconds)));
}

type BiquadCoefficients = [number, number, number];

function applyBiquad(
  samples: Float64Array,
  [b0, b1, b2]: BiquadCoefficients,
  [a0, a1, a2]: BiquadCoefficients,
): void {
  let state1 = 0;
  let state2 = 0;
  samples.forEach((input, index) => {
    const output = (b0 * input + state1) / a0;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    samples[index] = output;
  });
}

/** First-order high-pass filter: the response of a coupling capacitor. */
export function applyHighPass(cutoffHz: number): AudioEffect {
  return ({ samples, sampleRate }) => {
    const k = Math.tan((Math.PI * cutoffHz) / sampleRate);
    applyBiquad(samples, [1, -1, 0], [k + 1, k - 1, 0]);
  };
}

/** Second-order low-pass filter. The default `qualityFactor` gives a Butterworth response. */
export function applyLowPass(cutoffHz: number, qualityFactor = Math.SQRT1_2): AudioEffect {
  return ({ samples, sampleRate }) => {
    const k = Math.tan((Math.PI * cutoffHz) / sampleRate);
    const damping = k / qualityFactor;
    applyBiquad(
      samples,
      [k * k, 2 * k * k, k * k],
      [1 + damping + k * k, 2 * (k * k - 1), 1 - damping + k * k],
    );
  };
}

/** Replaces the audio with a sawtooth of varying pitch, three formants and a 4 Hz syllable envelope. */
export const synthesizeSpeech: AudioEffect = (audio, getRandom) => {
  const effects = [
    mapSamples(
      (_sample, seconds) => ((140 * seconds + 5 * getSine(1.3, seconds)) % 1) - 0.6 + 0.2 * getRandom(),
    ),
    ...[650, 1200, 2400].map((formantHz) => applyLowPass(formantHz, 6)),
    mapSamples((sample, seconds) => 0.3 * sample * Math.max(0, getSine(4, seconds))),
  ];
  for (const applyEffect of effects) applyEffect(audio, getRandom);
};
