export { BleTab as default } from '../../../../../src/screens/calibrate/BleTab';
