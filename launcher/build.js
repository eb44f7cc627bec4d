import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { npm } from './npm.js';
import { ROOT } from './paths.cjs';
import { makeIfChanged } from './stamp.js';

const EXPO_ENV = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    NODE_ENV: 'production',
};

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
        inputs: ['client', 'protocol', 'launcher/build.js', 'package-lock.json'],
        output: 'client/dist',
        make: () =>
            npm(['exec', '--no', '--', 'expo', 'export', '--platform', 'web'], {
                cwd: join(ROOT, 'client'),
                env: { ...process.env, ...EXPO_ENV },
            }),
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
