export { findTimecodeCandidates, type TimecodeCandidates } from './candidates';
export { getExposureDelayMs } from './exposureTime';
