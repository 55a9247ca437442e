export {
  getClockDifference,
  getReferenceDifference,
  getTimeOfDayReference,
  getUnwrappedFrames,
  type CameraClock,
} from './cameraClock';
export * from './sourceTransitions';
export type * from './types';
