export const ble = {
  selected: 'Selected',
  nearby: 'Nearby',
  scanning: 'Scanning…',
  searching: 'Looking for timecode devices…',
  starting: 'Starting Bluetooth…',
  deviceTimecode: 'Device timecode',
  statusTitle: 'Status',
  status: {
    connecting: 'Connecting…',
    pairing: 'Pairing',
    locked: 'Locked',
    lost: 'Lost · retrying',
    clipCounter: 'No timecode',
    paused: 'Not listening',
  },
  battery: 'Battery {{percent}}%',
  batteryCharging: 'Battery {{percent}}%, charging',
  unsupported: 'Unsupported',
  outOfRange: 'Out of range',
  usedByCamera: 'Used by camera {{label}}',
  disconnect: 'Disconnect',
  useLtc: 'Use LTC instead',
  pairAgain: 'Pair again',
  supportedDevices:
    'Works with Tentacle Sync E, Track E and Blackmagic cameras. Connect Deity, Atomos, Ambient and other devices by cable in the LTC tab.',
  pairingHelp: 'Enter the 6-digit code from the camera’s screen in the pairing request.',
  lostHelp: 'The clock keeps running. Check that the device is on and nearby, and it locks again by itself.',
  clipCounterHelp:
    'The camera is sending its clip counter, or its timecode is stopped. Tap the counter on the camera’s screen to show timecode, and set it to Free Run.',
  rateMismatch:
    'The device is at {{deviceRate}} and this session is {{sessionRate}}. Check the device’s rate.',
  noneFound: {
    title: 'No timecode device found',
    message:
      'Still looking. Turn on Bluetooth on your Tentacle or Blackmagic camera, bring it closer, and close other apps that are connected to it.',
  },
  problems: {
    off: {
      title: 'Bluetooth is off',
      message: 'Turn on Bluetooth on this device to receive timecode. The clock keeps running.',
    },
    denied: {
      title: 'Bluetooth access is off',
      message:
        'Allow Circletake to use Bluetooth or nearby devices in Settings. It is used only to read timecode.',
    },
    unsupported: {
      title: 'Bluetooth is not available',
      message: 'This device has no Bluetooth Low Energy. Sync by cable, photo or offset.',
    },
    locationOff: {
      title: 'Location is off',
      message:
        'This version of Android finds Bluetooth devices only while Location is on. Circletake never reads your location.',
    },
    failed: {
      title: 'Can’t scan for devices',
      message: 'Trying again. If this continues, turn Bluetooth off and on.',
    },
    inactiveSession: {
      title: 'Another session is recording',
      message: 'Bluetooth timecode follows the session that is recording. Stop it to use Bluetooth here.',
    },
  },
  problemSummary: '{{title}}. {{message}}',
};
