export { createLtcService, type LtcService } from './ltcService';
export type { ReceiverStatus } from './receiver';
