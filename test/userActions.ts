import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { findLocale } from '../src/catalog';
import { advanceTime } from './renderApp';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function press(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return press('button', name);
}

export function openTab(name: string) {
  return press(TAB_ROLE, name);
}

export async function typeText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime();
}

export async function drawQuery(query: string) {
  await typeText(query);
  await pressButton('Draw');
}

export async function pickSituation(categoryTitle: string, situationTitle: string) {
  await pressButton(categoryTitle);
  await pressButton(new RegExp(`^${situationTitle}`));
}

/** Returns the native picker labelled `label`. On iOS, this opens its wheel. */
async function openPicker(label: string) {
  if (Platform.OS === 'android') return screen.getByLabelText(new RegExp(`^${label}, `));
  await pressButton(label);
  return screen.getByTestId('ios_picker');
}

function findOptionIndex(picker, code: string) {
  const { displayName, regionName } = findLocale(code);
  return picker.props.items.findIndex(({ label }) => label === displayName || label === regionName);
}

export async function listOptionLabels(label: string) {
  return (await openPicker(label)).props.items.map(item => item.label);
}

/** iOS only. Stops the wheel of the picker labelled `label` on the locale `code`. */
export async function turnWheel(label: string, code: string) {
  const picker = await openPicker(label);
  fireEvent(picker, 'change', {
    nativeEvent: { newValue: code, newIndex: findOptionIndex(picker, code) },
  });
  await advanceTime();
}

/** iOS only. Closes the wheel by pressing `element`, then reports that its modal is gone. */
export async function closeWheel(element) {
  const modal = screen.UNSAFE_getAllByType(Modal).find(candidate => candidate.props.visible);
  fireEvent.press(element);
  fireEvent(modal, 'dismiss');
  await advanceTime();
}

/** Chooses the locale `code` in the picker labelled `label`, as the current platform's user would. */
export async function chooseOption(label: string, code: string) {
  if (Platform.OS === 'ios') {
    await turnWheel(label, code);
    await closeWheel(screen.getByTestId('done_button'));
  } else {
    const picker = await openPicker(label);
    fireEvent(picker, 'select', { nativeEvent: { position: findOptionIndex(picker, code) } });
    await advanceTime();
  }
}

/** Returns the reply texts on screen, in order. */
export function getReplyTexts(): string[] {
  return screen
    .queryAllByText(/./)
    .filter(text => findShareTarget(text))
    .map(text => text.props.children);
}

/** Returns the host element that a long press on `element` shares from, if any. */
export function findShareTarget(element) {
  if (!element) return null;
  const isShareTarget =
    typeof element.type === 'string' &&
    element.props.accessibilityActions?.some(({ name }) => name === 'share');
  return isShareTarget ? element : findShareTarget(element.parent);
}
