export const ltc = {
  start: 'Start listening',
  stop: 'Stop listening',
  intro: {
    title: 'Sync from a timecode cable',
    message: 'Connect the camera’s timecode output to the headset jack or USB port. No audio is recorded.',
    takeOver: 'Camera {{label}} is using the input. It will run free when you start.',
  },
  denied: {
    title: 'Microphone access is off',
    message:
      'The timecode cable counts as a microphone. Allow Microphone for Circletake in Settings, then come back. No audio is recorded.',
  },
  otherSession: {
    title: 'Another session is recording',
    message: 'The timecode input serves “{{name}}” until you stop recording there.',
  },
  inputLevel: 'Input level',
  level: '{{value}} dBFS',
  noLevel: 'No signal',
  status: 'Status',
  decoded: 'Decoded',
  rate: 'Rate',
  measuring: 'Measuring…',
  halfRate: '{{ltcRate}} (for {{sessionRate}})',
  input: 'Input',
  notConnected: 'Not connected',
  shareInput: 'Also sync camera {{label}}',
  shareInputHint: 'When both cameras carry the same timecode',
  statuses: {
    locked: 'Locked',
    locking: 'Locking…',
    freeRunning: 'Free-running',
    waiting: 'Not locked',
  },
  problems: {
    noInput:
      'No cable. Use a timecode cable with a 4-pole (TRRS) microphone plug, in the headset jack or a USB-C or Lightning adapter that takes a microphone.',
    interrupted: 'A call or another app is using the audio input. Listening resumes when it ends.',
    failed: 'The audio input could not be opened. Unplug the cable and plug it in again.',
    tooQuiet: 'The signal is too quiet. Check the cable, turn on the timecode output and raise its level.',
    clipping:
      'The signal is clipping. Set the timecode output to mic level, or use a cable with an attenuator.',
    notLtc:
      'This signal is not timecode. Check that the cable is in the timecode output and that the timecode is running.',
  },
  mismatch: 'The signal is {{ltcRate}} and this session is {{sessionRate}}. Check the camera’s rate.',
  prompt: {
    question: 'Which camera is this LTC from?',
    both: 'Both',
    fromCamera: 'From camera {{label}}',
    fromBoth: 'From both cameras',
    ignore: 'Ignore this signal',
  },
};
