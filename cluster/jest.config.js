import base, { node } from '../jest.config.js';

// Starting three mongod, Redis and SeaweedFS is slow, and the first run also fetches them.
const TIMEOUT_MS = 600_000;

export default {
    ...node,
    rootDir: '..',
    displayName: 'cluster',
    testMatch: ['<rootDir>/cluster/*.spec.js'],
    testPathIgnorePatterns: [],
    globalSetup: base.globalSetup,
    globalTeardown: base.globalTeardown,
    testTimeout: TIMEOUT_MS,
    verbose: true,
};
