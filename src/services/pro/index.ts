export { createProService, type ProService, type StoreOutcome } from './proService';
