export { HelpScreen as default } from '../../src/screens/HelpScreen';
