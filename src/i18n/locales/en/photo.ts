export const photo = {
  takePhoto: 'Take photo',
  retake: 'Retake',
  typeValue: 'Type the value',
  useCamera: 'Back to the camera',
  aimInstructions: 'Fit the timecode inside the frame.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  recognizing: 'Reading the timecode…',
  photoLabel: 'Your photo of the timecode display',
  valueInPhoto: 'Timecode in the photo',
  editValue: 'Edit {{timecode}}',
  candidates: 'Timecodes found',
  shutterNote: 'The clock runs from the moment of the shutter, so take your time.',
  alsoRejected: 'The photo also shows {{value}}. {{reason}}',
  undetermined: {
    title: 'Photograph the timecode',
    message:
      'Point at the slate or monitor and Circletake sets its clock. The photo is read on this device, then deleted.',
    action: 'Use the camera',
  },
  denied: {
    title: 'Camera access is off',
    message: 'Allow Circletake to use the camera in Settings, or type the timecode instead.',
  },
  cameraUnavailable: {
    title: 'Camera unavailable',
    message: 'Another app may be using it. Close that app and try again, or type the timecode.',
  },
  captureFailed: {
    title: 'The photo was not taken',
    message: 'The camera did not respond. Try again, or type the timecode.',
  },
  recognitionFailed: {
    title: 'The photo could not be read',
    message: 'Take it again, or type what it shows.',
  },
  notFound: {
    title: 'No timecode found',
    message: 'Fill the frame with the display and avoid glare, or type what it shows.',
  },
  rejected: {
    title: '{{value}} does not fit {{frameRate}}',
    message: '{{reason}} Check that this session has the camera’s frame rate, or type what the photo shows.',
  },
};
