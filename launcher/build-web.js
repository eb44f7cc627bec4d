import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { npm } from './npm.js';
import { ROOT } from './paths.cjs';
import { compilerEnv } from './processes.js';

const EXPO_ENV = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    NODE_ENV: 'production',
};
const COMPRESSIBLE = /\.(m?js|css|html|json|svg|ttf|wasm)$/;
// The two levels above this take twenty times as long for a tenth fewer bytes.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function writeCompressedCopies(path) {
    const content = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI));
    await writeFile(`${path}.gz`, await promisify(gzip)(content));
}

/** Exports the web app to client/dist, compressed ahead so that serving it costs no CPU. */
export async function buildWebApp() {
    const client = join(ROOT, 'client');
    await npm(['exec', '--no', '--', 'expo', 'export', '--platform', 'web'], {
        cwd: client,
        env: { ...compilerEnv(), ...EXPO_ENV },
    });
    const names = await readdir(join(client, 'dist'), { recursive: true });
    const paths = names
        .filter((name) => COMPRESSIBLE.test(name))
        .map((name) => join(client, 'dist', name));
    await Promise.all(paths.map(writeCompressedCopies));
}
