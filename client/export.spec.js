import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import paths from '../testing/paths.cjs';
import { runExpo } from './plugins/testing/project.js';

const PLATFORMS = ['ios', 'android'];

let output;

beforeAll(async () => {
    output = await mkdtemp(path.join(tmpdir(), 'mayfly-export-'));
    await runExpo(paths.fromRoot('client'), [
        'export',
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        // These two take minutes, and resolve no import.
        '--no-bytecode',
        '--no-minify',
        '--output-dir',
        output,
    ]);
}, 600_000);

afterAll(() => rm(output, { recursive: true, force: true }));

test.each(PLATFORMS)(
    'the %s bundle builds, with the phone twins and not the web ones',
    async (platform) => {
        const { fileMetadata } = JSON.parse(
            await readFile(path.join(output, 'metadata.json'), 'utf8'),
        );
        const bundle = await readFile(path.join(output, fileMetadata[platform].bundle));

        const has = (text) => bundle.includes(text);
        expect(
            ['ExpoScreenCapture', 'ExpoSecureStore', 'QuickCrypto'].filter((name) => !has(name)),
        ).toEqual([]);
        expect(['mayfly.activeTab', 'adoptedStyleSheets'].filter(has)).toEqual([]);
    },
);
