import { getCurrentSource, setOffset, typeTimecode, type ModelCamera } from '../cameraModel';
import { countLabelFrames } from '../clockModel';
import { trackOperation } from '../faults';
import { correctMarkers } from '../logModel';
import { getNowMs, pickSecondOfDay, type Shoot, type Step } from '../shoot';
import { BLE_DEVICE_ID, jamSignal } from '../signals';

const INPUTS = {
  ltc: { kind: 'ltc' },
  ble: { kind: 'ble', deviceId: BLE_DEVICE_ID, deviceName: 'A cam', profileId: 'tentacle' },
} as const;

function pickCamera(shoot: Shoot): ModelCamera {
  return shoot.random.pickItem(shoot.openedSession.cameras);
}

function calibrateCamera(shoot: Shoot): void {
  const { calibration, clock } = shoot.app.services;
  const camera = pickCamera(shoot);
  const refFrames = countLabelFrames(pickSecondOfDay(shoot), shoot.frameRate);
  const photoAgeMs = shoot.random.pickInteger(0, 2000);
  const reference = { refTimecodeFrames: refFrames, refMonotonicMs: clock.getNowMs() - photoAgeMs };
  const operation = calibration.calibrateCamera(camera.id, 'photo', reference);
  trackOperation(shoot, `calibrate ${camera.label} to frame ${refFrames}`, operation, () => {
    const nowMs = getNowMs(shoot);
    typeTimecode(camera, { refFrames, refMs: nowMs - photoAgeMs, uncertaintyMs: 0 }, nowMs);
  });
}

function applyOffset(shoot: Shoot): void {
  const camera = pickCamera(shoot);
  const offsetFrames = shoot.random.pickInteger(-2000, 2000);
  const operation = shoot.app.services.calibration.applyOffset(camera.id, offsetFrames);
  trackOperation(shoot, `offset ${camera.label} by ${offsetFrames}`, operation, () =>
    setOffset(camera, offsetFrames, getNowMs(shoot)),
  );
}

function selectInput(shoot: Shoot): void {
  const camera = pickCamera(shoot);
  const kind = shoot.random.pickItem(['ltc', 'ltc', 'ble', 'ble', null] as const);
  const operation = shoot.app.services.calibration.setCameraInput(camera.id, INPUTS[kind] ?? null);
  trackOperation(shoot, `input of ${camera.label}: ${kind}`, operation, () => {
    camera.input = kind;
  });
}

function toggleSignal(shoot: Shoot): void {
  const { ltcInput, ble } = shoot.app.adapters;
  const kind = shoot.random.pickItem(['ltc', 'ble'] as const);
  const isPresent = !shoot.signals[kind].isPresent;
  // Either the connection goes, or the signal on it.
  const isConnected = isPresent || shoot.random.pickBoolean(0.5);
  const isSending = isPresent || !isConnected;
  shoot.history.push(`${kind}: connected ${isConnected}, sending ${isSending}`);
  shoot.signals[kind].isPresent = isPresent;
  if (kind === 'ltc') {
    ltcInput.setPluggedIn(isConnected);
    ltcInput.setSignal(isSending ? 'ltc' : 'silence');
  } else {
    ble.setRadioState(isConnected ? 'on' : 'off');
    ble.updateDevice(BLE_DEVICE_ID, { isPoweredOn: isSending });
  }
}

function applyCorrection(shoot: Shoot): void {
  const { correction } = shoot.app.services;
  const camera = pickCamera(shoot);
  trackOperation(shoot, `correct ${camera.label}`, correction.applyCorrection(camera.id), (plan) => {
    if (plan === null) return;
    const { calibrationIndex } = getCurrentSource(camera);
    const undoInModel = correctMarkers(shoot.openedSession, camera);
    shoot.undoCorrection = () => {
      shoot.undoCorrection = null;
      if (getCurrentSource(camera).calibrationIndex !== calibrationIndex) return;
      trackOperation(shoot, 'undo the correction', correction.undoCorrection(plan), undoInModel);
    };
  });
}

export const CALIBRATION_STEPS: Step[] = [
  { weight: 3, allowsFault: true, run: calibrateCamera },
  { weight: 3, allowsFault: true, run: applyOffset },
  { weight: 5, allowsFault: true, run: selectInput },
  { weight: 4, allowsFault: true, run: toggleSignal },
  { weight: 4, allowsFault: true, run: (shoot) => jamSignal(shoot, shoot.random.pickItem(['ltc', 'ble'])) },
  { weight: 5, allowsFault: true, run: applyCorrection },
  { weight: 2, allowsFault: true, run: (shoot) => shoot.undoCorrection?.() },
];
