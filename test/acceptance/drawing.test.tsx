import { screen } from '@testing-library/react-native';

import english from '../../content/en.json';
import { renderApp } from '../renderApp';
import { drawQuery, getReplyTexts, pickSituation, press, pressButton } from '../userActions';

function getDisplayedReplies() {
  return getReplyTexts().map(text => english.replies.find(reply => reply.text === text));
}

test('check 2: "late meeting" draws three running-late replies in both tones', async () => {
  await renderApp();
  await drawQuery('late meeting');

  const replies = getDisplayedReplies();
  expect(screen.getByRole('heading', { name: 'Running late for work' })).toBeOnTheScreen();
  expect(replies.map(reply => reply.situationId)).toEqual(Array(3).fill('en-work-late'));
  expect(new Set(replies.map(reply => reply.tone))).toEqual(new Set(['practical', 'playful']));
});

test('check 3: a token that matches only after correction shows the closest match', async () => {
  await renderApp();
  await drawQuery('resignatoin');

  expect(
    screen.getByRole('heading', { name: 'Closest match: Handing in your notice' })
  ).toBeOnTheScreen();
  expect(getDisplayedReplies().map(reply => reply.situationId)).toEqual(
    Array(3).fill('en-work-resign')
  );
});

test('check 4: "zzqx" shows the no-match notice and three general replies', async () => {
  await renderApp();
  await drawQuery('zzqx');

  expect(
    screen.getByRole('heading', { name: 'No match, showing general replies' })
  ).toBeOnTheScreen();
  expect(getDisplayedReplies().map(reply => reply.situationId)).toEqual([null, null, null]);
});

test('check 5: Draw again repeats none of the previous three replies', async () => {
  await renderApp();
  await drawQuery('late meeting');
  const firstTexts = getReplyTexts();
  await pressButton('Draw again');

  expect(new Set([...firstTexts, ...getReplyTexts()]).size).toBe(6);
});

test('check 6: a breakup situation is practical only, with the note and a locked tone', async () => {
  await renderApp();
  await press('radio', 'Playful');
  await pickSituation('Ending a relationship', 'Ending something casual');

  expect(getDisplayedReplies().map(reply => reply.tone)).toEqual(Array(3).fill('practical'));
  expect(screen.getByText('The wording here is kept respectful.')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(3);
  expect(screen.getByText(/^Tone is locked/)).toBeOnTheScreen();
});

test('check 7: Copy on card 2 copies its exact text and shows "Copied"', async () => {
  const { clipboard } = await renderApp();
  await drawQuery('late meeting');
  await pressButton('Copy reply 2');

  expect(clipboard.text).toBe(getReplyTexts()[1]);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('check 11: drawing and copying work without a network and never try to use one', async () => {
  const useNetwork = jest.fn(() => {
    throw new Error('Network request failed');
  });
  Object.assign(globalThis, {
    fetch: useNetwork,
    WebSocket: useNetwork,
    XMLHttpRequest: useNetwork,
  });
  const { clipboard } = await renderApp();
  await drawQuery('late meeting');
  await pressButton('Copy reply 2');

  expect(screen.getByRole('heading', { name: 'Running late for work' })).toBeOnTheScreen();
  expect(clipboard.text).toBe(getReplyTexts()[1]);
  expect(useNetwork).not.toHaveBeenCalled();
});
