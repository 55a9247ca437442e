export { LtcTab as default } from '../../../../../src/screens/calibrate/LtcTab';
