import assert from 'node:assert/strict';

import { jest } from '@jest/globals';

import { cancelFault, scheduleFault } from './faults';
import { checkInvariants } from './invariants';
import { createShoot, getNowMs, type Shoot, type Step } from './shoot';
import { setUpSignals, waitForLocks } from './signals';
import { CALIBRATION_STEPS } from './steps/calibrationSteps';
import { DEVICE_STEPS, freeDisk } from './steps/deviceSteps';
import { EXPORT_STEPS } from './steps/exportSteps';
import { MARKING_STEPS, trackRetries } from './steps/markingSteps';
import { SESSION_STEPS } from './steps/sessionSteps';
import { trackWatchOutbox, WATCH_STEPS } from './steps/watchSteps';

const STEP_COUNT = 100;
const FAULT_PROBABILITY = 0.25;
/** A fault can also hit the background writes of this time after a step. */
const FAULT_WINDOW_MS = 1500;
/** Longer than the retry intervals of the phone and of the watch. */
const RECOVERY_DURATION_MS = 10_000;
const SESSION_TABLES = [
  'sessions',
  'recording_stops',
  'cameras',
  'sync_sources',
  'source_corrections',
  'markers',
  'marker_positions',
];

const WEIGHTED_STEPS = [
  MARKING_STEPS,
  SESSION_STEPS,
  CALIBRATION_STEPS,
  WATCH_STEPS,
  DEVICE_STEPS,
  EXPORT_STEPS,
]
  .flat()
  .flatMap((step) => Array<Step>(step.weight).fill(step));

async function runStep(shoot: Shoot, step: Step): Promise<void> {
  await jest.advanceTimersByTimeAsync(shoot.random.pickInteger(100, 500));
  shoot.history.push(`\n${getNowMs(shoot)}`);
  const hasFault = step.allowsFault && shoot.random.pickBoolean(FAULT_PROBABILITY);
  if (hasFault) scheduleFault(shoot);
  await step.run(shoot);
  await jest.advanceTimersByTimeAsync(hasFault ? FAULT_WINDOW_MS : 0);
  cancelFault(shoot);
  if (shoot.isKilled) {
    shoot.isKilled = false;
    await shoot.app.relaunch();
    trackRetries(shoot);
  }
  await waitForLocks(shoot);
  checkInvariants(shoot);
}

/** Once the faults end, every tap that is still waiting must be stored. */
async function finishDay(shoot: Shoot): Promise<void> {
  freeDisk(shoot);
  shoot.app.adapters.watch.setStatus('connected');
  await jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);
  checkInvariants(shoot);
  assert.equal(shoot.failedTaps.size, 0, 'A failed tap was never stored');
  assert.equal(shoot.watchTaps.size, 0, 'A watch tap was never acknowledged');
}

async function deleteProjects({ app }: Shoot): Promise<void> {
  const { projects } = app.services;
  for (const { id } of await projects.listProjects()) await projects.deleteProject(id);
  for (const table of SESSION_TABLES) {
    assert.equal(app.database.queryRows(`SELECT 1 FROM ${table}`).length, 0, `${table} has an orphaned row`);
  }
}

/** Runs the steps that `seed` decides, and rejects with the seed and the history if an invariant breaks. */
export async function runShootDay(seed: number): Promise<void> {
  const shoot = await createShoot(seed);
  await setUpSignals(shoot);
  trackRetries(shoot);
  trackWatchOutbox(shoot);
  try {
    for (let index = 0; index < STEP_COUNT; index += 1) {
      await runStep(shoot, shoot.random.pickItem(WEIGHTED_STEPS));
    }
    await finishDay(shoot);
    await deleteProjects(shoot);
  } catch (cause) {
    const replayCommand = `MODEL_FIRST_SEED=${seed} MODEL_SEED_COUNT=1 npx jest tests/model`;
    const history = shoot.history.join(' | ');
    throw new Error(`Seed ${seed}: ${cause.message}\nReplay: ${replayCommand}\n${history}`, { cause });
  }
}
