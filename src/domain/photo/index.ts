export { findTimecodeCandidates, type TimecodeCandidates } from './candidates';
export { getExposureDelayMs, type CaptureCall } from './exposureTime';
