export { createWriteQueue } from './createWriteQueue';
export { loadUserData } from './loadUserData';
export type { Draw, Favorite, Settings, UserData } from './schemas';
