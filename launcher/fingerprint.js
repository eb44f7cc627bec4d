import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

// Outputs, dependencies and tests: none of them changes what a build makes.
const IGNORED = /^(\..*|dist|node_modules|ios|android|testing|.*\.spec\.jsx?)$/;

function* listFiles(root, path) {
    const found = statSync(join(root, path), { throwIfNoEntry: false });
    if (found?.isFile()) yield path;
    if (!found?.isDirectory()) return;
    for (const name of readdirSync(join(root, path)).sort()) {
        if (!IGNORED.test(name)) yield* listFiles(root, `${path}/${name}`);
    }
}

/** A digest of the names and contents of the files at `paths`. Times play no part in it. */
export function fingerprint(root, paths) {
    const hash = createHash('sha256');
    for (const file of paths.flatMap((path) => [...listFiles(root, path)])) {
        const content = readFileSync(join(root, file));
        hash.update(`${file}\0${content.length}\0`).update(content);
    }
    return hash.digest('hex');
}
