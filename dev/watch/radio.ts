import { waitForDelay } from '../waitForDelay';

export interface RadioConditions {
  /** Each message takes `baseDelayMs` plus an exponential delay with the mean `meanJitterMs`. */
  baseDelayMs: number;
  meanJitterMs: number;
  dropProbability: number;
  repeatProbability: number;
  /** The probability that a tap or a state is held back for `HOLD_MS`, so that later ones overtake it. */
  reorderProbability: number;
  /** Returns a number in [0, 1). A simulation passes a seeded generator. */
  getRandom(): number;
}

export const IDEAL_CONDITIONS: RadioConditions = {
  baseDelayMs: 0,
  meanJitterMs: 0,
  dropProbability: 0,
  repeatProbability: 0,
  reorderProbability: 0,
  getRandom: Math.random,
};

const HOLD_MS = 8000;

/** Resolves after the one-way delay, with whether the message arrived. */
export async function transmitOnce(conditions: RadioConditions): Promise<boolean> {
  const jitterMs = -conditions.meanJitterMs * Math.log(1 - conditions.getRandom());
  await waitForDelay(Math.round(conditions.baseDelayMs + jitterMs));
  return conditions.getRandom() >= conditions.dropProbability;
}

/** Calls `deliverMessage` zero, one or two times, possibly late. */
export function transmitUnreliably(conditions: RadioConditions, deliverMessage: () => void): void {
  async function transmitCopy(): Promise<void> {
    await waitForDelay(conditions.getRandom() < conditions.reorderProbability ? HOLD_MS : 0);
    if (await transmitOnce(conditions)) deliverMessage();
  }

  void transmitCopy();
  if (conditions.getRandom() < conditions.repeatProbability) void transmitCopy();
}
