export { createLiveActivityService } from './liveActivityService';
