import { act, screen, within } from 'expo-router/testing-library';

import { launchBleSession, LOCK_DURATION_MS } from '../../../tests/support/bleSession';
import { advanceTime, pressControl, readDisplayedClock, renderApp } from '../../../tests/support/renderApp';
import { createTestSession } from '../../../tests/support/testApp';

async function openBleTab(arrangeState = async (_context) => undefined, draft = {}) {
  const context = await launchBleSession(draft);
  await arrangeState(context);
  await renderApp(context.app, `/sessions/${context.session.sessionId}/calibrate/A/ble`);
  await advanceTime(1000);
  return context;
}

async function selectDevice(name) {
  await pressControl(new RegExp(`^${name}`));
  await advanceTime(LOCK_DURATION_MS + 1000);
}

function getSelectedDevice() {
  return within(screen.getByTestId('selected-device'));
}

describe('the scan list', () => {
  it('names each supported device with its family and signal', async () => {
    await openBleTab();

    expect(screen.getByRole('button', { name: 'B cam, Blackmagic, −74 dBm' })).toBeOnTheScreen();
  });

  it('shows an unsupported device that cannot be selected', async () => {
    await openBleTab();

    expect(screen.getByLabelText(/^Headphones.*Unsupported$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Headphones/ })).toBeNull();
  });

  it('says that it is looking while it has found nothing', async () => {
    await openBleTab(({ ble }) => ble.setAllPoweredOn(false));

    expect(screen.getByText('Looking for timecode devices…')).toBeOnTheScreen();
  });

  it('leads to the LTC tab when no device is found', async () => {
    await openBleTab(({ ble }) => ble.setAllPoweredOn(false));
    await advanceTime(10_000);

    await pressControl('Use LTC instead');

    expect(screen.getPathname()).toMatch(/calibrate\/A\/ltc$/);
  });

  it('stops scanning on another tab', async () => {
    const { ble } = await openBleTab();

    await pressControl('Offset', 'tab');

    expect(ble.isScanning()).toBe(false);
  });

  it('offers the connected camera that the other camera follows', async () => {
    await openBleTab(({ lockToDevice }) => lockToDevice('blackmagic-1', 'B'), { cameraMode: 'dual' });

    await selectDevice('B cam, Blackmagic, Used by camera B');

    expect(readDisplayedClock()).toMatch(/^11:00:/);
  });
});

describe('the selected device', () => {
  it('is connecting until it locks', async () => {
    await openBleTab();

    await pressControl(/^B cam/);

    expect(getSelectedDevice().getByText('Connecting…')).toBeOnTheScreen();
  });

  it('shows its rate and battery', async () => {
    await openBleTab();

    await selectDevice('A cam');

    expect(getSelectedDevice().getByText('Tentacle Sync · 25 fps')).toBeOnTheScreen();
    expect(getSelectedDevice().getByText('82%')).toBeOnTheScreen();
  });

  it('shows its own timecode, without the offset', async () => {
    const { app, session } = await openBleTab();
    await selectDevice('A cam');

    await act(() => app.services.calibration.applyOffset(session.cameraIds.A, 90_000));

    expect(screen.getByTestId('device-timecode')).toHaveTextContent(/^14:32:/);
    expect(readDisplayedClock()).toMatch(/^15:32:/);
  });

  it('warns of a rate mismatch', async () => {
    await openBleTab(({ ble }) => ble.updateDevice('tentacle-1', { frameRate: '24' }));

    await selectDevice('A cam');

    expect(screen.getByText(/The device is at 24 fps and this session is 25 fps/)).toBeOnTheScreen();
  });

  it('can repeat the pairing request', async () => {
    const { ble } = await openBleTab(({ ble }) => ble.updateDevice('blackmagic-1', { isBonded: false }));
    await selectDevice('B cam');

    await pressControl('Pair again');

    expect(ble.getConnectionAttemptTimes()).toHaveLength(2);
  });

  it('explains a clip counter', async () => {
    await openBleTab(({ ble }) => ble.updateDevice('blackmagic-1', { clipCounter: 'stopped' }));

    await selectDevice('B cam');

    expect(screen.getByText(/sending its clip counter/)).toBeOnTheScreen();
  });

  it('leaves the clock running when it is disconnected', async () => {
    await openBleTab();
    await selectDevice('A cam');

    await pressControl('Disconnect');

    expect(screen.queryByTestId('selected-device')).toBeNull();
    expect(readDisplayedClock()).toMatch(/^14:32:/);
  });

  it('stays selected, under a banner, while Bluetooth is off', async () => {
    const { ble } = await openBleTab();
    await selectDevice('A cam');

    await act(async () => ble.setRadioState('off'));

    expect(screen.getByText(/^Bluetooth is off\. /)).toBeOnTheScreen();
    expect(getSelectedDevice().getByText('Not listening')).toBeOnTheScreen();
  });

  it('is not selected when the choice cannot be saved, and the tab says why', async () => {
    const { app } = await openBleTab();
    app.adapters.database.setFault('diskFull');

    await pressControl(/^A cam/);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.queryByTestId('selected-device')).toBeNull();
  });
});

describe('problems', () => {
  it.each([
    ['off', 'Bluetooth is off'],
    ['denied', 'Bluetooth access is off'],
    ['unsupported', 'Bluetooth is not available'],
  ])('explains the radio state %s', async (radioState, expectedTitle) => {
    await openBleTab(({ ble }) => ble.setRadioState(radioState));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['locationOff', 'Location is off'],
    ['failed', 'Can’t scan for devices'],
  ])('explains the scan failure %s', async (scanFailure, expectedTitle) => {
    await openBleTab(({ ble }) => ble.setScanFailure(scanFailure));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    const { app } = await openBleTab(({ ble }) => ble.setRadioState('denied'));
    const openSystemSettings = jest.spyOn(app.adapters.device, 'openSystemSettings');
    await advanceTime();

    await pressControl('Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('does not use Bluetooth while another session is recording', async () => {
    const { ble } = await openBleTab(async ({ app }) => {
      await app.services.recording.startRecording((await createTestSession(app)).sessionId);
    });

    expect(screen.getByText('Another session is recording')).toBeOnTheScreen();
    expect(ble.hasPrompted()).toBe(false);
  });
});
