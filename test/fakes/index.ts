export { createFakeDependencies, createSeededRandom, START_TIME } from './createFakeDependencies';
export { FakeClipboard } from './FakeClipboard';
export { FakeUserStore } from './FakeUserStore';
