import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildContent,
  buildReplies,
  buildSituation,
  createContentLoader,
} from '../fixtures/content';
import { buildFavorites } from '../fixtures/records';
import { advanceTime, renderApp, renderAppWithData } from '../renderApp';
import {
  drawQuery,
  findShareTarget,
  getReplyTexts,
  openTab,
  press,
  pressButton,
  pressElement,
} from '../userActions';

async function renderResults(query = 'late meeting', overrides = {}) {
  const dependencies = await renderApp(overrides);
  await drawQuery(query);
  return dependencies;
}

function createLoaderWithReplies(replies) {
  return createContentLoader({
    en: buildContent({ situations: [buildSituation('a', { keywords: ['late'] })], replies }),
  });
}

function getFirstAlternative() {
  return within(screen.getByLabelText('Also try')).getAllByRole('button')[0];
}

describe('drawing', () => {
  test('an empty query shows general replies under a neutral header', async () => {
    await renderResults('  ');
    expect(screen.getByRole('heading', { name: 'General replies' })).toBeOnTheScreen();
  });

  test('changing the tone redraws, and each playful card carries the hint', async () => {
    await renderResults();
    await press('radio', 'Playful');
    expect(screen.getAllByText('for the right audience')).toHaveLength(3);
  });

  test('pressing the selected tone makes no draw', async () => {
    const { userStore } = await renderResults();
    await press('radio', 'Mix');
    expect(userStore.readJson('draws')).toHaveLength(1);
  });

  test('returning to Results makes no draw', async () => {
    const { userStore } = await renderResults();
    await openTab('Recent');
    await openTab('Find');
    expect(getReplyTexts()).toEqual(
      userStore.readJson('draws').flatMap(draw => draw.textSnapshots)
    );
  });

  test('"Also try" draws the chosen situation', async () => {
    await renderResults();
    const title = getFirstAlternative().props.accessibilityLabel;
    await pressElement(getFirstAlternative());
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('with two replies in all, two cards show', async () => {
    await renderResults('late', {
      loadLocaleContent: createLoaderWithReplies(buildReplies('a', 'practical', 2)),
    });
    expect(getReplyTexts()).toHaveLength(2);
  });

  test('with no replies, a notice says what to do', async () => {
    await renderResults('late', { loadLocaleContent: createLoaderWithReplies([]) });
    expect(screen.getByText('No replies in this tone. Try another one.')).toBeOnTheScreen();
  });

  test('each draw is announced', async () => {
    await renderResults();
    await pressButton('Draw again');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      Array(2).fill(['New replies: Running late for work'])
    );
  });
});

describe('sensitive queries', () => {
  test('a crisis term shows the line about getting help', async () => {
    await renderResults('boyfriend hits me');
    expect(screen.getByText(/local emergency services/)).toBeOnTheScreen();
  });

  test('a sensitive term alone does not show that line', async () => {
    await renderResults('grandma died');
    expect(screen.queryByText(/local emergency services/)).toBeNull();
  });

  test('the tone setting is kept for the next draw', async () => {
    await renderResults('grandma died');
    await pressButton('Back');
    await drawQuery('late meeting');
    expect(screen.getByRole('radio', { name: 'Mix' })).toBeChecked();
  });
});

describe('the heart', () => {
  test('it fills only on the saved card', async () => {
    await renderResults();
    await press('checkbox', 'Favourite reply 2');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
      'Favourite reply 2'
    );
  });

  test('pressing it again removes the favourite', async () => {
    const { userStore } = await renderResults();
    await press('checkbox', 'Favourite reply 2');
    await press('checkbox', 'Favourite reply 2');
    expect(userStore.readJson('favorites')).toEqual([]);
  });

  test('a failed write shows "Couldn\'t save" and leaves it empty', async () => {
    const { userStore } = await renderResults();
    userStore.shouldFailSave = true;
    await press('checkbox', 'Favourite reply 1');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  test('at 2,000 favourites it explains the limit and saves nothing', async () => {
    const { userStore } = await renderAppWithData({ favorites: buildFavorites(2000) });
    await drawQuery('late meeting');
    await press('checkbox', 'Favourite reply 1');
    expect(screen.getByText(/^Favourites are full/)).toBeOnTheScreen();
    expect(userStore.readJson('favorites')).toHaveLength(2000);
  });
});

describe('copying and sharing', () => {
  test('a failed copy shows "Couldn\'t copy"', async () => {
    const { clipboard } = await renderResults();
    clipboard.shouldFail = true;
    await pressButton('Copy reply 1');
    expect(screen.getByText("Couldn't copy")).toBeOnTheScreen();
  });

  test('a toast is announced', async () => {
    await renderResults();
    await pressButton('Copy reply 1');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Copied');
  });

  test('a toast disappears by itself', async () => {
    await renderResults();
    await pressButton('Copy reply 1');
    await advanceTime(2000);
    expect(screen.queryByText('Copied')).toBeNull();
  });

  test.each([
    ['longPress', undefined],
    ['accessibilityAction', { nativeEvent: { actionName: 'share' } }],
  ])('%s on a reply shares its text', async (eventName, event) => {
    const { shareSheet } = await renderResults();
    const [text] = getReplyTexts();
    fireEvent(findShareTarget(screen.getByText(text)), eventName, event);
    expect(shareSheet.share).toHaveBeenCalledWith(text);
  });

  test('a failed share shows "Couldn\'t share"', async () => {
    const { shareSheet } = await renderResults();
    shareSheet.share.mockRejectedValue(new Error('No activity'));
    fireEvent(screen.getByText(getReplyTexts()[0]), 'longPress');
    await advanceTime();
    expect(screen.getByText("Couldn't share")).toBeOnTheScreen();
  });
});
