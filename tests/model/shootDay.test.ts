import { runShootDay } from './runShootDay';

const FIRST_SEED = Number(process.env.MODEL_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 18);

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

it.each(seeds)(
  'keeps every marker, frame and export count through the shoot day of seed %i',
  async (seed) => {
    await expect(runShootDay(seed)).resolves.toBeUndefined();
  },
);
