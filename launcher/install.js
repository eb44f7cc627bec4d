import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { npm } from './npm.js';
import { ROOT } from './paths.cjs';
import { makeIfChanged } from './stamp.js';

/** An installed package has no lockfile. */
export const isCheckout = () => existsSync(join(ROOT, 'package-lock.json'));

/** Installs a checkout's packages where its lockfile has changed. */
export async function install() {
    if (!isCheckout()) return;
    // `npm ci` would first delete packages that a running instance may be using.
    const verb = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
    await makeIfChanged(ROOT, {
        label: 'Installing packages (a few minutes the first time)',
        inputs: ['package-lock.json'],
        output: 'node_modules',
        // The build tools are development packages, which NODE_ENV=production would leave out.
        make: () => npm([...verb, '--include=dev', '--no-audit', '--no-fund']),
    });
}
