import { defineConfig } from '@playwright/test';
import base from '../playwright.config.js';

// An install from a git URL installs every package and builds the web app, from nothing.
const TIMEOUT_MS = 20 * 60_000;

export default defineConfig({
    ...base,
    testDir: '.',
    outputDir: '../test-results/package',
    globalSetup: undefined,
    workers: 1,
    timeout: TIMEOUT_MS,
});
