import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { makeIfChanged } from './stamp.js';

let root;
const write = (path, text) => writeFileSync(join(root, path), text);
const makeOutput = async () => {
    await nextTurn();
    mkdirSync(join(root, 'out'), { recursive: true });
};
const wasMade = (make = makeOutput) =>
    makeIfChanged(root, { label: 'Making', inputs: ['src'], output: 'out', make });

beforeEach(() => {
    jest.spyOn(process.stderr, 'write').mockReturnValue(true);
    root = mkdtempSync(join(tmpdir(), 'mayfly-spec-'));
    mkdirSync(join(root, 'src'));
    write('src/a.js', 'one');
});
afterEach(() => {
    jest.restoreAllMocks();
    rmSync(root, { recursive: true });
});

test('only a change to what is built from causes a build', async () => {
    expect(await wasMade()).toBe(true);
    utimesSync(join(root, 'src/a.js'), 1, 1);
    write('src/a.spec.js', 'a test');
    expect(await wasMade()).toBe(false);

    write('src/a.js', 'two');
    expect(await wasMade()).toBe(true);
    renameSync(join(root, 'src/a.js'), join(root, 'src/b.js'));
    expect(await wasMade()).toBe(true);
    rmSync(join(root, 'out'), { recursive: true });
    expect(await wasMade()).toBe(true);
});

test('starts that come at once build once', async () => {
    expect((await Promise.all([wasMade(), wasMade(), wasMade()])).sort()).toEqual([
        false,
        false,
        true,
    ]);
});

test('a build that failed half way is not taken for the one before it', async () => {
    await wasMade();
    write('src/a.js', 'broken');
    await expect(wasMade(() => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed');
    write('src/a.js', 'one');
    expect(await wasMade()).toBe(true);
});

test("a killed build's lock holds nobody up", async () => {
    mkdirSync(join(root, '.locks'));
    write('.locks/out', String(spawnSync(process.execPath, ['--version']).pid));
    expect(await wasMade()).toBe(true);
});

test("nor does one whose owner's process id has been given to another", async () => {
    mkdirSync(join(root, '.locks'));
    write('.locks/out', String(process.pid));
    utimesSync(join(root, '.locks/out'), 1, 1);
    expect(await wasMade()).toBe(true);
});
