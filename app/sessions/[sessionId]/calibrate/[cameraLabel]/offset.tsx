export { OffsetTab as default } from '../../../../../src/screens/calibrate/OffsetTab';
