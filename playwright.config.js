import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './launcher/browser.js';

export default defineConfig({
    testDir: 'acceptance',
    testMatch: '**/*.spec.js',
    globalSetup: './testing/playwright-setup.js',
    forbidOnly: Boolean(process.env.CI),
    workers: Math.min(4, availableParallelism()),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: chromiumLaunchOptions(),
    },
});
