import { SIMULATED_TAP_COUNT, simulateShootingDay } from '../../../tests/support/watchSimulation';

const MAX_ERROR_MS = 40;
/** Set WATCH_SEED_COUNT to run more seeds and print the errors of each. */
const WATCH_SEED_COUNT = process.env.WATCH_SEED_COUNT;
const seeds = Array.from({ length: Number(WATCH_SEED_COUNT ?? 1) }, (_, index) => index + 1);

it.each(seeds)('gives each of 1,000 taps one marker within 40 ms (seed %i)', async (seed) => {
  const { taps, markers } = await simulateShootingDay(seed);

  expect(markers).toHaveLength(SIMULATED_TAP_COUNT);
  expect(markers.map((marker) => marker.type)).toEqual(taps.map((tap) => tap.type));
  const errorsMs = taps
    .map((tap, index) => Math.abs(markers[index].monotonicMs - tap.monotonicMs))
    .sort((first, second) => first - second);
  const frameErrors = taps.map((tap, index) =>
    Math.abs(markers[index].positions[0].startFrames - tap.frames),
  );
  if (WATCH_SEED_COUNT) {
    const [median, percentile99, maximum] = [499, 989, 999].map((index) => errorsMs[index].toFixed(1));
    process.stdout.write(`seed ${seed}: median ${median} p99 ${percentile99} max ${maximum} ms\n`);
  }
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(MAX_ERROR_MS);
  expect(Math.max(...frameErrors)).toBeLessThanOrEqual(1);
});
