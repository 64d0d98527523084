import { act, render } from '@testing-library/react-native';

import { App } from '../src/App';
import { createFakeDependencies, FakeUserStore } from './fakes';

/** Lets pending promises, navigation and list layout finish. */
export async function advanceTime(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app over fakes, waits for launch, and returns the fakes. */
export async function renderApp(overrides = {}) {
  const dependencies = createFakeDependencies(overrides);
  render(<App dependencies={dependencies} />);
  await advanceTime();
  return dependencies;
}

export function renderAppWithData(storedValues, overrides = {}) {
  return renderApp({ userStore: new FakeUserStore(storedValues), ...overrides });
}
