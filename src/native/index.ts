export { createNativeDependencies } from './createNativeDependencies';
