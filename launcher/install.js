import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Failure } from './failure.js';
import { npm } from './npm.js';
import { ROOT } from './paths.cjs';
import { makeIfChanged } from './stamp.js';

function checkNodeVersion() {
    const { engines } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
    const oldest = engines.node.replace('>=', '');
    if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
        throw new Failure(`Mayfly needs Node.js ${oldest} or later, not ${process.versions.node}.`);
    }
}

/** An installed package has no lockfile. */
export const isCheckout = () => existsSync(join(ROOT, 'package-lock.json'));

/** Installs a checkout's packages where its lockfile has changed. */
export async function install() {
    checkNodeVersion();
    if (!isCheckout()) return;
    // `npm ci` would first delete packages that a running instance may be using.
    // npm writes this file last, so an install that was interrupted starts afresh.
    const isInstalled = existsSync(join(ROOT, 'node_modules', '.package-lock.json'));
    const verb = isInstalled ? ['install', '--no-save'] : ['ci'];
    await makeIfChanged(ROOT, {
        label: 'Installing packages (a few minutes the first time)',
        inputs: ['package-lock.json'],
        output: 'node_modules',
        // The build tools are development packages, which NODE_ENV=production would leave out.
        make: () => npm([...verb, '--include=dev', '--no-audit', '--no-fund']),
    });
}
