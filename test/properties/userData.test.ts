import fc from 'fast-check';

import { findLocale } from '../../src/catalog';
import { listDrawReplies } from '../../src/draws';
import { createFakeDependencies, FakeUserStore } from '../fakes';
import { buildContent, buildReplies, buildSituation } from '../fixtures/content';
import { buildDraws } from '../fixtures/records';
import { flushWrites, launchStore } from '../launchStore';

const RUN_OPTIONS = { seed: 20270110, numRuns: 150 };

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'draw',
    'draw',
    'toggle',
    'toggle',
    'toggle',
    'remove',
    'undo',
    'deleteDraw',
    'clear',
    'tone',
    'language',
    'restart'
  ),
  index: fc.nat(2),
  /** How many microtasks pass before the next step, so that steps overlap pending writes. */
  pauseTickCount: fc.nat(30),
});
const writeArbitrary = fc.record({
  delayTickCount: fc.nat(40),
  shouldFail: fc.nat(3).map(value => value === 0),
});
const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
  writes: fc.array(writeArbitrary, { minLength: 1, maxLength: 12 }),
  storedDrawCount: fc.constantFrom(0, 98),
});

async function waitTicks(count: number) {
  for (let tick = 0; tick < count; tick++) await Promise.resolve();
}

/** Four replies per locale, so that toggles often hit the same reply. */
async function loadLocaleContent(code: string) {
  return buildContent({
    situations: [buildSituation('a')],
    replies: [
      ...buildReplies(null, 'practical', 2, code),
      ...buildReplies(null, 'playful', 2, code),
    ],
  });
}

function getIdentity({ locale, replyId }) {
  return `${locale}/${replyId}`;
}

function performAction(state, { action, index }) {
  const reply = state.result && listDrawReplies(state.result.draw)[index];
  const actions = {
    draw: () => state.drawForQuery(''),
    toggle: () => reply && state.toggleFavorite(reply),
    remove: () => state.favorites[index] && state.removeFavorite(state.favorites[index]),
    undo: () => state.toast?.removedFavorite && state.restoreFavorite(state.toast.removedFavorite),
    deleteDraw: () => state.deleteDraw(state.draws[index]?.id),
    clear: () => state.clearHistory(),
    tone: () => state.setTone(['practical', 'playful', 'mix'][index]),
    language: () => state.changeLocale(findLocale(['en', 'de', 'ar'][index])),
  };
  return actions[action]();
}

/** Runs `steps` without waiting for their writes. Returns the final state and every state seen. */
async function runScenario({ steps, writes, storedDrawCount }, allowedActions = null) {
  const userStore = new FakeUserStore({
    favorites: [],
    draws: buildDraws(storedDrawCount),
    settings: { locale: 'en', lastTone: 'mix', contentVersionSeen: 1 },
  });
  let writeCount = 0;
  userStore.beforeSave = async () => {
    const { delayTickCount, shouldFail } = writes[writeCount++ % writes.length];
    await waitTicks(delayTickCount);
    if (shouldFail) throw new Error('Disk is full');
  };
  const dependencies = createFakeDependencies({ userStore, loadLocaleContent });
  const seenStates = [];
  const pendingActions = [];
  let app;

  async function settle() {
    await Promise.all(pendingActions);
    await flushWrites(app.getState);
  }
  async function launch() {
    app = await launchStore(dependencies);
    seenStates.push(app.getState());
    app.subscribe(state => seenStates.push(state));
  }

  await launch();
  for (const step of steps.filter(({ action }) => allowedActions?.includes(action) ?? true)) {
    if (step.action === 'restart') await settle().then(launch);
    else pendingActions.push(performAction(app.getState(), step));
    await waitTicks(step.pauseTickCount);
  }
  await settle();
  return { state: app.getState(), seenStates, userStore };
}

test('stored data equals displayed data', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { state, userStore } = await runScenario(scenario);
      expect(userStore.readJson('favorites')).toEqual(state.favorites);
      expect(userStore.readJson('draws')).toEqual(state.draws);
      expect(userStore.readJson('settings').locale).toBe(state.locale.code);
    }),
    RUN_OPTIONS
  );
});

test('no favourite is ever duplicated', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      for (const { favorites } of (await runScenario(scenario)).seenStates) {
        expect(new Set(favorites.map(getIdentity)).size).toBe(favorites.length);
      }
    }),
    RUN_OPTIONS
  );
});

test('an acknowledged favourite is lost only by a removal that offered Undo', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { seenStates, userStore } = await runScenario(scenario);
      const acknowledgedIds = new Set(
        seenStates.flatMap(state => state.favorites.map(({ id }) => id))
      );
      const removedIds = seenStates.map(state => state.toast?.removedFavorite?.id);
      const storedIds = userStore.readJson('favorites').map(({ id }) => id);
      expect(
        [...acknowledgedIds].filter(id => !storedIds.includes(id) && !removedIds.includes(id))
      ).toEqual([]);
    }),
    RUN_OPTIONS
  );
});

test('history never exceeds 100', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { seenStates } = await runScenario(scenario, ['draw', 'deleteDraw', 'restart']);
      expect(Math.max(...seenStates.map(state => state.draws.length))).toBeLessThanOrEqual(100);
    }),
    RUN_OPTIONS
  );
});
