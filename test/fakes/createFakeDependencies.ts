import { loadBundledContent } from '../../src/catalog';
import { FakeClipboard } from './FakeClipboard';
import { FakeUserStore } from './FakeUserStore';

/** Local time, so that day labels do not depend on the machine's time zone. */
export const START_TIME = new Date(2027, 0, 10, 9, 41);

/** A linear congruential generator. */
export function createSeededRandom(seed: number) {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function createFakeDependencies(overrides = {}) {
  let idCount = 0;
  let clockReadCount = 0;
  return {
    userStore: new FakeUserStore(),
    clipboard: new FakeClipboard(),
    shareSheet: { share: jest.fn(async () => {}) },
    layoutDirection: { getActive: () => 'ltr', setPreferred: jest.fn() },
    loadLocaleContent: loadBundledContent,
    getDeviceLocales: () => [{ languageCode: 'en', countryCode: 'GB' }],
    getCurrentTime: () => new Date(START_TIME.getTime() + clockReadCount++),
    getRandomNumber: createSeededRandom(1),
    generateId: () => `id-${++idCount}`,
    ...overrides,
  };
}
