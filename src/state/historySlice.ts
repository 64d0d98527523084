import type { HistorySlice, SliceContext } from './appState';

export function createHistorySlice({ get }: SliceContext): HistorySlice {
  return {
    deleteDraw: id => get().saveUserData('draws', draws => draws.filter(draw => draw.id !== id)),
    clearHistory: () => get().saveUserData('draws', () => []),
  };
}
