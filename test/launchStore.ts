import { createAppStore } from '../src/state/createAppStore';
import { createFakeDependencies } from './fakes';

/** Launches the app's store without its interface. */
export async function launchStore(overrides = {}) {
  const dependencies = createFakeDependencies(overrides);
  const { getState, subscribe } = createAppStore(dependencies);
  await getState().launchApp();
  return { ...dependencies, getState, subscribe };
}

/** Resolves once every queued write has finished. */
export async function flushWrites(getState) {
  await getState().saveUserData('settings', settings => settings);
}
