export { CategoryScreen } from './CategoryScreen';
export { CrashScreen, ReadErrorScreen } from './FailureScreens';
export { FavoritesScreen } from './FavoritesScreen';
export { FindScreen } from './FindScreen';
export { RecentScreen } from './RecentScreen';
export { ResultsScreen } from './ResultsScreen';
export { SettingsScreen } from './SettingsScreen';
