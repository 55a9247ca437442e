export { InitialTabRedirect as default } from '../../../../../src/screens/calibrate/InitialTabRedirect';
