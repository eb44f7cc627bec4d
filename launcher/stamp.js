import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint } from './fingerprint.js';
import { withLock } from './lock.js';
import { withProgress } from './progress.js';

/**
 * Runs `make` unless the folder `output` was made from the same `inputs` as are there now. Processes
 * that ask at once make it once. Resolves to whether it was made by this call.
 */
export async function makeIfChanged(root, { label, inputs, output, make }) {
    const stamp = join(root, output, '.inputs');
    const digest = fingerprint(root, inputs);
    const isCurrent = () => existsSync(stamp) && readFileSync(stamp, 'utf8') === digest;
    if (isCurrent()) return false;

    return withLock(join(root, '.locks', output.replaceAll('/', '-')), async () => {
        if (isCurrent()) return false;
        rmSync(stamp, { force: true });
        await withProgress(label, make);
        writeFileSync(stamp, digest);
        return true;
    });
}
