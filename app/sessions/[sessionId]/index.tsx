export { SessionScreen as default } from '../../../src/screens/SessionScreen';
