import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativeClipboard from '@react-native-clipboard/clipboard';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, I18nManager, Share } from 'react-native';
import { validate as isUuid } from 'uuid';

import { advanceTime } from './renderApp';
import { drawQuery, getReplyTexts, press, pressButton } from './userActions';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock')
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));

let registration;

beforeAll(async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../index');
  [registration] = registerComponent.mock.calls;
});

async function renderEntryPoint() {
  const [, getRootComponent] = registration;
  const Root = getRootComponent();
  render(<Root />);
  await advanceTime();
  await drawQuery('late meeting');
}

test('index.js registers the name that the native projects start', () => {
  expect(registration[0]).toBe('Wellput');
});

test('Copy reaches the native clipboard', async () => {
  await renderEntryPoint();
  await pressButton('Copy reply 1');
  expect(NativeClipboard.setString).toHaveBeenCalledWith(getReplyTexts()[0]);
});

test('a favourite reaches AsyncStorage with a UUID', async () => {
  await renderEntryPoint();
  await press('checkbox', 'Favourite reply 1');

  const [favorite] = JSON.parse(await createAsyncStorage('wellput').getItem('favorites'));
  expect(favorite.textSnapshot).toBe(getReplyTexts()[0]);
  expect(isUuid(favorite.id)).toBe(true);
});

test('a long press reaches the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderEntryPoint();
  fireEvent(screen.getByText(getReplyTexts()[0]), 'longPress');
  expect(share).toHaveBeenCalledWith({ message: getReplyTexts()[0] });
});

test('launch in a left-to-right language sets both I18nManager flags', async () => {
  const spies = [jest.spyOn(I18nManager, 'allowRTL'), jest.spyOn(I18nManager, 'forceRTL')];
  await renderEntryPoint();
  expect(spies.map(spy => spy.mock.calls)).toEqual([[[false]], [[false]]]);
});
