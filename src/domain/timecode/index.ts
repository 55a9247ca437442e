export {
  convertFieldsToFrames,
  convertFramesToFields,
  isDroppedLabel,
  isValidLabel,
  type TimecodeFields,
} from './fields';
export { formatDuration, formatFields, formatOffset, formatTimecode, getFramesSeparator } from './format';
export { convertFramesToMs, convertMsToFrames, getShortestDifference, wrapFrames } from './frameMath';
export { FRAME_RATES, getFrameRateSpec, isDropFrame, type FrameRate, type FrameRateSpec } from './frameRates';
export { parseFields, parseOffset, parseTimecode, splitSign } from './parse';
