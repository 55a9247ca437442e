import type { ErrorCode } from '../../../domain/errors';

export const errors = {
  timecodeFormat: 'Enter the timecode as hh:mm:ss:ff.',
  hoursOutOfRange: 'Hours go up to {{limit}}, not {{value}}.',
  minutesOutOfRange: 'Minutes go up to {{limit}}, not {{value}}.',
  secondsOutOfRange: 'Seconds go up to {{limit}}, not {{value}}.',
  framesOutOfRange: 'Frames go up to {{limit}} at this frame rate, not {{value}}.',
  droppedLabel: 'Drop-frame timecode skips frame {{value}} here. This minute starts at frame {{limit}}.',
  nameEmpty: 'Enter a name.',
  nameTooLong: 'Shorten the name to {{limit}} characters or fewer.',
  noteTooLong: 'Shorten the note to {{limit}} characters or fewer.',
  projectNotFound: 'This project has been deleted.',
  sessionNotFound: 'This session has been deleted.',
  markerNotFound: 'This marker has been deleted.',
  sessionFormatFixed: 'The frame rate and cameras are fixed once a session has a marker.',
  rangeEndBeforeStart: 'A range cannot end before it starts.',
  rangeAlreadyOpen: 'Another range is already open on this camera. End it first.',
  diskFull: 'This device is out of storage, so the change was not saved. Free some space and try again.',
  storageFailed: 'The device’s storage did not respond. Nothing saved earlier is lost. Try again.',
  databaseUnavailable:
    'Circletake could not open your projects. Nothing has been deleted. Try again, or restart the device.',
  databaseTooNew:
    'Your projects were saved by a newer version of Circletake. Update the app to open them. Nothing has been changed.',
  unknown: 'That did not work. Everything saved earlier is still on this device. Try again.',
} satisfies Record<ErrorCode | 'unknown', string>;
