import type { AppDriver } from './AppDriver';

type EnterState = (app: AppDriver) => Promise<void>;

function getLateQuery(app: AppDriver): string {
  return app.getSituation('work-late').keywords[0] ?? '';
}

/** Returns a long keyword with an extra letter, which only correction can match. */
function getMisspelledQuery(app: AppDriver): string {
  const words = app
    .getSituation('friends-reschedule')
    .keywords.filter(keyword => !keyword.includes(' '));
  return `${words.reduce((longest, word) => (word.length > longest.length ? word : longest))}x`;
}

function onFind(options: string, act: EnterState = async () => {}): EnterState {
  return async app => {
    await app.launch(options);
    await act(app);
  };
}

function onResults(options: string, act: EnterState = async () => {}): EnterState {
  return onFind(options, async app => {
    await app.drawQuery(getLateQuery(app));
    await app.waitForAnimations();
    await act(app);
  });
}

function onTab(
  tab: 'favorites' | 'recent',
  options: string,
  act: EnterState = async () => {}
): EnterState {
  return onFind(options, async app => {
    await app.openTab(tab);
    await act(app);
  });
}

/** Every state of every screen, each reached from a fresh install. */
export const SCREEN_STATES = {
  'launch-corrupt-notice': app => app.launch('', { favorites: '[{' }),
  'launch-read-error': onFind('fail=load'),
  'launch-crash': onFind('fail=content'),
  'find-idle': onFind(''),
  'find-suggestions': onFind('', app => app.typeText(getLateQuery(app))),
  'find-no-suggestions': onFind('', app => app.typeText('zzqx')),
  'find-hidden-category': onFind('sparse'),
  'category-work': onFind('', app => app.openCategory('work')),
  'category-breakup': onFind('', app => app.openCategory('breakup')),
  'results-exact': onResults('', app => app.toggleFavorite(1)),
  'results-picked': onFind('', app => app.pickSituation('friends-cancel')),
  'results-closest': onFind('', app => app.drawQuery(getMisspelledQuery(app))),
  'results-no-match': onFind('', app => app.drawQuery('zzqx')),
  'results-empty-query': onFind('', app => app.drawQuery('')),
  'results-sensitive': onFind('', app => app.pickSituation('breakup-casual')),
  'results-crisis': onFind('', app => app.drawQuery(app.content.crisisTerms[0] ?? '')),
  'results-two-replies': onResults('sparse'),
  'results-copied': onResults('', app => app.copyReply(2)),
  'results-copy-failed': onResults('fail=copy', app => app.copyReply(1)),
  'results-save-failed': onResults('fail=save'),
  'results-favorite-limit': onFind('sample=full', async app => {
    await app.drawQuery('');
    await app.toggleFavorite(1);
  }),
  'favorites-empty': onTab('favorites', ''),
  'favorites-list': onTab('favorites', 'sample'),
  'favorites-filtered': onTab('favorites', 'sample', app =>
    app.page.getByRole('radio', { name: 'Español' }).click()
  ),
  'favorites-no-results': onTab('favorites', 'sample', app => app.typeText('zzqx')),
  'favorites-mid-swipe': onTab('favorites', 'sample', app => app.dragFirstFavorite(130)),
  'favorites-undo': onTab('favorites', 'sample', app => app.getRemoveButton(1).click()),
  'recent-empty': onTab('recent', ''),
  'recent-collapsed': onTab('recent', 'sample'),
  'recent-expanded': onTab('recent', 'sample', app =>
    app.page.getByRole('button', { expanded: false }).first().click()
  ),
  'recent-confirm-clear': onTab('recent', 'sample', app =>
    app.getButton(app.messages.recent.clear).click()
  ),
  settings: onFind('', app => app.openSettings()),
  'settings-restart-prompt': onFind('', async app => {
    await app.openSettings();
    await app.selectLanguage(app.content.categories[0]?.locale === 'ar' ? 'en' : 'ar');
    await app.page.getByRole('dialog').waitFor();
  }),
} satisfies Record<string, EnterState>;

export type StateName = keyof typeof SCREEN_STATES;
