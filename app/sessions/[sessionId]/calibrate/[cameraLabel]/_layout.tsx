export { CalibrateScreen as default } from '../../../../../src/screens/calibrate/CalibrateScreen';
