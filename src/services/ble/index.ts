export { createBleService, type BleInput, type BleService } from './bleService';
