import { createFakeBle } from '../../../dev/ble.fake';
import { createScanner } from './scanner';

function createTestScanner() {
  jest.useFakeTimers({ now: 0 });
  const clock = { getContinuousMs: () => Date.now() };
  const ble = createFakeBle(clock);
  const onFailureChange = jest.fn();
  const scanner = createScanner(ble, clock, { onAdvertisement: jest.fn(), onFailureChange });
  return { ble, scanner, onFailureChange };
}

it('delays a fifth start until 30 s after the first', () => {
  const { ble, scanner } = createTestScanner();

  for (let index = 0; index < 10; index += 1) {
    scanner.setScanning(false);
    scanner.setScanning(true);
    jest.advanceTimersByTime(1000);
  }
  jest.advanceTimersByTime(30_000);

  expect(ble.getScanStartTimes()).toEqual([0, 1000, 2000, 3000, 30_000]);
});

it('restarts a long scan every 5 minutes', () => {
  const { ble, scanner } = createTestScanner();

  scanner.setScanning(true);
  jest.advanceTimersByTime(11 * 60_000);

  expect(ble.getScanStartTimes()).toEqual([0, 300_000, 600_000]);
});

it('reports a failure, and its end after a retry', () => {
  const { ble, scanner, onFailureChange } = createTestScanner();
  ble.setScanFailure('locationOff');
  scanner.setScanning(true);
  jest.advanceTimersByTime(1000);

  ble.setScanFailure(null);
  jest.advanceTimersByTime(6000);

  expect(onFailureChange.mock.calls).toEqual([['locationOff'], [null]]);
});

it('does not retry after it is stopped', () => {
  const { ble, scanner } = createTestScanner();
  ble.setScanFailure('failed');
  scanner.setScanning(true);
  jest.advanceTimersByTime(1000);

  scanner.setScanning(false);
  jest.advanceTimersByTime(60_000);

  expect(ble.getScanStartTimes()).toEqual([0]);
});
