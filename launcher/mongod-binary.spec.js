import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const { PATH, XDG_CACHE_HOME } = process.env;
const download = jest.fn();
let folder, findMongod;

const putOnPath = (name, script) =>
    writeFileSync(join(folder, 'bin', name), `#!/bin/sh\nPATH=/usr/bin:/bin\n${script}\n`, {
        mode: 0o755,
    });
// The third argument after `create` is the folder to install into.
const INSTALL = 'mkdir -p "$4/bin"; touch "$4/bin/mongod"; chmod +x "$4/bin/mongod"';

beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'mayfly-spec-'));
    mkdirSync(join(folder, 'bin'));
    Object.assign(process.env, { PATH: join(folder, 'bin'), XDG_CACHE_HOME: folder });
    jest.spyOn(process.stderr, 'write').mockReturnValue(true);
    download.mockRejectedValue(new Error('no network'));
    jest.resetModules();
    ({ findMongod } = await import('./mongod-binary.js'));
});
afterEach(() => {
    jest.restoreAllMocks();
    Object.assign(process.env, { PATH, XDG_CACHE_HOME: XDG_CACHE_HOME ?? '' });
    rmSync(folder, { recursive: true });
});

test('PATH comes first, unless its mongod is too old', async () => {
    putOnPath('micromamba', INSTALL);
    putOnPath('mongod', 'echo "db version v8.2.1"');
    expect(await findMongod({ download })).toBe(join(folder, 'bin/mongod'));
    putOnPath('mongod', 'echo "db version v7.0.14"');
    expect(await findMongod({ download })).toBe(join(folder, 'mayfly/mongodb/bin/mongod'));
});

test("an install that broke off is never used, and MongoDB's own download is next", async () => {
    putOnPath('micromamba', `${INSTALL}; exit 1`);
    download.mockResolvedValue('downloaded');
    expect(await findMongod({ download })).toBe('downloaded');
    expect(await findMongod({ download })).toBe('downloaded');
});

test('with none to be had, it says what was tried and what to do', async () => {
    await expect(findMongod({ download })).rejects.toThrow(
        /no mongod, and no micromamba.*download failed: no network.*set MONGODB_URL/s,
    );
});
