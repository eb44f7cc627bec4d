import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildWebApp } from './build-web.js';
import { npm } from './npm.js';
import { ROOT } from './paths.cjs';
import { run } from './processes.js';
import { makeIfChanged } from './stamp.js';

const TARGETS = {
    server: {
        label: 'Building the server',
        entry: 'server/src/main.js',
        inputs: ['server', 'package-lock.json'],
        output: 'server/dist',
        make: () => npm(['run', 'build', '-w', 'server']),
    },
    web: {
        label: 'Building the web app (a minute or two the first time)',
        entry: 'client/index.js',
        inputs: ['client', 'protocol', 'launcher/build-web.js', 'package-lock.json'],
        output: 'client/dist',
        make: buildWebApp,
    },
    pages: {
        label: 'Building the sealed-link pages',
        entry: 'pages/build.js',
        inputs: ['pages', 'protocol', 'client/src', 'package-lock.json'],
        output: 'pages/dist',
        make: () => run(process.execPath, ['pages/build.js'], { cwd: ROOT }),
    },
};

/** Builds the named targets, or all of them, where their sources have changed. */
export async function build(names = Object.keys(TARGETS)) {
    // An installed package has the outputs and none of the sources.
    const targets = names
        .map((name) => TARGETS[name])
        .filter(({ entry }) => existsSync(join(ROOT, entry)));
    await Promise.all(targets.map((target) => makeIfChanged(ROOT, target)));
}
