export { ProjectsScreen as default } from '../src/screens/ProjectsScreen';
