export { createWatchService, type WatchService } from './watchService';
