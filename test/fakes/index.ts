export { createFakeDependencies, createSeededRandom, START_TIME } from './createFakeDependencies';

export { FakeUserStore } from './FakeUserStore';
