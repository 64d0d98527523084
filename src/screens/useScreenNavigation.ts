import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import type { CategoryId, FindStackParams, RootStackParams, TabParams } from '../types';

interface ScreenNavigation {
  goBack(): void;
  openFind(): void;
  openSettings(): void;
  openCategory(categoryId: CategoryId): void;
  /** Calls `draw`, then shows its result. */
  openResults(draw: () => void): void;
}

/** Each action runs only while the calling screen is focused, so a double tap acts once. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation<NavigationProp<FindStackParams & TabParams & RootStackParams>>();

  return useMemo(() => {
    function leaveScreen(navigate: () => void): void {
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      navigate();
    }
    return {
      goBack: () => leaveScreen(navigation.goBack),
      openFind: () =>
        leaveScreen(() => navigation.navigate('FindTab', { screen: 'Find', pop: true })),
      openSettings: () => leaveScreen(() => navigation.navigate('Settings')),
      openCategory: categoryId =>
        leaveScreen(() => navigation.navigate('Category', { categoryId })),
      openResults: draw =>
        leaveScreen(() => {
          draw();
          navigation.navigate('Results');
        }),
    };
  }, [navigation]);
}
