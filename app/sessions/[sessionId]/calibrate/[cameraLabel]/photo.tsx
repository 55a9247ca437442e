export { PhotoTab as default } from '../../../../../src/screens/calibrate/PhotoTab';
