import { isSameDay } from '../i18n';
import type { ClockSlice, SliceContext } from './appState';

export function createClockSlice({ set, get, dependencies }: SliceContext): ClockSlice {
  return {
    today: dependencies.getCurrentTime().toISOString(),
    refreshToday: () => {
      const now = dependencies.getCurrentTime().toISOString();
      if (!isSameDay(now, get().today)) set({ today: now });
    },
  };
}
