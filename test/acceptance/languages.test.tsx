import { screen } from '@testing-library/react-native';

import americanEnglish from '../../content/en-US.json';
import english from '../../content/en.json';
import { es } from '../../src/i18n/messages/es';
import { buildSettings } from '../fixtures/records';
import { renderApp, renderAppWithData } from '../renderApp';
import {
  chooseOption,
  drawQuery,
  getReplyTexts,
  openTab,
  pickSituation,
  press,
  pressButton,
} from '../userActions';

test('check 8: an English favourite stays English, tagged "en", after switching to Spanish', async () => {
  await renderApp();
  await drawQuery('late meeting');
  const [englishText] = getReplyTexts();
  await press('checkbox', 'Favourite reply 1');
  await pressButton('Settings');
  await chooseOption('Language', 'es');
  await pressButton(es.common.back);
  await openTab(es.tabs.favorites);

  expect(getReplyTexts()).toEqual([englishText]);
  expect(screen.getByText('Running late for work')).toBeOnTheScreen();
  expect(screen.getByText('en')).toBeOnTheScreen();
});

test('check 12: a regional locale shows its own text where it exists and base text elsewhere', async () => {
  const isOfSituation = reply => reply.situationId === 'en-work-late';
  const regionalReplies = americanEnglish.replies.filter(isOfSituation);
  const baseReplies = english.replies.filter(
    reply => isOfSituation(reply) && !regionalReplies.some(({ id }) => id === reply.id)
  );
  await renderAppWithData({ settings: buildSettings({ locale: 'en-US' }) });

  await pickSituation('Work', 'Running late for work');
  const shownTexts = getReplyTexts();
  for (let drawCount = 1; drawCount < 6; drawCount++) {
    await pressButton('Draw again');
    shownTexts.push(...getReplyTexts());
  }

  expect(regionalReplies).not.toHaveLength(0);
  expect(baseReplies).not.toHaveLength(0);
  expect(new Set(shownTexts)).toEqual(
    new Set([...regionalReplies, ...baseReplies].map(reply => reply.text))
  );
});
