import { accessSync, constants, existsSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { Failure } from './failure.js';
import { withLock } from './lock.js';
import { CACHE_DIR } from './paths.cjs';
import { run } from './processes.js';
import { withProgress } from './progress.js';

const WINDOWS = process.platform === 'win32';
const fileName = (program) => (WINDOWS ? `${program}.exe` : program);

export function isExecutable(path) {
    try {
        accessSync(path, constants.X_OK);
        return statSync(path).isFile();
    } catch {
        return false;
    }
}

export function findOnPath(program) {
    const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
    return folders.map((folder) => join(folder, fileName(program))).find(isExecutable);
}

/** A program from PATH, else from the conda-forge package `spec`, kept in the user's cache. */
export async function findOrInstall(program, spec, isSuitable = () => true) {
    const onPath = findOnPath(program);
    if (onPath && (await isSuitable(onPath))) return onPath;

    const prefix = join(CACHE_DIR, spec.split('=')[0]);
    const path = join(prefix, WINDOWS ? 'Library/bin' : 'bin', fileName(program));
    const unfinished = `${prefix}.unfinished`;
    const isInstalled = () => isExecutable(path) && !existsSync(unfinished);
    if (isInstalled()) return path;

    const micromamba = findOnPath('micromamba');
    if (!micromamba) {
        throw new Failure(
            `PATH has ${onPath ? 'only an unsuitable' : 'no'} ${program}, and no micromamba to fetch one.`,
        );
    }
    await withLock(`${prefix}.lock`, async () => {
        if (isInstalled()) return;
        writeFileSync(unfinished, '');
        rmSync(prefix, { recursive: true, force: true });
        await withProgress(`Fetching ${program} from conda-forge`, () =>
            run(micromamba, [
                'create',
                '-qy',
                '-p',
                prefix,
                '--override-channels',
                '-c',
                'conda-forge',
                spec,
            ]),
        );
        rmSync(unfinished);
    });
    return path;
}
